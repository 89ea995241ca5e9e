import type { LeagueId } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import { Between, EntityManager } from 'typeorm';
import { GameEntity } from '../../database/entities/game.entity.ts';
import { StandingsSyncEntity } from '../../database/entities/sync-state.entity.ts';
import { TeamStandingEntity } from '../../database/entities/team-standing.entity.ts';
import { getSeasonRange } from '../../feeds/league-calendar.ts';

@Injectable()
export class StandingsSyncRepository {
  constructor(private readonly manager: EntityManager) {}

  findSeasonGames(leagueId: LeagueId, season: number): Promise<GameEntity[]> {
    return this.manager.find(GameEntity, {
      where: { leagueId, season },
      order: { startUtc: 'ASC', id: 'ASC' },
    });
  }

  findSeasonStates(leagueId: LeagueId, season: number): Promise<StandingsSyncEntity[]> {
    const { firstDay, lastDay } = getSeasonRange(season);
    const asOfDate = Between(firstDay, lastDay);
    return this.manager.findBy(StandingsSyncEntity, { leagueId, asOfDate });
  }

  /** With no `rows`, the stored table is kept. */
  async saveTable(state: StandingsSyncEntity, rows: TeamStandingEntity[]): Promise<void> {
    const { leagueId, asOfDate } = state;
    await this.manager.transaction(async (manager) => {
      await manager.upsert(StandingsSyncEntity, state, ['leagueId', 'asOfDate']);
      if (rows.length === 0) return;
      await manager.delete(TeamStandingEntity, { leagueId, asOfDate });
      await manager.insert(TeamStandingEntity, rows);
    });
  }

  async deleteTable(leagueId: LeagueId, asOfDate: string): Promise<void> {
    await this.manager.transaction(async (manager) => {
      await manager.delete(StandingsSyncEntity, { leagueId, asOfDate });
      await manager.delete(TeamStandingEntity, { leagueId, asOfDate });
    });
  }
}
