import { getDayInZone } from '@freshice/api-contract';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useTimeZone } from './useTimeZone';

const CLOCK_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The viewer's current date. The component renders again when it changes. */
export function useToday(): string {
  const timeZone = useTimeZone();
  return useSyncExternalStore(subscribeToClock, () => getDayInZone(Date.now(), timeZone));
}
