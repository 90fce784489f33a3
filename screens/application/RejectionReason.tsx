import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session';

export function RejectionReason() {
  const { t } = useTranslation();
  const me = useAppSelector(selectMe);
  return me?.status === 'rejected' && me.rejectReason ? (
    <Banner
      tone="error"
      title={t('application.reviewerReason')}
      message={me.rejectReason}
    />
  ) : null;
}
