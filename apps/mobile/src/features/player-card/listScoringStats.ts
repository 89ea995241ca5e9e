import type { Messages } from '../../i18n/en';

interface ScoringStat {
  label: string;
  value: number;
}

/** Returns goals, assists and points, in that order. */
export function listScoringStats(
  goals: number,
  assists: number,
  { stats }: Messages,
): ScoringStat[] {
  return [
    { label: stats.goals.long, value: goals },
    { label: stats.assists.long, value: assists },
    { label: stats.points.long, value: goals + assists },
  ];
}
