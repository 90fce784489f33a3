import { useTranslation } from 'react-i18next';
import { hourMs, minuteMs } from '@chulgo/domain';
import { useFormat } from '../i18n/useFormat';
import { Text } from './Text';
import { useServerClock } from './useServerClock';

const littleTimeMs = hourMs;

/** The time left as it is shown: to the second in the last hour, and to the minute before. */
function shownMs(left: number): number {
  const bySecond = Math.max(0, Math.ceil(left / 1000) * 1000);
  return bySecond < littleTimeMs ? bySecond : bySecond - (bySecond % minuteMs);
}

export function Countdown({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const end = Date.parse(deadline);
  const left = useServerClock(now => shownMs(end - now));
  if (left === 0) {
    return (
      <Text variant="figure" color="muted">
        {t('common.closed')}
      </Text>
    );
  }
  const isLittle = left < littleTimeMs;
  const time = isLittle
    ? new Date(left).toISOString().slice(14, 19)
    : format.duration(left);
  return (
    <Text variant="figure" color={isLittle ? 'warning' : 'muted'} role="timer">
      {t('common.timeLeft', { time })}
    </Text>
  );
}
