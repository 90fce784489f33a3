import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { ApplicationForm } from './ApplicationForm';
import { useApplicationForm } from './useApplicationForm';

export function EditApplication() {
  const { t } = useTranslation();
  const application = useApplicationForm(() => {
    showToast(t('application.sent'));
    leaveSaved();
  });
  const leaveSaved = useLeaveGuard(
    application.form.formState.isDirty || application.picked !== undefined,
  );
  return (
    <ApplicationForm
      title={t('application.edit.title')}
      subtitle={t('application.edit.subtitle')}
      action={t('application.edit.action')}
      application={application}
    />
  );
}
