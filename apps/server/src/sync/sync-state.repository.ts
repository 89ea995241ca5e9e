import type { LeagueId } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import { EntityManager, MoreThan } from 'typeorm';
import { LeagueSyncEntity, SeasonSyncEntity } from '../database/entities/sync-state.entity.ts';

@Injectable()
export class SyncStateRepository {
  constructor(private readonly manager: EntityManager) {}

  findLeagueStates(): Promise<LeagueSyncEntity[]> {
    return this.manager.find(LeagueSyncEntity);
  }

  async isSyncDue(leagueId: LeagueId, now: Date): Promise<boolean> {
    return !(await this.manager.existsBy(LeagueSyncEntity, { leagueId, dueAt: MoreThan(now) }));
  }

  async saveDueTime(leagueId: LeagueId, dueAt: Date): Promise<void> {
    await this.manager.upsert(LeagueSyncEntity, { leagueId, dueAt }, ['leagueId']);
  }

  async findSeasonSyncTime(leagueId: LeagueId, season: number): Promise<Date | undefined> {
    const state = await this.manager.findOneBy(SeasonSyncEntity, { leagueId, season });
    return state?.lastSyncedAt;
  }

  async saveSeasonSyncTime(leagueId: LeagueId, season: number, lastSyncedAt: Date): Promise<void> {
    const state = { leagueId, season, lastSyncedAt };
    await this.manager.upsert(SeasonSyncEntity, state, ['leagueId', 'season']);
  }
}
