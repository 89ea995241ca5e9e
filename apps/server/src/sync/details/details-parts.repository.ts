import type { GameEvent, Video } from '@freshice/api-contract';
import { In, IsNull, Not, type EntityManager, type EntityTarget } from 'typeorm';
import type { GameChildEntity } from '../../database/entities/game-child.entity.ts';
import { GameEventEntity } from '../../database/entities/game-event.entity.ts';
import type { GameEntity } from '../../database/entities/game.entity.ts';
import { PlayerLineEntity } from '../../database/entities/player-line.entity.ts';
import { TeamGameStatsEntity } from '../../database/entities/team-game-stats.entity.ts';
import { CoveredVideoEntity, GoalVideoEntity } from '../../database/entities/video.entity.ts';
import type { FeedGameDetails, FeedPlayerLine } from '../../feeds/league-feed.ts';
import { mapCoveredVideoRows } from '../recaps/map-covered-video-rows.ts';

/** Writes within the caller's transaction. A part that `details` lacks keeps its stored rows. */
export async function writeDetailsParts(
  manager: EntityManager,
  game: GameEntity,
  details: FeedGameDetails,
): Promise<void> {
  const gameKey = { leagueId: game.leagueId, gameId: game.id };
  const events = details.events.map((event, sortIndex) => ({ ...event, sortIndex }));
  const starredLines = await restoreStars(manager, gameKey, details.playerLines);
  const playerLines = starredLines.map((line) => ({ ...line, season: game.season }));

  await replaceRows(manager, GameEventEntity, gameKey, events);
  await replaceRows(manager, PlayerLineEntity, gameKey, playerLines);
  await replaceRows(manager, TeamGameStatsEntity, gameKey, details.teamStats);
  if (events.length > 0) await mergeGoalVideos(manager, gameKey, events, details.videos);
  await insertMissingCoveredVideos(manager, gameKey, details.videos);
}

async function replaceRows<Row extends GameChildEntity>(
  manager: EntityManager,
  entity: EntityTarget<Row>,
  gameKey: GameChildEntity,
  rows: Omit<Row, 'leagueId'>[],
): Promise<void> {
  if (rows.length === 0) return;
  const keyedRows = rows.map((row) => ({ ...row, ...gameKey }));
  await manager.delete(entity, gameKey);
  await manager.insert<GameChildEntity>(entity, keyedRows);
}

/** Stars and rosters can come from different requests, so lines without stars keep the stored ones. */
async function restoreStars(
  manager: EntityManager,
  gameKey: GameChildEntity,
  lines: FeedPlayerLine[],
): Promise<FeedPlayerLine[]> {
  if (lines.some((line) => line.star !== null)) return lines;
  const storedLines = await manager.findBy(PlayerLineEntity, { ...gameKey, star: Not(IsNull()) });
  const starsByPlayerId = new Map(storedLines.map((line) => [line.playerId, line.star]));
  return lines.map((line) => ({ ...line, star: starsByPlayerId.get(line.playerId) ?? null }));
}

/** A stored clip is deleted only with its goal. */
async function mergeGoalVideos(
  manager: EntityManager,
  gameKey: GameChildEntity,
  events: GameEvent[],
  videos: Video[],
): Promise<void> {
  const goalIds = events.filter((event) => event.type === 'goal').map((goal) => goal.id);
  const rows = goalIds.flatMap((eventId): GoalVideoEntity[] => {
    const clip = videos.find((video) => video.eventId === eventId);
    return clip ? [{ ...clip, ...gameKey, eventId }] : [];
  });
  await manager.delete(GoalVideoEntity, { ...gameKey, eventId: Not(In(goalIds)) });
  await manager.upsert(GoalVideoEntity, rows, ['leagueId', 'gameId', 'eventId']);
}

async function insertMissingCoveredVideos(
  manager: EntityManager,
  { leagueId }: GameChildEntity,
  videos: Video[],
): Promise<void> {
  await manager
    .createQueryBuilder()
    .insert()
    .into(CoveredVideoEntity)
    .values(mapCoveredVideoRows(leagueId, videos))
    .orIgnore()
    .execute();
}
