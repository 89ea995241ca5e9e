import type { TeamGameStats } from '@freshice/api-contract';
import { getFaceoffPercentage } from '../faceoff-percentage.ts';
import { getOpposingSide, getTeamId, SIDES } from '../game-sides.ts';
import type { FeedGame } from '../league-feed.ts';
import type { ShlTeamStats } from './shl-gameday-schemas.ts';

export function mapShlTeamStats(game: FeedGame, stats: ShlTeamStats | null): TeamGameStats[] {
  return SIDES.flatMap((side) => {
    const totals = stats?.[side];
    const opposingTotals = stats?.[getOpposingSide(side)];
    if (!totals || !opposingTotals) return [];
    return {
      gameId: game.id,
      teamId: getTeamId(game, side),
      shots: totals.SOG,
      ppGoals: totals.PPG,
      ppChances: totals.NumPP,
      pim: totals.PIM,
      faceoffPct: getFaceoffPercentage(totals.FOW, opposingTotals.FOW),
    };
  });
}
