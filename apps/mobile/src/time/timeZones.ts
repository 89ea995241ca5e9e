import { TZDate, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** An older phone's time zone database lacks recently added zones. */
export function isSupportedTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date()));
}

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns the current offset, such as "UTC+02:00". */
export function formatUtcOffset(timeZone: string): string {
  return format(TZDate.tz(timeZone), "'UTC'xxx");
}
