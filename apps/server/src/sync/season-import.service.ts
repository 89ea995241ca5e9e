import type { LeagueId } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import { DetailsSyncService } from './details/details-sync.service.ts';
import { LeagueLock } from './league-lock.ts';
import { RecapSyncService } from './recaps/recap-sync.service.ts';
import { ScheduleSyncService } from './schedule/schedule-sync.service.ts';
import { StandingsSyncService } from './standings/standings-sync.service.ts';
import { runOptionalStep, type SyncProgress, type SyncRun } from './sync-run.ts';

export interface ImportReport {
  gameCount: number;
  /** Final games for which the feed had no usable details. */
  gameIdsWithoutDetails: string[];
}

@Injectable()
export class SeasonImportService {
  constructor(
    private readonly leagueLock: LeagueLock,
    private readonly schedule: ScheduleSyncService,
    private readonly recaps: RecapSyncService,
    private readonly details: DetailsSyncService,
    private readonly standings: StandingsSyncService,
  ) {}

  /** Loads everything of the season that is not stored yet, so a repeated import resumes. */
  importSeason(
    leagueId: LeagueId,
    season: number,
    onProgress?: (progress: SyncProgress) => void,
  ): Promise<ImportReport> {
    return this.leagueLock.runWithFeed(leagueId, (feed, { signal, yieldLock }) => {
      // An import can take over an hour. A running server polls between its units of work.
      const shouldContinue = (): Promise<boolean> => yieldLock().then(() => true);
      return this.runSteps({ feed, signal, shouldContinue, onProgress }, season);
    });
  }

  private async runSteps(run: SyncRun, season: number): Promise<ImportReport> {
    const { gameCount } = await this.schedule.syncSeason(run, season);
    if (gameCount === 0) {
      throw new Error(`The ${run.feed.leagueId} feed has no games for season ${season}`);
    }
    await this.standings.importSeason(run, season);
    await runOptionalStep(run, 'recaps', () => this.recaps.importSeason(run, season));
    return { gameCount, gameIdsWithoutDetails: await this.details.importSeason(run, season) };
  }
}
