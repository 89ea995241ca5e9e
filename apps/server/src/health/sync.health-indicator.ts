import { LEAGUE_IDS } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import { HealthIndicatorService, type HealthIndicatorResult } from '@nestjs/terminus';
import { formatInstant } from '../format-instant.ts';
import { SyncStateRepository } from '../sync/sync-state.repository.ts';

@Injectable()
export class SyncHealthIndicator {
  constructor(
    private readonly indicators: HealthIndicatorService,
    private readonly syncState: SyncStateRepository,
  ) {}

  /** A stale league does not fail the check: the instance still serves the stored games. */
  async checkSync(): Promise<HealthIndicatorResult> {
    const indicator = this.indicators.check('sync');
    try {
      return indicator.up({ lastSyncedAt: await this.getLastSyncTimes() });
    } catch {
      return indicator.down();
    }
  }

  private async getLastSyncTimes(): Promise<Record<string, string | null>> {
    const states = await this.syncState.findLeagueStates();
    return Object.fromEntries(
      LEAGUE_IDS.map((leagueId) => {
        const lastSyncedAt = states.find((state) => state.leagueId === leagueId)?.lastSyncedAt;
        return [leagueId, lastSyncedAt ? formatInstant(lastSyncedAt) : null];
      }),
    );
  }
}
