import { tz } from '@date-fns/tz';
import { LEAGUES, type LeagueId } from '@freshice/api-contract';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import type { DayRange } from './league-feed.ts';

/** Returns the date of `instant` in the league's time zone, as YYYY-MM-DD. */
export function getLeagueDay(leagueId: LeagueId, instant: Date | string): string {
  return formatISO(instant, { representation: 'date', in: tz(LEAGUES[leagueId].timeZone) });
}

export function shiftDay(day: string, dayCount: number): string {
  const shiftedDate = addDays(`${day}T00:00:00Z`, dayCount, { in: tz('UTC') });
  return formatISO(shiftedDate, { representation: 'date' });
}

/** Returns the start year of the season that contains `day`. */
export function getSeasonOfDay(day: string): number {
  const year = Number(day.slice(0, 4));
  return day >= getSeasonRange(year).firstDay ? year : year - 1;
}

export function getSeasonRange(season: number): DayRange {
  return { firstDay: `${season}-07-01`, lastDay: `${season + 1}-06-30` };
}
