import { TZDate } from '@date-fns/tz';
import { type EndType, type LeagueId, LEAGUES } from '@freshice/api-contract';
import { type FeedGame, getSeasonOfDay, listLeagueTeams } from '@freshice/server';
import { Random } from './random.ts';

/** Start times are hours in the league's zone. The last one applies to all remaining games. */
const DAY_FORMATS: Record<LeagueId, { gameCounts: number[]; startHours: number[] }> = {
  nhl: { gameCounts: [6, 7, 8, 10, 12], startHours: [19, 19, 19, 19.5, 20, 21, 22] },
  liiga: { gameCounts: [0, 4, 5, 6, 7], startHours: [17, 18.5] },
  shl: { gameCounts: [0, 4, 5, 6, 7], startHours: [15.25, 18, 19] },
};

const END_TYPES: EndType[] = ['regulation', 'regulation', 'regulation', 'regulation', 'ot', 'so'];

function generateResult(random: Random): Pick<FeedGame, 'homeScore' | 'awayScore' | 'endType'> {
  const endType = random.pickItem(END_TYPES);
  const losingScore = random.getInteger(0, 4);
  const winningScore = losingScore + (endType === 'regulation' ? random.getInteger(1, 3) : 1);
  return random.getBoolean(0.55)
    ? { homeScore: winningScore, awayScore: losingScore, endType }
    : { homeScore: losingScore, awayScore: winningScore, endType };
}

function getStartUtc(leagueId: LeagueId, gameDay: string, startHour: number): string {
  const date = new Date(gameDay);
  const start = new TZDate(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    0,
    startHour * 60,
    LEAGUES[leagueId].timeZone,
  );
  return new Date(start.getTime()).toISOString();
}

/** Returns the games of one day as they end. The same arguments always give the same games. */
export function generateFinalGames(
  leagueId: LeagueId,
  gameDay: string,
  fixedGameCount?: number,
): FeedGame[] {
  const random = new Random(`${leagueId}/${gameDay}`);
  const { gameCounts, startHours } = DAY_FORMATS[leagueId];
  const gameCount = fixedGameCount ?? random.pickItem(gameCounts);
  const teams = random.shuffleItems(listLeagueTeams(leagueId));

  return teams.slice(0, gameCount).flatMap((homeTeam, gameIndex): FeedGame | [] => {
    const awayTeam = teams[gameCount + gameIndex];
    if (!awayTeam) return [];
    return {
      id: `${gameDay.replaceAll('-', '')}${String(gameIndex + 1).padStart(2, '0')}`,
      leagueId,
      season: getSeasonOfDay(gameDay),
      phase: 'regular',
      gameDay,
      startUtc: getStartUtc(leagueId, gameDay, startHours[gameIndex] ?? Math.max(...startHours)),
      homeTeamId: homeTeam.id,
      awayTeamId: awayTeam.id,
      arena: `${homeTeam.shortName} Arena`,
      status: 'final',
      ...generateResult(random),
    };
  });
}
