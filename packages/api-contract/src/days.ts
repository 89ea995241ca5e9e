import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

// A "day" is a calendar date written as YYYY-MM-DD. It has no time zone.

export function getDayInZone(instant: Date | string | number, timeZone: string): string {
  return formatISO(new TZDate(new Date(instant), timeZone), { representation: 'date' });
}

/** Returns midnight of `day` in UTC, so that formatting it does not depend on the system's zone. */
export function parseDay(day: string): TZDate {
  return new TZDate(`${day}T00:00:00Z`, 'UTC');
}

export function shiftDay(day: string, dayCount: number): string {
  return getDayInZone(addDays(parseDay(day), dayCount).getTime(), 'UTC');
}

/** Returns the first millisecond of `day` in `timeZone`. */
export function getDayStartMs(day: string, timeZone: string): number {
  const date = parseDay(day);
  return new TZDate(date.getFullYear(), date.getMonth(), date.getDate(), timeZone).getTime();
}
