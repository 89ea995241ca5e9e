import type { LeagueId } from '@freshice/api-contract';
import { Inject, Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Interval, Timeout } from '@nestjs/schedule';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.ts';
import { describeError } from '../describe-error.ts';
import type { LeagueFeed } from '../feeds/league-feed.ts';
import { LEAGUE_FEEDS } from './league-lock.ts';
import { LeagueSyncService } from './league-sync.service.ts';
import { SCHEDULER_TICK_MS } from './sync-timing.ts';

/** Starts each league's sync when it is due. No league waits for another. */
@Injectable()
export class SyncScheduler implements OnModuleDestroy {
  private readonly logger = new Logger(SyncScheduler.name);
  private readonly shutdown = new AbortController();
  private readonly runningSyncs = new Map<LeagueId, Promise<void>>();

  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    @Inject(LEAGUE_FEEDS) private readonly leagueFeeds: LeagueFeed[],
    private readonly leagueSync: LeagueSyncService,
  ) {}

  @Timeout(0)
  startFirstSyncs(): void {
    this.startDueSyncs();
  }

  @Interval(SCHEDULER_TICK_MS)
  startDueSyncs(): void {
    if (!this.config.isSyncEnabled || this.shutdown.signal.aborted) return;
    for (const { leagueId } of this.leagueFeeds) {
      if (!this.runningSyncs.has(leagueId)) this.runningSyncs.set(leagueId, this.runSync(leagueId));
    }
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await Promise.all(this.runningSyncs.values());
  }

  private async runSync(leagueId: LeagueId): Promise<void> {
    try {
      await this.leagueSync.syncLeagueIfDue(leagueId, this.shutdown.signal);
    } catch (error) {
      if (this.shutdown.signal.aborted) return;
      this.logger.error(`The ${leagueId} sync failed: ${describeError(error)}`);
    } finally {
      this.runningSyncs.delete(leagueId);
    }
  }
}
