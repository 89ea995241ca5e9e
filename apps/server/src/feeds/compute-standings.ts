import type { LeagueId } from '@freshice/api-contract';
import type { FeedGame, FeedStanding } from './league-feed.ts';
import { sumValues } from './sum-values.ts';

interface TeamRecord {
  teamId: string;
  gamesPlayed: number;
  points: number;
  regulationWins: number;
  overtimeWins: number;
  shootoutWins: number;
  goalDifference: number;
  goalsFor: number;
}

interface StandingsRules {
  regulationWinPoints: number;
  /** Ranking criteria in order of precedence. The higher value ranks first. */
  listCriteria: (record: TeamRecord) => number[];
}

const OVERTIME_OR_SHOOTOUT_WIN_POINTS = 2;
const OVERTIME_OR_SHOOTOUT_LOSS_POINTS = 1;

const RULES_BY_LEAGUE: Record<LeagueId, StandingsRules> = {
  nhl: {
    regulationWinPoints: 2,
    listCriteria: (record) => [
      record.points,
      -record.gamesPlayed,
      record.regulationWins,
      record.overtimeWins,
      record.shootoutWins,
      record.goalDifference,
      record.goalsFor,
    ],
  },
  liiga: {
    regulationWinPoints: 3,
    listCriteria: (record) => [
      record.points,
      record.regulationWins,
      record.goalDifference,
      record.goalsFor,
    ],
  },
  shl: {
    regulationWinPoints: 3,
    listCriteria: (record) => [record.points, record.goalDifference, record.goalsFor],
  },
};

/**
 * Returns the regular-season table after the games of `asOfDate`, ordered by rank, or an empty
 * array before the first result. Teams that tie on every criterion are ordered by id.
 */
export function computeStandings(
  leagueId: LeagueId,
  asOfDate: string,
  seasonGames: FeedGame[],
): FeedStanding[] {
  const rules = RULES_BY_LEAGUE[leagueId];
  const regularGames = seasonGames.filter((game) => game.phase === 'regular');
  const countedGames = regularGames.filter(
    (game) => game.status === 'final' && game.gameDay <= asOfDate,
  );
  if (countedGames.length === 0) return [];

  const teamIds = new Set(regularGames.flatMap((game) => [game.homeTeamId, game.awayTeamId]));
  return [...teamIds]
    .sort()
    .map((teamId) => buildTeamRecord(teamId, countedGames, rules))
    .sort((first, second) => compareCriteria(rules.listCriteria(first), rules.listCriteria(second)))
    .map(({ teamId, points, gamesPlayed }, index) => ({
      teamId,
      rank: index + 1,
      points,
      gamesPlayed,
    }));
}

function buildTeamRecord(teamId: string, games: FeedGame[], rules: StandingsRules): TeamRecord {
  const results = games
    .filter((game) => game.homeTeamId === teamId || game.awayTeamId === teamId)
    .map(({ homeTeamId, homeScore, awayScore, endType }) => ({
      endType,
      goalsFor: (homeTeamId === teamId ? homeScore : awayScore) ?? 0,
      goalsAgainst: (homeTeamId === teamId ? awayScore : homeScore) ?? 0,
    }));
  const wins = results.filter((result) => result.goalsFor > result.goalsAgainst);
  const losses = results.filter((result) => result.goalsFor < result.goalsAgainst);
  const regulationWins = wins.filter((win) => win.endType === 'regulation').length;
  const lossesAfterRegulation = losses.filter((loss) => loss.endType !== 'regulation').length;
  const goalsFor = sumValues(results, (result) => result.goalsFor);
  const goalsAgainst = sumValues(results, (result) => result.goalsAgainst);
  return {
    teamId,
    gamesPlayed: results.length,
    points:
      regulationWins * rules.regulationWinPoints +
      (wins.length - regulationWins) * OVERTIME_OR_SHOOTOUT_WIN_POINTS +
      lossesAfterRegulation * OVERTIME_OR_SHOOTOUT_LOSS_POINTS,
    regulationWins,
    overtimeWins: wins.filter((win) => win.endType === 'ot').length,
    shootoutWins: wins.filter((win) => win.endType === 'so').length,
    goalDifference: goalsFor - goalsAgainst,
    goalsFor,
  };
}

function compareCriteria(first: number[], second: number[]): number {
  const differences = second.map((value, index) => value - (first[index] ?? 0));
  return differences.find((difference) => difference !== 0) ?? 0;
}
