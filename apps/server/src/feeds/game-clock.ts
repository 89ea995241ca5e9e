import type { GameEvent } from '@freshice/api-contract';

export const PERIOD_SECONDS = 20 * 60;

/** Returns mm:ss. */
export function formatClock(elapsedSeconds: number): string {
  return [Math.floor(elapsedSeconds / 60), elapsedSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns the playing time from the opening face-off to the event. */
export function getGameSecond({ period, clock }: Pick<GameEvent, 'period' | 'clock'>): number {
  return (period - 1) * PERIOD_SECONDS + Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}
