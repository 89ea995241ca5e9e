import { getDayInZone, parseDay } from '@freshice/api-contract';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { useCalendars } from 'expo-localization';
import { useSetting } from '../features/settings/useSettings';
import type { Messages } from '../i18n/en';
import { LANGUAGES } from '../i18n/languages';
import { useTimeZone } from './useTimeZone';

type DateStyle = keyof Messages['datePatterns'];
type Instant = string | number;

interface DateFormatter {
  formatDay: (day: string, style: DateStyle) => string;
  formatDate: (instant: Instant, style: DateStyle) => string;
  formatTime: (instant: Instant) => string;
  formatDateTime: (instant: Instant) => string;
}

/** Formats in the viewer's language and time zone. */
export function useDateFormatter(): DateFormatter {
  const { messages, dateLocale: locale } = LANGUAGES[useSetting('language')];
  const timeZone = useTimeZone();
  const [{ uses24hourClock }] = useCalendars();
  const timePattern =
    messages.timePatterns[uses24hourClock === false ? 'device12Hour' : 'device24Hour'];

  function formatDay(day: string, style: DateStyle): string {
    return format(parseDay(day), messages.datePatterns[style], { locale });
  }

  function formatDate(instant: Instant, style: DateStyle): string {
    return formatDay(getDayInZone(instant, timeZone), style);
  }

  function formatTime(instant: Instant): string {
    return format(new TZDate(new Date(instant), timeZone), timePattern, { locale });
  }

  function formatDateTime(instant: Instant): string {
    return `${formatDate(instant, 'short')}, ${messages.common.clockTime(formatTime(instant))}`;
  }

  return { formatDay, formatDate, formatTime, formatDateTime };
}
