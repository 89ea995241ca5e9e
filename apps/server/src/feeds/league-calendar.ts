import { getDayInZone, type LeagueId, LEAGUES } from '@freshice/api-contract';
import type { DayRange } from './league-feed.ts';

/** Returns the date of `instant` in the league's time zone, as YYYY-MM-DD. */
export function getLeagueDay(leagueId: LeagueId, instant: Date | string): string {
  return getDayInZone(instant, LEAGUES[leagueId].timeZone);
}

/** Returns the start year of the season that contains `day`. */
export function getSeasonOfDay(day: string): number {
  const year = Number(day.slice(0, 4));
  return day >= getSeasonRange(year).firstDay ? year : year - 1;
}

export function getSeasonRange(season: number): DayRange {
  return { firstDay: `${season}-07-01`, lastDay: `${season + 1}-06-30` };
}
