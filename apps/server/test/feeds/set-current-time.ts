import { onTestFinished, vi } from 'vitest';

/** Fixes `Date` for the current test. Timers keep running. */
export function setCurrentTime(instant) {
  vi.setSystemTime(instant);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}
