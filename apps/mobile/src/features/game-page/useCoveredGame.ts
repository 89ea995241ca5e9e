import type { CoveredGameResponse, GameDayResponse } from '@freshice/api-contract';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import type { GameRef } from '../../api/apiClient';
import { queryKeys } from '../../api/queryKeys';
import { useAppRuntime } from '../../bootstrap/appRuntime';

export interface CachedGame extends CoveredGameResponse {
  updatedAtMs: number;
}

function findListedCopies(queryClient: QueryClient, { leagueId, id }: GameRef): CachedGame[] {
  return queryClient
    .getQueriesData<GameDayResponse>({ queryKey: queryKeys.allGameDays(leagueId) })
    .flatMap(([queryKey, response]) => {
      const game = response?.games.find((listedGame) => listedGame.id === id);
      if (!response || !game) return [];
      return {
        game,
        teams: response.teams,
        updatedAtMs: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
      };
    });
}

/** Returns the newest copy of a game, from its own request or from a day list, so a listed game opens at once. */
export function useCoveredGame(gameRef: GameRef): {
  cachedGame: CachedGame | undefined;
  error: Error | null;
} {
  const { cache, queries } = useAppRuntime();
  const { data, dataUpdatedAt, error } = useQuery(queries.coveredGame(gameRef));

  const copies = findListedCopies(cache.queryClient, gameRef);
  if (data) copies.unshift({ ...data, updatedAtMs: dataUpdatedAt });
  copies.sort((first, second) => second.updatedAtMs - first.updatedAtMs);
  return { cachedGame: copies[0], error };
}
