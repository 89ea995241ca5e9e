import { useTimeZone } from '../../time/useTimeZone';
import { useSetting } from '../settings/useSettings';
import type { DayGrouping } from './dayGrouping';

export function useDayGrouping(): DayGrouping {
  return { dayMode: useSetting('dayMode'), timeZone: useTimeZone() };
}
