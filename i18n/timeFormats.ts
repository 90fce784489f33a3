import type { TFunction } from 'i18next';
import {
  dayMs,
  hourMs,
  kstDate,
  kstTime,
  minuteMs,
  type Instant,
  type Language,
} from '@chulgo/domain';

const units = [
  { name: 'days', size: dayMs, within: Infinity },
  { name: 'hours', size: hourMs, within: dayMs },
  { name: 'minutes', size: minuteMs, within: hourMs },
] as const;

/** Every date and time is Korea's. Each date format takes an instant or a `YYYY-MM-DD` day. */
export function timeFormats(t: TFunction, language: Language) {
  function calendar(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(language, {
      month: 'short',
      day: 'numeric',
      timeZone: 'UTC',
      ...options,
    });
    return (when: Instant) => format.format(new Date(kstDate(when)));
  }

  function span(ms: number, unitCount: number): string {
    const largest = units.findIndex(({ size }) => ms >= size);
    if (largest < 0) {
      return t('format.seconds', { value: Math.max(0, Math.floor(ms / 1000)) });
    }
    return units
      .slice(largest, largest + unitCount)
      .flatMap(({ name, size, within }) => {
        const value = Math.floor((ms % within) / size);
        const unit = name === 'days' && value === 1 ? 'day' : name;
        return value ? [t(`format.${unit}`, { value })] : [];
      })
      .join(' ');
  }

  const day = calendar({});
  return {
    /** Jan 8 or 1월 8일. */
    day,
    /** Fri, Jan 8 or 1월 8일 (금). */
    weekday: calendar({ weekday: 'short' }),
    /** Jan 8, 2027 or 2027년 1월 8일. */
    date: calendar({ year: 'numeric' }),
    dateTime: (when: Instant) =>
      [day(when), kstTime(when)].join(language === 'ko' ? ' ' : ', '),
    /** 2 days 3 hr, 1 hr 5 min or 40 sec. */
    duration: (ms: number) => span(ms, 2),
    ago(when: Instant, now: number) {
      const ms = now - new Date(when).getTime();
      return ms < minuteMs
        ? t('format.justNow')
        : t('format.ago', { time: span(ms, 1) });
    },
  };
}
