import type { LeagueId } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import { EntityManager, In, LessThan, MoreThan, type FindOptionsWhere } from 'typeorm';
import { BroadcastEntity } from '../database/entities/broadcast.entity.ts';
import { GameEntity } from '../database/entities/game.entity.ts';
import { LeagueSyncEntity } from '../database/entities/sync-state.entity.ts';
import { TeamEntity } from '../database/entities/team.entity.ts';
import { CoveredVideoEntity } from '../database/entities/video.entity.ts';

export interface CoveredRelations {
  teams: TeamEntity[];
  videos: CoveredVideoEntity[];
  broadcasts: BroadcastEntity[];
  lastSyncedAt: Date;
}

/** Every list has an explicit order: the physical order of rows shows which were updated last. */
@Injectable()
export class CoveredGamesRepository {
  constructor(private readonly manager: EntityManager) {}

  findGame(leagueId: LeagueId, id: string): Promise<GameEntity | null> {
    return this.manager.findOneBy(GameEntity, { leagueId, id });
  }

  findGamesOfDay(leagueId: LeagueId, gameDay: string): Promise<GameEntity[]> {
    return this.manager.find(GameEntity, {
      where: { leagueId, gameDay },
      order: { startUtc: 'ASC', id: 'ASC' },
    });
  }

  findLatestFinalDay(leagueId: LeagueId): Promise<string | null> {
    return this.findFirstDay({ leagueId, status: 'final' }, 'DESC');
  }

  findPreviousGameDay(leagueId: LeagueId, day: string): Promise<string | null> {
    return this.findFirstDay({ leagueId, gameDay: LessThan(day) }, 'DESC');
  }

  findNextGameDay(leagueId: LeagueId, day: string): Promise<string | null> {
    return this.findFirstDay({ leagueId, gameDay: MoreThan(day) }, 'ASC');
  }

  async findRelations(leagueId: LeagueId, games: GameEntity[]): Promise<CoveredRelations> {
    const teamIds = games.flatMap((game) => [game.homeTeamId, game.awayTeamId]);
    const where = { leagueId, gameId: In(games.map((game) => game.id)) };
    const [teams, videos, broadcasts, leagueSync] = await Promise.all([
      this.manager.find(TeamEntity, { where: { leagueId, id: In(teamIds) }, order: { id: 'ASC' } }),
      this.manager.find(CoveredVideoEntity, { where, order: { kind: 'DESC' } }),
      this.manager.find(BroadcastEntity, { where, order: { sortIndex: 'ASC' } }),
      this.manager.findOneBy(LeagueSyncEntity, { leagueId }),
    ]);
    // Games and the sync time are written together, so the fallback applies only without games.
    return { teams, videos, broadcasts, lastSyncedAt: leagueSync?.lastSyncedAt ?? new Date(0) };
  }

  private async findFirstDay(
    where: FindOptionsWhere<GameEntity>,
    direction: 'ASC' | 'DESC',
  ): Promise<string | null> {
    const game = await this.manager.findOne(GameEntity, {
      select: { gameDay: true },
      where,
      order: { gameDay: direction },
    });
    return game?.gameDay ?? null;
  }
}
