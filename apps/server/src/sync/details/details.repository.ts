import type { LeagueId } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import {
  EntityManager,
  In,
  LessThanOrEqual,
  MoreThan,
  MoreThanOrEqual,
  type FindOptionsWhere,
} from 'typeorm';
import { GameEntity } from '../../database/entities/game.entity.ts';
import type { FeedGameDetails } from '../../feeds/league-feed.ts';
import type { DetailsSyncState } from './plan-details-sync.ts';
import { writeDetailsParts } from './details-parts.repository.ts';

export interface GameScope {
  season?: number;
  earliestStart?: Date;
}

interface DueGameFilter extends GameScope {
  leagueId: LeagueId;
  dueBy: Date;
}

@Injectable()
export class DetailsRepository {
  constructor(private readonly manager: EntityManager) {}

  countDueGames(filter: DueGameFilter): Promise<number> {
    return this.manager.countBy(GameEntity, buildDueCondition(filter));
  }

  findNewestDueGame(filter: DueGameFilter): Promise<GameEntity | null> {
    return this.manager.findOne(GameEntity, {
      where: buildDueCondition(filter),
      order: { startUtc: 'DESC', id: 'ASC' },
    });
  }

  async findGameIdsWithoutDetails(leagueId: LeagueId, season: number): Promise<string[]> {
    const games = await this.manager.find(GameEntity, {
      where: { leagueId, season, status: 'final', detailsStatus: In(['pending', 'unavailable']) },
      order: { startUtc: 'ASC', id: 'ASC' },
    });
    return games.map((game) => game.id);
  }

  async saveDetails(
    game: GameEntity,
    details: FeedGameDetails,
    state: DetailsSyncState,
  ): Promise<void> {
    await this.manager.transaction(async (manager) => {
      await writeDetailsParts(manager, game, details);
      await manager.update(GameEntity, { leagueId: game.leagueId, id: game.id }, state);
    });
  }

  async saveSyncState({ leagueId, id }: GameEntity, state: DetailsSyncState): Promise<void> {
    await this.manager.update(GameEntity, { leagueId, id }, state);
  }

  async rescheduleFailedGames(leagueId: LeagueId, season: number, dueAt: Date): Promise<void> {
    const where = { leagueId, season, detailsFailureCount: MoreThan(0) };
    await this.manager.update(GameEntity, where, { detailsDueAt: dueAt });
  }

  async markFailedGamesUnavailable(leagueId: LeagueId, season: number): Promise<void> {
    const where = { leagueId, season, detailsStatus: 'pending', detailsFailureCount: MoreThan(0) };
    await this.manager.update(GameEntity, where, { detailsStatus: 'unavailable' });
  }
}

function buildDueCondition(filter: DueGameFilter): FindOptionsWhere<GameEntity> {
  const { dueBy, earliestStart, ...columns } = filter;
  return {
    ...columns,
    ...(earliestStart && { startUtc: MoreThanOrEqual(earliestStart) }),
    detailsDueAt: LessThanOrEqual(dueBy),
  };
}
