import type { LeagueId } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { GameEntity } from '../database/entities/game.entity.ts';
import { TeamStandingEntity } from '../database/entities/team-standing.entity.ts';

@Injectable()
export class StandingsRepository {
  constructor(private readonly manager: EntityManager) {}

  async findLastRegularDay(leagueId: LeagueId, season: number): Promise<string | undefined> {
    const game = await this.manager.findOne(GameEntity, {
      where: { leagueId, season, phase: 'regular' },
      order: { startUtc: 'DESC' },
    });
    return game?.gameDay;
  }

  findTable(leagueId: LeagueId, asOfDate: string): Promise<TeamStandingEntity[]> {
    return this.manager.find(TeamStandingEntity, {
      where: { leagueId, asOfDate },
      order: { rank: 'ASC', teamId: 'ASC' },
    });
  }
}
