import type { FeedGame } from '../league-feed.ts';
import type { LiigaGame } from './liiga-schedule-schemas.ts';

/** The feed names a season by its end year. */
export function getFeedSeason(season: number): number {
  return season + 1;
}

/** The feed reuses game ids, so ours start with the feed's season: "2027-2701332". */
export function buildGameId(row: Pick<LiigaGame, 'season' | 'id'>): string {
  return `${row.season}-${row.id}`;
}

/** Returns the `{season}/{id}` part of the game's URLs. */
export function getGamePath(game: FeedGame): string {
  return game.id.replace('-', '/');
}
