import { Injectable, Logger } from '@nestjs/common';
import { milliseconds } from 'date-fns/milliseconds';
import { Clock } from '../../clock.ts';
import type { StandingsSyncEntity } from '../../database/entities/sync-state.entity.ts';
import { describeError } from '../../describe-error.ts';
import type { FeedGame, FeedStanding } from '../../feeds/league-feed.ts';
import { mapStoredGame } from '../map-stored-game.ts';
import type { SyncRun } from '../sync-run.ts';
import { SyncStateRepository } from '../sync-state.repository.ts';
import { getRecentPeriodStart } from '../sync-timing.ts';
import { buildStandingsRows } from './build-standings-rows.ts';
import { listFinishedDates, type FinishedDate } from './list-finished-dates.ts';
import { StandingsSyncRepository } from './standings-sync.repository.ts';

const RECENT_DATE_RETRY_DELAY_MS = milliseconds({ minutes: 10 });
const OLD_DATE_RETRY_DELAY_MS = milliseconds({ days: 1 });

@Injectable()
export class StandingsSyncService {
  private readonly logger = new Logger(StandingsSyncService.name);

  constructor(
    private readonly repository: StandingsSyncRepository,
    private readonly syncState: SyncStateRepository,
    private readonly clock: Clock,
  ) {}

  /** Requests each table that is new, whose results changed, or whose retry is due by `retryByMs`. */
  async syncSeason(run: SyncRun, season: number, retryByMs = this.clock.now()): Promise<void> {
    const { leagueId } = run.feed;
    if (!(await this.syncState.findSeasonSyncTime(leagueId, season))) return;

    const games = (await this.repository.findSeasonGames(leagueId, season)).map(mapStoredGame);
    const finishedDates = listFinishedDates(games);
    const states = await this.repository.findSeasonStates(leagueId, season);
    for (const { asOfDate } of states) {
      // A game that moves to this date makes its table partial again.
      const isFinished = finishedDates.some((date) => date.asOfDate === asOfDate);
      if (!isFinished) await this.repository.deleteTable(leagueId, asOfDate);
    }

    const dueDates = finishedDates.filter((date) => isTableDue(date, states, retryByMs));
    for (const [index, date] of dueDates.entries()) {
      if (!(await run.shouldContinue())) return;
      await this.syncTable(run, date, games);
      run.onProgress?.({
        step: 'standings',
        completedCount: index + 1,
        totalCount: dueDates.length,
      });
    }
  }

  /** Also retries the season's earlier failures. */
  importSeason(run: SyncRun, season: number): Promise<void> {
    return this.syncSeason(run, season, Infinity);
  }

  private async syncTable(run: SyncRun, date: FinishedDate, games: FeedGame[]): Promise<void> {
    const { leagueId } = run.feed;
    const table = await this.tryGetTable(run, date.asOfDate, games);
    const rows = buildStandingsRows(leagueId, date.asOfDate, table, games);
    const retryAt = rows.length > 0 ? null : getRetryTime(date.asOfDate, this.clock.now());
    await this.repository.saveTable({ leagueId, ...date, retryAt }, rows);
  }

  private async tryGetTable(
    { feed, signal }: SyncRun,
    asOfDate: string,
    games: FeedGame[],
  ): Promise<FeedStanding[]> {
    try {
      return await feed.getStandings(asOfDate, games, signal);
    } catch (error) {
      signal.throwIfAborted();
      this.logger.warn(
        `Skipped ${feed.leagueId} standings of ${asOfDate}: ${describeError(error)}`,
      );
      return [];
    }
  }
}

function isTableDue(date: FinishedDate, states: StandingsSyncEntity[], retryByMs: number): boolean {
  const state = states.find(({ asOfDate }) => asOfDate === date.asOfDate);
  if (state?.resultsHash !== date.resultsHash) return true;
  return state.retryAt !== null && state.retryAt.getTime() <= retryByMs;
}

function getRetryTime(asOfDate: string, nowMs: number): Date {
  const isRecent = new Date(asOfDate) >= getRecentPeriodStart(nowMs);
  return new Date(nowMs + (isRecent ? RECENT_DATE_RETRY_DELAY_MS : OLD_DATE_RETRY_DELAY_MS));
}
