export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

// Korea has no daylight saving, so KST needs no time zone data.
const kstOffsetMs = 9 * hourMs;

/** Milliseconds since the epoch, or an ISO 8601 instant. */
export type Instant = number | string;

function kstIso(instant: Instant): string {
  return new Date(new Date(instant).getTime() + kstOffsetMs).toISOString();
}

/** The day in Korea, as `YYYY-MM-DD`. */
export function kstDate(instant: Instant): string {
  return kstIso(instant).slice(0, 10);
}

/** The time of day in Korea, as `HH:mm`. */
export function kstTime(instant: Instant): string {
  return kstIso(instant).slice(11, 16);
}

/** The moment at which a `YYYY-MM-DD` day starts in Korea. */
export function kstMidnight(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) - kstOffsetMs;
}

export function addDays(date: string, days: number): string {
  return kstDate(kstMidnight(date) + days * dayMs);
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(date: string): number {
  return (new Date(`${date}T00:00:00Z`).getUTCDay() + 6) % 7;
}
