import type { FeedStanding } from '../league-feed.ts';
import type { NhlStandings } from './nhl-schedule-schemas.ts';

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
