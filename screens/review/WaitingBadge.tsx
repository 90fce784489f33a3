import { useTranslation } from 'react-i18next';
import { dayMs, minuteMs } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import { useServerClock } from '../../components/useServerClock';
import { useFormat } from '../../i18n/useFormat';

export function WaitingBadge({ since }: { since: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const start = Date.parse(since);
  const waited =
    minuteMs * useServerClock(now => Math.floor((now - start) / minuteMs));
  return (
    <Badge
      tone={waited >= dayMs ? 'warning' : 'primary'}
      label={
        waited > 0
          ? t('review.queue.waiting', { time: format.duration(waited) })
          : t('format.justNow')
      }
    />
  );
}
