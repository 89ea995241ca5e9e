import { Logger } from '@nestjs/common';
import { describeError } from '../describe-error.ts';
import type { LeagueFeed } from '../feeds/league-feed.ts';

export interface SyncProgress {
  step: 'standings' | 'recaps' | 'details';
  completedCount: number;
  totalCount: number;
}

/** A scheduled sync or a season import. It holds the league's advisory lock. */
export interface SyncRun {
  feed: LeagueFeed;
  signal: AbortSignal;
  /** Awaited before each unit of work. False leaves the remaining units to a later run. */
  shouldContinue(): boolean | Promise<boolean>;
  onProgress?: (progress: SyncProgress) => void;
}

const logger = new Logger('SyncRun');

/** Logs a failure of `step`, so that the remaining steps of the run still execute. */
export async function runOptionalStep(
  run: SyncRun,
  stepName: string,
  step: () => Promise<void>,
): Promise<void> {
  try {
    await step();
  } catch (error) {
    run.signal.throwIfAborted();
    logger.warn(`The ${run.feed.leagueId} step "${stepName}" failed: ${describeError(error)}`);
  }
}
