import type { GameDetailsResponse, PlayerLine } from '@freshice/api-contract';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { GameEventEntity } from '../database/entities/game-event.entity.ts';
import type { GameEntity } from '../database/entities/game.entity.ts';
import { TeamGameStatsEntity } from '../database/entities/team-game-stats.entity.ts';
import { GoalVideoEntity } from '../database/entities/video.entity.ts';

export type ResultParts = Omit<GameDetailsResponse, 'teams' | 'game'>;

@Injectable()
export class GameResultsRepository {
  constructor(private readonly manager: EntityManager) {}

  /** Reads one snapshot, so that a concurrent sync cannot mix old and new parts. */
  findResultParts(game: GameEntity): Promise<ResultParts> {
    const where = { leagueId: game.leagueId, gameId: game.id };
    return this.manager.transaction('REPEATABLE READ', async (manager) => {
      const clips = await manager.find(GoalVideoEntity, { where, order: { eventId: 'ASC' } });
      return {
        events: await manager.find(GameEventEntity, { where, order: { sortIndex: 'ASC' } }),
        goalVideos: clips.map((clip) => ({ ...clip, kind: 'goal' })),
        playerLines: await findPlayerLines(manager, game),
        teamStats: await manager.find(TeamGameStatsEntity, { where, order: { teamId: 'ASC' } }),
      };
    });
  }
}

/** Season totals are summed on each read, so that a correction to an earlier game reaches them. */
function findPlayerLines(manager: EntityManager, game: GameEntity): Promise<PlayerLine[]> {
  const { leagueId, id, season, phase, startUtc } = game;
  return manager.sql<PlayerLine[]>`
    WITH counted_game AS (
      SELECT id, "detailsStatus" FROM game
      WHERE "leagueId" = ${leagueId} AND season = ${season} AND phase = ${phase}
        AND "startUtc" <= ${startUtc} AND status = 'final'
    ), backfill AS (
      SELECT EXISTS (SELECT FROM season_sync WHERE "leagueId" = ${leagueId} AND season = ${season})
        AND NOT EXISTS (SELECT FROM counted_game WHERE "detailsStatus" = 'pending') AS "isComplete"
    ), line AS (
      SELECT * FROM player_line WHERE "leagueId" = ${leagueId} AND "gameId" = ${id}
    ), total AS (
      SELECT "playerId", sum(goals)::integer AS goals, sum(assists)::integer AS assists
      FROM player_line
      WHERE "leagueId" = ${leagueId} AND season = ${season} AND goals + assists > 0
        AND "playerId" = ANY (ARRAY(SELECT "playerId" FROM line))
        AND "gameId" IN (SELECT id FROM counted_game)
      GROUP BY "playerId"
    )
    SELECT line.*,
      CASE WHEN "isComplete" THEN coalesce(total.goals, 0) END AS "seasonGoals",
      CASE WHEN "isComplete" THEN coalesce(total.assists, 0) END AS "seasonAssists"
    FROM line LEFT JOIN total USING ("playerId") CROSS JOIN backfill
    ORDER BY line."teamId", line."playerId"`;
}
