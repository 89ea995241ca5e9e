import { milliseconds } from 'date-fns/milliseconds';

export const SCHEDULER_TICK_MS = milliseconds({ seconds: 5 });
export const ACTIVE_POLL_INTERVAL_MS = milliseconds({ minutes: 2 });
export const IDLE_POLL_INTERVAL_MS = milliseconds({ minutes: 15 });

/** A sync starts no further work after this time, so that it ends before the next poll is due. */
export const SYNC_TIME_LIMIT_MS = milliseconds({ seconds: 90 });
/** The NHL's whole schedule takes about a minute to load, so it must start early in a sync. */
export const SEASON_SCHEDULE_START_LIMIT_MS = milliseconds({ seconds: 45 });

/** For this long after its start, a game is checked for its recap and for corrections. */
export const RECENT_DAY_COUNT = 3;
export const RECENT_PERIOD_MS = milliseconds({ days: RECENT_DAY_COUNT });

export function getRecentPeriodStart(nowMs: number): Date {
  return new Date(nowMs - RECENT_PERIOD_MS);
}
