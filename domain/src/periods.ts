import { addDays, dayMs, hourMs, kstDate, kstMidnight, weekdayOf } from './kst';

export const periods = ['today', 'week', 'month', '3months'] as const;
export type Period = (typeof periods)[number];

/** The same date some months earlier, or that month's last day when it is shorter. */
function monthsBefore(date: string, months: number): string {
  const day = new Date(`${date}T00:00:00Z`);
  const year = day.getUTCFullYear();
  const month = day.getUTCMonth() - months;
  return kstDate(
    Math.min(
      Date.UTC(year, month, day.getUTCDate()),
      Date.UTC(year, month + 1, 0),
    ),
  );
}

const firstDayOf: Record<Period, (today: string) => string> = {
  today: today => today,
  week: today => addDays(today, -weekdayOf(today)),
  month: today => `${today.slice(0, 8)}01`,
  '3months': today => addDays(monthsBefore(today, 3), 1),
};

/** A period runs from this KST midnight until `now`. */
export function periodStart(period: Period, now: number): number {
  return kstMidnight(firstDayOf[period](kstDate(now)));
}

/** From `start` up to, but not including, `end`. */
export interface Stretch {
  start: number;
  end: number;
}

/** The period so far, and as much of the period before. */
export function stretchesOf(
  period: Period,
  now: number,
): { current: Stretch; previous: Stretch } {
  const current = { start: periodStart(period, now), end: now + 1 };
  const start = periodStart(period, current.start - 1);
  const end = Math.min(start + current.end - current.start, current.start);
  return { current, previous: { start, end } };
}

export const trendSteps = {
  today: 'hour',
  week: 'day',
  month: 'day',
  '3months': 'week',
} as const;

/** When each point of the trend begins. Weeks begin on Monday, so the first may be short. */
export function trendStarts(period: Period, now: number): number[] {
  const step = trendSteps[period];
  const stepMs = { hour: hourMs, day: dayMs, week: 7 * dayMs }[step];
  const start = periodStart(period, now);
  const origin = step === 'week' ? periodStart('week', start) : start;
  return Array.from(
    { length: Math.floor((now - origin) / stepMs) + 1 },
    (_, index) => Math.max(start, origin + index * stepMs),
  );
}
