import type { Team } from '@freshice/api-contract';
import { getDistinctTeamAccent, getTeamAccent } from '../../theme/teamColors';
import { usePalette } from '../../theme/ThemeProvider';
import type { Matchup } from './matchup';

/** A team's colour within one game. When both wear the same colour, the away team changes. */
export function useMatchupAccent(team: Team, { home }: Matchup): string {
  const palette = usePalette();
  return team.id === home.id
    ? getTeamAccent(team, palette)
    : getDistinctTeamAccent(team, home, palette);
}
