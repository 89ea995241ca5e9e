import type { LeagueId, Video } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import { Any, EntityManager, LessThan, MoreThanOrEqual, type FindOptionsWhere } from 'typeorm';
import { GameEntity } from '../../database/entities/game.entity.ts';
import { CoveredVideoEntity } from '../../database/entities/video.entity.ts';
import { mapCoveredVideoRows } from './map-covered-video-rows.ts';

@Injectable()
export class RecapsRepository {
  constructor(private readonly manager: EntityManager) {}

  findRecentGamesWithoutRecap(leagueId: LeagueId, earliestStart: Date): Promise<GameEntity[]> {
    return this.findGamesWithoutRecap({ leagueId, startUtc: MoreThanOrEqual(earliestStart) });
  }

  findGamesPendingLookup(leagueId: LeagueId, startedBefore: Date): Promise<GameEntity[]> {
    const startUtc = LessThan(startedBefore);
    return this.findGamesWithoutRecap({ leagueId, startUtc, isRecapLookupPending: true });
  }

  async saveLookup(leagueId: LeagueId, gameIds: string[], recaps: Video[]): Promise<void> {
    const rows = mapCoveredVideoRows(leagueId, recaps);
    await this.manager.transaction(async (manager) => {
      await manager.upsert(CoveredVideoEntity, rows, ['leagueId', 'gameId', 'kind']);
      const where = { leagueId, id: Any(gameIds), isRecapLookupPending: true };
      await manager.update(GameEntity, where, { isRecapLookupPending: false });
    });
  }

  async resetLookups(leagueId: LeagueId, season: number): Promise<void> {
    const where = { leagueId, season, isRecapLookupPending: false };
    await this.manager.update(GameEntity, where, { isRecapLookupPending: true });
  }

  private findGamesWithoutRecap(where: FindOptionsWhere<GameEntity>): Promise<GameEntity[]> {
    return this.manager
      .createQueryBuilder(GameEntity, 'game')
      .where({ ...where, status: 'final' })
      .andWhere(
        `NOT EXISTS (
          SELECT FROM covered_video
          WHERE "leagueId" = game."leagueId" AND "gameId" = game.id AND kind = 'recap'
        )`,
      )
      .orderBy('game.startUtc', 'DESC')
      .getMany();
  }
}
