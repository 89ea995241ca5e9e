import { type LeagueId, shiftDay } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { getLeagueDay, getSeasonOfDay } from '../feeds/league-calendar.ts';
import type { LeagueFeed } from '../feeds/league-feed.ts';
import { DetailsSyncService } from './details/details-sync.service.ts';
import { LeagueLock } from './league-lock.ts';
import { RecapSyncService } from './recaps/recap-sync.service.ts';
import { ScheduleSyncService } from './schedule/schedule-sync.service.ts';
import { StandingsSyncService } from './standings/standings-sync.service.ts';
import { runOptionalStep, type SyncRun } from './sync-run.ts';
import { SyncStateRepository } from './sync-state.repository.ts';
import {
  ACTIVE_POLL_INTERVAL_MS,
  getRecentPeriodStart,
  IDLE_POLL_INTERVAL_MS,
  RECENT_DAY_COUNT,
  SEASON_SCHEDULE_START_LIMIT_MS,
  SYNC_TIME_LIMIT_MS,
} from './sync-timing.ts';

/** One sync polls the days around today, then spends its remaining time on the backfill. */
@Injectable()
export class LeagueSyncService {
  constructor(
    private readonly leagueLock: LeagueLock,
    private readonly syncState: SyncStateRepository,
    private readonly schedule: ScheduleSyncService,
    private readonly recaps: RecapSyncService,
    private readonly details: DetailsSyncService,
    private readonly standings: StandingsSyncService,
    private readonly clock: Clock,
  ) {}

  /** Syncs now. Rejects when the schedule cannot be loaded; the failures of other steps are logged. */
  syncLeague(leagueId: LeagueId): Promise<void> {
    return this.leagueLock.runWithFeed(leagueId, (feed, lock) => this.syncFeed(feed, lock.signal));
  }

  async syncLeagueIfDue(leagueId: LeagueId, signal?: AbortSignal): Promise<void> {
    if (!(await this.isSyncDue(leagueId))) return;
    await this.leagueLock.runWithFeed(
      leagueId,
      async (feed, lock) => {
        // Another instance may have synced while this one waited for the lock.
        if (await this.isSyncDue(leagueId)) await this.syncFeed(feed, lock.signal);
      },
      signal,
    );
  }

  private isSyncDue(leagueId: LeagueId): Promise<boolean> {
    return this.syncState.isSyncDue(leagueId, new Date(this.clock.now()));
  }

  private async syncFeed(feed: LeagueFeed, signal: AbortSignal): Promise<void> {
    const startMs = this.clock.now();
    const shouldContinue = (): boolean => {
      signal.throwIfAborted();
      return this.clock.now() - startMs < SYNC_TIME_LIMIT_MS;
    };
    let intervalMs = ACTIVE_POLL_INTERVAL_MS;
    try {
      await this.runSteps({ feed, signal, shouldContinue }, startMs);
      if (await this.isLeagueIdle(feed.leagueId, startMs)) intervalMs = IDLE_POLL_INTERVAL_MS;
    } finally {
      // An aborted sync stays due, so that the next instance resumes it at once.
      const dueAt = new Date(startMs + intervalMs);
      if (!signal.aborted) await this.syncState.saveDueTime(feed.leagueId, dueAt);
    }
  }

  private async runSteps(run: SyncRun, startMs: number): Promise<void> {
    const today = getLeagueDay(run.feed.leagueId, new Date(startMs));
    const season = getSeasonOfDay(today);
    const recentGames = { earliestStart: getRecentPeriodStart(startMs) };

    const recentSummary = await this.schedule.syncDays(run, season, {
      firstDay: shiftDay(today, -RECENT_DAY_COUNT),
      lastDay: shiftDay(today, RECENT_DAY_COUNT),
    });
    await runOptionalStep(run, 'recent recaps', () => this.recaps.syncRecentRecaps(run));
    await runOptionalStep(run, 'recent details', () => this.details.syncDueGames(run, recentGames));
    if (this.hasTimeForSeasonSchedule(startMs)) {
      await runOptionalStep(run, 'season schedule', () =>
        this.schedule.syncSeasonIfStale(run, season, recentSummary),
      );
    }
    await runOptionalStep(run, 'standings', () => this.standings.syncSeason(run, season));
    await runOptionalStep(run, 'recap backfill', () => this.recaps.backfillRecaps(run));
    await runOptionalStep(run, 'details backfill', () => this.details.syncDueGames(run));
  }

  private hasTimeForSeasonSchedule(startMs: number): boolean {
    return this.clock.now() - startMs < SEASON_SCHEDULE_START_LIMIT_MS;
  }

  private async isLeagueIdle(leagueId: LeagueId, startMs: number): Promise<boolean> {
    const mayHaveSkippedWork = !this.hasTimeForSeasonSchedule(startMs);
    if (mayHaveSkippedWork || (await this.recaps.isRecapDue(leagueId))) return false;
    const nextIdlePoll = new Date(startMs + IDLE_POLL_INTERVAL_MS);
    return !(await this.schedule.hasPendingGame(leagueId, nextIdlePoll));
  }
}
