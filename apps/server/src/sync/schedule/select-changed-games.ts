import { isDeepStrictEqual } from 'node:util';
import type { GameEntity } from '../../database/entities/game.entity.ts';
import type { FeedGame } from '../../feeds/league-feed.ts';
import { mapStoredGame } from '../map-stored-game.ts';

export type GameUpdate = Pick<GameEntity, keyof FeedGame | 'detailsDueAt'>;

/** Returns the rows to write. A new or corrected result makes the game's details due at `now`. */
export function selectChangedGames(
  feedGames: FeedGame[],
  storedGames: GameEntity[],
  now: Date,
): GameUpdate[] {
  const storedGamesById = new Map(storedGames.map((game) => [game.id, game]));
  return feedGames
    .map((game) => ({
      ...game,
      startUtc: new Date(game.startUtc),
      detailsDueAt: game.status === 'final' ? now : null,
    }))
    .filter((update) => shouldApplyUpdate(update, storedGamesById.get(update.id)));
}

function shouldApplyUpdate(update: GameUpdate, storedGame: GameEntity | undefined): boolean {
  if (!storedGame) return true;
  // A feed's CDN can serve an old response in which the game has not ended.
  if (storedGame.status === 'final' && update.status !== 'final') return false;
  return !isDeepStrictEqual(mapStoredGame(update), mapStoredGame(storedGame));
}
