import type { FeedGame } from './league-feed.ts';

export const SIDES = ['home', 'away'] as const;
export type Side = (typeof SIDES)[number];

export function getOpposingSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

export function getTeamId(game: FeedGame, side: Side): string {
  return side === 'home' ? game.homeTeamId : game.awayTeamId;
}
