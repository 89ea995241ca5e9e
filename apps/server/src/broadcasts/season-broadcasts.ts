import type { Broadcast, LeagueId } from '@freshice/api-contract';
import type { FeedGame } from '../feeds/league-feed.ts';

type Listing = Omit<Broadcast, 'gameId'>;

const MTV_KATSOMO: Listing = { region: 'FI', name: 'MTV Katsomo', kind: 'stream' };

/** Rights that no feed lists, by league and season. A season whose holder is unknown has no entry. */
const LISTINGS: Record<LeagueId, Record<number, Listing[]>> = {
  // The two services split the games, and no source says which has a given game.
  nhl: { 2026: [{ region: 'FI', name: 'Viaplay / Disney+', kind: 'stream' }] },
  liiga: { 2025: [MTV_KATSOMO], 2026: [MTV_KATSOMO] },
  shl: {},
};

/** The contracts are not known to include preseason games. */
export function getSeasonBroadcasts(
  game: Pick<FeedGame, 'leagueId' | 'season' | 'phase'>,
): Listing[] {
  if (game.phase === 'preseason') return [];
  return LISTINGS[game.leagueId][game.season] ?? [];
}
