import type { DatePickerProps } from '../device/datePicker';

// The system's calendars draw days in the phone's time zone, whatever it is.
// Noon is on the right day even when the clocks change at midnight.
function noonOf(day: string): Date {
  const utc = new Date(day);
  return new Date(
    utc.getUTCFullYear(),
    utc.getUTCMonth(),
    utc.getUTCDate(),
    12,
  );
}

/** The day that the calendar showed for this moment, as `YYYY-MM-DD`. */
export function dayOf(moment: Date): string {
  return new Date(
    Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()),
  )
    .toISOString()
    .slice(0, 10);
}

/** A calendar's bounds, and the day within them on which it opens. */
export function calendarRange({ value, minimum, maximum }: DatePickerProps) {
  const notEarly = minimum && value < minimum ? minimum : value;
  return {
    value: noonOf(maximum && notEarly > maximum ? maximum : notEarly),
    minimumDate: minimum ? noonOf(minimum) : undefined,
    maximumDate: maximum ? noonOf(maximum) : undefined,
  };
}
