import type { TeamGameStats } from '@freshice/api-contract';
import { getFaceoffPercentage } from '../faceoff-percentage.ts';
import { getOpposingSide, getTeamId, SIDES } from '../game-sides.ts';
import type { FeedGame } from '../league-feed.ts';
import { sumValues } from '../sum-values.ts';
import type { LiigaGameDetail, LiigaGameStats } from './liiga-detail-schemas.ts';
import { isGoal } from './liiga-goals.ts';

export function mapLiigaTeamStats(
  game: FeedGame,
  detail: LiigaGameDetail,
  stats: LiigaGameStats | null,
): TeamGameStats[] {
  if (!stats || SIDES.some((side) => stats[side].length === 0)) return [];
  return SIDES.map((side) => {
    const opposingPeriods = stats[getOpposingSide(side)];
    const opposingGoalies = opposingPeriods.flatMap((period) => period.goaliePeriodStats);
    const saveCount = sumValues(opposingGoalies, (goalie) => goalie.period.saves);
    return {
      gameId: game.id,
      teamId: getTeamId(game, side),
      // The feed's own `shots` counts missed and blocked attempts too.
      shots: saveCount + detail[side].goalEvents.filter(isGoal).length,
      ppGoals: detail[side].powerplayGoals,
      ppChances: detail[side].powerplayInstances,
      pim: sumValues(stats[side], (period) => period.penaltyMinutes),
      faceoffPct: getFaceoffPercentage(
        sumValues(stats[side], (period) => period.faceOffWins),
        sumValues(opposingPeriods, (period) => period.faceOffWins),
      ),
    };
  });
}
