import { useTranslation } from 'react-i18next';
import type { DealerStatus } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../theme';

const statusTones: Record<DealerStatus, Tone> = {
  draft: 'neutral',
  pending: 'primary',
  approved: 'success',
  rejected: 'neutral',
  suspended: 'error',
};

export function StatusBadge({ status }: { status: DealerStatus }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`labels.dealerStatus.${status}`)}
      tone={statusTones[status]}
    />
  );
}
