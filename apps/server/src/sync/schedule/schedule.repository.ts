import type { Broadcast, LeagueId, Team, Video } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import { Any, Between, EntityManager, Not } from 'typeorm';
import { BroadcastEntity } from '../../database/entities/broadcast.entity.ts';
import { GameEntity } from '../../database/entities/game.entity.ts';
import { LeagueSyncEntity } from '../../database/entities/sync-state.entity.ts';
import { TeamEntity } from '../../database/entities/team.entity.ts';
import { CoveredVideoEntity } from '../../database/entities/video.entity.ts';
import type { DayRange } from '../../feeds/league-feed.ts';
import { mapCoveredVideoRows } from '../recaps/map-covered-video-rows.ts';
import { splitIntoBatches } from '../split-into-batches.ts';
import type { GameUpdate } from './select-changed-games.ts';

/** PostgreSQL allows 65,535 parameters in one statement. */
const ROWS_PER_STATEMENT = 500;

interface ScheduleUpdate {
  teams: Team[];
  games: GameUpdate[];
  videos: Video[];
  broadcasts: Broadcast[];
  lastSyncedAt: Date;
}

@Injectable()
export class ScheduleRepository {
  constructor(private readonly manager: EntityManager) {}

  findGames(leagueId: LeagueId, gameIds: string[]): Promise<GameEntity[]> {
    return this.manager.findBy(GameEntity, { leagueId, id: Any(gameIds) });
  }

  findScheduledGames(leagueId: LeagueId, range: DayRange): Promise<GameEntity[]> {
    const gameDay = Between(range.firstDay, range.lastDay);
    return this.manager.findBy(GameEntity, { leagueId, gameDay, status: 'scheduled' });
  }

  hasPendingGame(leagueId: LeagueId, earliestStart: Date, latestStart: Date): Promise<boolean> {
    return this.manager.existsBy(GameEntity, {
      leagueId,
      status: Not('postponed'),
      detailsStatus: 'pending',
      startUtc: Between(earliestStart, latestStart),
    });
  }

  async saveSchedule(leagueId: LeagueId, update: ScheduleUpdate): Promise<void> {
    const { teams, games, videos, broadcasts, lastSyncedAt } = update;
    const videoRows = mapCoveredVideoRows(leagueId, videos);
    await this.manager.transaction(async (manager) => {
      await manager.upsert(TeamEntity, teams, ['leagueId', 'id']);
      for (const rows of splitIntoBatches(games, ROWS_PER_STATEMENT)) {
        await manager.upsert(GameEntity, rows, ['leagueId', 'id']);
      }
      for (const rows of splitIntoBatches(videoRows, ROWS_PER_STATEMENT)) {
        await manager.upsert(CoveredVideoEntity, rows, ['leagueId', 'gameId', 'kind']);
      }
      await replaceBroadcasts(manager, leagueId, broadcasts);
      await manager.upsert(LeagueSyncEntity, { leagueId, lastSyncedAt }, ['leagueId']);
    });
  }

  async postponeGame({ leagueId, id }: GameEntity): Promise<void> {
    await this.manager.update(GameEntity, { leagueId, id }, { status: 'postponed' });
  }

  async deleteGame({ leagueId, id }: GameEntity): Promise<void> {
    await this.manager.delete(GameEntity, { leagueId, id });
  }
}

/** A game without a row in `broadcasts` keeps its stored rows. */
async function replaceBroadcasts(
  manager: EntityManager,
  leagueId: LeagueId,
  broadcasts: Broadcast[],
): Promise<void> {
  const gameId = Any(broadcasts.map((broadcast) => broadcast.gameId));
  await manager.delete(BroadcastEntity, { leagueId, gameId });
  const allRows = broadcasts.map((broadcast, sortIndex) => ({ ...broadcast, leagueId, sortIndex }));
  for (const rows of splitIntoBatches(allRows, ROWS_PER_STATEMENT)) {
    await manager.insert(BroadcastEntity, rows);
  }
}
