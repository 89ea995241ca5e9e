import type { LeagueId } from '@freshice/api-contract';
import type { TeamStandingEntity } from '../../database/entities/team-standing.entity.ts';
import type { FeedGame, FeedStanding } from '../../feeds/league-feed.ts';

/**
 * Adds each team's last counted game to the feed's table. Returns no rows if the table lacks one of
 * the games through `asOfDate`: the NHL updates its table some time after a game ends.
 * `seasonGames` must be ordered by start time.
 */
export function buildStandingsRows(
  leagueId: LeagueId,
  asOfDate: string,
  table: FeedStanding[],
  seasonGames: FeedGame[],
): TeamStandingEntity[] {
  const countedGames = seasonGames.filter(
    (game) => game.phase === 'regular' && game.status === 'final' && game.gameDay <= asOfDate,
  );
  const rows: TeamStandingEntity[] = [];
  for (const { teamId, rank, points, gamesPlayed } of table) {
    const teamGames = countedGames.filter(
      (game) => game.homeTeamId === teamId || game.awayTeamId === teamId,
    );
    if (gamesPlayed < teamGames.length) return [];
    const lastGame = teamGames.at(-1);
    const lastCountedGame = lastGame ? { id: lastGame.id, startUtc: lastGame.startUtc } : null;
    rows.push({ leagueId, asOfDate, teamId, rank, points, gamesPlayed, lastCountedGame });
  }
  return rows;
}
