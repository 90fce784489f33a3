import { addDays, kstDate, kstMidnight, weekdayOf } from './kst';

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
