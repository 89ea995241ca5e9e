import { useCalendars } from 'expo-localization';
import { DEVICE_TIME_ZONE } from '../features/settings/settingsStore';
import { useSetting } from '../features/settings/useSettings';

export function useDeviceTimeZone(): string {
  return useCalendars()[0].timeZone ?? 'UTC';
}

/** The IANA zone in which the viewer reads times. */
export function useTimeZone(): string {
  const timeZone = useSetting('timeZone');
  const deviceTimeZone = useDeviceTimeZone();
  return timeZone === DEVICE_TIME_ZONE ? deviceTimeZone : timeZone;
}
