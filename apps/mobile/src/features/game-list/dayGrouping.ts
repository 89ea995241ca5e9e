import {
  type CoveredGame,
  type GameDayResponse,
  getDayInZone,
  getDayStartMs,
  type LeagueId,
  LEAGUES,
  shiftDay,
  type Team,
} from '@freshice/api-contract';
import type { Settings } from '../settings/settingsStore';

// A "league day" is a game's `gameDay`, the unit of the API. A "list day" is the day on the date bar.

export interface DayGrouping {
  dayMode: Settings['dayMode'];
  timeZone: string;
}

export interface ListedGame {
  game: CoveredGame;
  teams: Team[];
}

export function getListDay(game: CoveredGame, { dayMode, timeZone }: DayGrouping): string {
  return dayMode === 'league' ? game.gameDay : getDayInZone(game.startUtc, timeZone);
}

/** Returns the league days that overlap `listDay`, in order. */
export function getLeagueDays(
  leagueId: LeagueId,
  listDay: string,
  { dayMode, timeZone }: DayGrouping,
): string[] {
  if (dayMode === 'league') return [listDay];

  const leagueTimeZone = LEAGUES[leagueId].timeZone;
  const firstDay = getDayInZone(getDayStartMs(listDay, timeZone), leagueTimeZone);
  const lastDay = getDayInZone(getDayStartMs(shiftDay(listDay, 1), timeZone) - 1, leagueTimeZone);

  const leagueDays = [];
  for (let day = firstDay; day <= lastDay; day = shiftDay(day, 1)) leagueDays.push(day);
  return leagueDays;
}

/** Selects the games of `listDay` from the responses for its league days. */
export function selectGames(
  responses: GameDayResponse[],
  listDay: string,
  grouping: DayGrouping,
): ListedGame[] {
  return responses.flatMap(({ games, teams }) =>
    games.filter((game) => getListDay(game, grouping) === listDay).map((game) => ({ game, teams })),
  );
}

/** Returns the list day of the latest final game, given the response for the latest league day. */
export function getLatestListDay({ day, games }: GameDayResponse, grouping: DayGrouping): string {
  const game = games.findLast(({ status }) => status === 'final') ?? games[0];
  return game ? getListDay(game, grouping) : day;
}
