import type { SkaterStrength } from '../timeline.ts';
import type { LiigaGoal } from './liiga-detail-schemas.ts';

/**
 * A disallowed goal, a missed penalty shot and the deciding shootout attempt. The last one counts
 * in the team's score, but not in the player's totals.
 */
const NON_GOAL_TYPES = ['VT0', 'RL0', 'VL'];

export function isGoal(row: LiigaGoal): boolean {
  return !hasGoalType(row, NON_GOAL_TYPES);
}

export function getSkaterStrength(goal: LiigaGoal): SkaterStrength {
  if (hasGoalType(goal, ['YV', 'YV2'])) return 'pp';
  return hasGoalType(goal, ['AV', 'AV2']) ? 'sh' : 'even';
}

export function isEmptyNetGoal(goal: LiigaGoal): boolean {
  return hasGoalType(goal, ['TM']);
}

/** Empty without a scorer, because the first assistant would otherwise count as the scorer. */
export function listGoalPlayerIds({ scorerPlayerId, assistantPlayerIds }: LiigaGoal): string[] {
  if (scorerPlayerId === null) return [];
  return [scorerPlayerId, ...assistantPlayerIds.filter((playerId) => playerId !== null)];
}

function hasGoalType(row: LiigaGoal, goalTypes: string[]): boolean {
  return row.goalTypes.some((goalType) => goalTypes.includes(goalType));
}
