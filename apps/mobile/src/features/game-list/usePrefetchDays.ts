import { type LeagueId, shiftDay } from '@freshice/api-contract';
import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import { useSetting } from '../settings/useSettings';
import { getLeagueDays } from './dayGrouping';
import { useDayGrouping } from './useDayGrouping';

/** Loads the lists that are one tap away: the adjacent days and the other followed leagues. */
export function usePrefetchDays(leagueId: LeagueId, day: string | undefined): void {
  const { cache, queries } = useAppRuntime();
  const { dayMode, timeZone } = useDayGrouping();
  const followedLeagues = useSetting('followedLeagues');

  useEffect(() => {
    if (day === undefined) return;
    const adjacentDayQueries = [shiftDay(day, -1), shiftDay(day, 1)]
      .flatMap((listDay) => getLeagueDays(leagueId, listDay, { dayMode, timeZone }))
      .map((leagueDay) => queries.gameDay(leagueId, leagueDay));
    const otherLeagueQueries = followedLeagues
      .filter((id) => id !== leagueId)
      .map((id) => queries.gameDay(id, null));

    for (const query of [...adjacentDayQueries, ...otherLeagueQueries]) {
      cache.queryClient.query(query).catch(noop);
    }
  }, [cache, day, dayMode, followedLeagues, leagueId, queries, timeZone]);
}
