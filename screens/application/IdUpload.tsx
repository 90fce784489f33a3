import { useTranslation } from 'react-i18next';
import { LeaveAccountCard } from '../../components/LeaveAccountCard';
import { showToast } from '../../components/toast';
import { ApplicationForm } from './ApplicationForm';
import { useApplicationForm } from './useApplicationForm';

export function IdUpload() {
  const { t } = useTranslation();
  const application = useApplicationForm(() =>
    showToast(t('application.sent')),
  );
  return (
    <ApplicationForm
      title={t('application.upload.title')}
      subtitle={t('application.upload.subtitle')}
      action={t('application.upload.action')}
      application={application}
    >
      <LeaveAccountCard />
    </ApplicationForm>
  );
}
