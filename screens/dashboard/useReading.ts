import { useTranslation } from 'react-i18next';
import { minuteMs, type Metrics } from '@chulgo/domain';
import { useFormat, type Format } from '../../i18n/useFormat';

export const metricNames = [
  'expectedRevenue',
  'requestsSeen',
  'responseRate',
  'conversionRate',
  'avgResponseMin',
] as const;
export type MetricName = (typeof metricNames)[number];

export interface Change {
  direction: 'up' | 'down' | 'same' | 'unknown';
  isBetter?: boolean;
  words: string;
}

const noFigure = '—';

export function rateText(rate: number | null, format: Format): string {
  return rate === null ? noFigure : format.percent(rate * 100, 1);
}

/** A metric in words: its figure, the figure of the period before, and the change between them. */
export function useReading(name: MetricName, metrics: Metrics) {
  const { t } = useTranslation();
  const format = useFormat();
  const rate = (value: number) => rateText(value, format);
  const write = {
    expectedRevenue: format.won,
    requestsSeen: format.number,
    responseRate: rate,
    conversionRate: rate,
    avgResponseMin: (minutes: number) =>
      format.duration(Math.round(minutes * minuteMs)),
  }[name];
  const [now, before] = [metrics[name], metrics.previous[name]];

  function change(): Change {
    if (now === null || before === null) {
      return { direction: 'unknown', words: t('dashboard.change.unknown') };
    }
    const size = Math.abs(now - before);
    if (write(size) === write(0)) {
      return { direction: 'same', words: t('dashboard.change.same') };
    }
    const direction = now > before ? 'up' : 'down';
    if (name === 'avgResponseMin') {
      const isBetter = direction === 'down';
      const words = t(`dashboard.change.${isBetter ? 'faster' : 'slower'}`, {
        amount: write(size),
      });
      return { direction, isBetter, words };
    }
    const amount =
      write === rate
        ? t('dashboard.change.points', { amount: format.number(size * 100, 1) })
        : write(size);
    return {
      direction,
      isBetter: direction === 'up',
      words: t(`dashboard.change.${direction}`, { amount }),
    };
  }

  return {
    figure: now === null ? noFigure : write(now),
    previous: before === null ? noFigure : write(before),
    change: change(),
  };
}
