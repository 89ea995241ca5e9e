import type { GameDayResponse, LeagueId } from '@freshice/api-contract';
import { useQueries } from '@tanstack/react-query';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import { getListDay } from './dayGrouping';
import { useDayGrouping } from './useDayGrouping';

interface NearestGameDays {
  previousDay: string | undefined;
  nextDay: string | undefined;
}

/** Finds the list days with games on each side of the empty `day`, whose league days are `responses`. */
export function useNearestGameDays(
  leagueId: LeagueId,
  day: string,
  responses: GameDayResponse[],
): NearestGameDays {
  const { queries } = useAppRuntime();
  const grouping = useDayGrouping();

  const adjacentLeagueDays = [responses[0]?.previousGameDay, responses.at(-1)?.nextGameDay].filter(
    (leagueDay) => typeof leagueDay === 'string',
  );
  // In calendar mode a game's list day depends on its start time, so the adjacent days must be loaded.
  const adjacentQueries = useQueries({
    queries: adjacentLeagueDays.map((leagueDay) => queries.gameDay(leagueId, leagueDay)),
  });
  const knownGames = [
    ...responses,
    ...adjacentQueries.flatMap((query) => query.data ?? []),
  ].flatMap(({ games }) => games);

  const listDays =
    grouping.dayMode === 'league'
      ? adjacentLeagueDays
      : knownGames.map((game) => getListDay(game, grouping)).sort();
  return {
    previousDay: listDays.findLast((listDay) => listDay < day),
    nextDay: listDays.find((listDay) => listDay > day),
  };
}
