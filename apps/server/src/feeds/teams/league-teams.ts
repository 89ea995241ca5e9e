import type { LeagueId, Team } from '@freshice/api-contract';
import { removeDuplicates } from '../remove-duplicates.ts';
import { LIIGA_TEAMS } from './liiga-teams.ts';
import { NHL_TEAMS } from './nhl-teams.ts';
import { FORMER_SHL_TEAMS, SHL_TEAMS } from './shl-teams.ts';
import type { TeamRow } from './team-row.ts';

const TEAM_ROWS_BY_LEAGUE: Record<LeagueId, { current: TeamRow[]; former: TeamRow[] }> = {
  nhl: { current: NHL_TEAMS, former: [] },
  liiga: { current: LIIGA_TEAMS, former: [] },
  shl: { current: SHL_TEAMS, former: FORMER_SHL_TEAMS },
};

export const NEUTRAL_COLORS = { primaryColor: '#5B6675', secondaryColor: '#D9DEE5' };

/** A team as its feed describes it. */
export type ReportedTeam = Pick<Team, 'id' | 'name' | 'shortName' | 'abbrev' | 'logoUrl'>;

/** Returns the teams of the current season. `logoUrl` is null, because logos come from the feed. */
export function listLeagueTeams(leagueId: LeagueId): Team[] {
  return TEAM_ROWS_BY_LEAGUE[leagueId].current.map((row) => mapTeamRow(leagueId, row, null));
}

/** Returns each team once. A team without a table row has its feed names and neutral colours. */
export function resolveTeams(leagueId: LeagueId, reportedTeams: ReportedTeam[]): Team[] {
  const { current, former } = TEAM_ROWS_BY_LEAGUE[leagueId];
  const rows = [...current, ...former];
  return removeDuplicates(reportedTeams, (team) => team.id).map((team) => {
    const row = rows.find(([id]) => id === team.id);
    return row ? mapTeamRow(leagueId, row, team.logoUrl) : { ...team, leagueId, ...NEUTRAL_COLORS };
  });
}

function mapTeamRow(leagueId: LeagueId, row: TeamRow, logoUrl: string | null): Team {
  const [id, abbrev, name, shortName, primaryColor, secondaryColor] = row;
  return { id, leagueId, name, shortName, abbrev, logoUrl, primaryColor, secondaryColor };
}
