import type { FeedGame, FeedStanding } from '../league-feed.ts';
import type { NhlStandings } from './nhl-schedule-schemas.ts';

/** The feed has no table after the regular season, so a playoff day uses the last one. */
export function getStandingsDate(asOfDate: string, seasonGames: FeedGame[]): string {
  if (!seasonGames.some((game) => game.phase === 'playoffs')) return asOfDate;
  const lastRegularDay = seasonGames
    .filter((game) => game.phase === 'regular')
    .map((game) => game.gameDay)
    .sort()
    .at(-1);
  return lastRegularDay !== undefined && lastRegularDay < asOfDate ? lastRegularDay : asOfDate;
}

/** The feed labels its current table with any later date, so a row can be from another season. */
export function mapNhlStandings({ standings }: NhlStandings, season: number): FeedStanding[] {
  const rows = standings.filter((row) => row.seasonId === season);
  if (rows.every((row) => row.gamesPlayed === 0)) return [];
  return rows.map(({ teamAbbrev, leagueSequence, points, gamesPlayed }) => ({
    teamId: teamAbbrev,
    rank: leagueSequence,
    points,
    gamesPlayed,
  }));
}
