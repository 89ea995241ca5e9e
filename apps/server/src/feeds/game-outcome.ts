import type { FeedGame } from './league-feed.ts';

export type GameOutcome = Pick<FeedGame, 'status' | 'homeScore' | 'awayScore' | 'endType'>;

/**
 * Removes the result from a game that is not final. A feed can report the end of a game before
 * its result, so a game stays live until it has a winner and an end type.
 */
export function normalizeOutcome(reported: GameOutcome): GameOutcome {
  const { status, homeScore, awayScore, endType } = reported;
  const hasWinner = homeScore !== null && awayScore !== null && homeScore !== awayScore;
  if (status === 'final' && hasWinner && endType !== null) return reported;
  return {
    status: status === 'final' ? 'live' : status,
    homeScore: null,
    awayScore: null,
    endType: null,
  };
}
