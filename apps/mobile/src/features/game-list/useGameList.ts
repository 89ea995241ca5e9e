import type { GameDayResponse, LeagueId } from '@freshice/api-contract';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsOffline } from '../../api/connection';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import { getLatestListDay, getLeagueDays, type ListedGame, selectGames } from './dayGrouping';
import { useDayGrouping } from './useDayGrouping';
import { useDaySelection } from './useDaySelection';

export type DayContent =
  | { status: 'loading' }
  | { status: 'failed' }
  | {
      status: 'loaded';
      games: ListedGame[];
      responses: GameDayResponse[];
      updatedAtMs: number;
      isOffline: boolean;
    };

interface GameList {
  /** Undefined until the latest day is known or the viewer selects a day. */
  day: string | undefined;
  latestDay: string | undefined;
  selectDay: (day: string) => void;
  content: DayContent;
}

export function useGameList(leagueId: LeagueId): GameList {
  const { queries } = useAppRuntime();
  const grouping = useDayGrouping();
  const isOffline = useIsOffline();

  const latestQuery = useQuery(queries.gameDay(leagueId, null));
  const latestDay = latestQuery.data && getLatestListDay(latestQuery.data, grouping);
  const [day, selectDay] = useDaySelection(latestDay, latestQuery.dataUpdatedAt);

  const leagueDays = day === undefined ? [] : getLeagueDays(leagueId, day, grouping);
  const dayQueries = useQueries({
    // The latest day's response already has that day's games, so it is not requested twice.
    queries: leagueDays.map((leagueDay) =>
      queries.gameDay(leagueId, leagueDay === latestQuery.data?.day ? null : leagueDay),
    ),
  });

  function getContent(): DayContent {
    if (day === undefined) return { status: latestQuery.isError ? 'failed' : 'loading' };

    const responses = dayQueries.flatMap((query) => query.data ?? []);
    const games = selectGames(responses, day, grouping);
    const hasError = dayQueries.some((query) => query.isError);
    // A calendar day spans two league days. Games cached for one are shown without the other.
    if (responses.length < dayQueries.length && games.length === 0) {
      return { status: hasError ? 'failed' : 'loading' };
    }
    return {
      status: 'loaded',
      games,
      responses,
      updatedAtMs: getOldestUpdateMs(dayQueries),
      isOffline: isOffline || hasError,
    };
  }

  return { day, latestDay, selectDay, content: getContent() };
}

function getOldestUpdateMs(dayQueries: UseQueryResult<GameDayResponse>[]): number {
  return Math.min(...dayQueries.filter((query) => query.data).map((query) => query.dataUpdatedAt));
}
