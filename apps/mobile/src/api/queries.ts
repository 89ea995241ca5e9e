import type {
  CoveredGameResponse,
  GameDayResponse,
  LeagueId,
  StandingsResponse,
} from '@freshice/api-contract';
import type { QueryKey } from '@tanstack/react-query';
import type { ApiClient, GameRef } from './apiClient';
import { trackConnection } from './connection';
import { type GameResult, gameResultSchema } from './gameResult';
import { queryKeys } from './queryKeys';
import type { ResponseCache } from './responseCache';

interface ApiQuery<Body> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Body>;
}

export interface Queries {
  /** With `day` null, the latest day that has a final game. */
  gameDay(leagueId: LeagueId, day: string | null): ApiQuery<GameDayResponse>;
  coveredGame(game: GameRef): ApiQuery<CoveredGameResponse>;
  /** Only `features/reveal` may run this query. */
  gameResult(game: GameRef): ApiQuery<GameResult>;
  standings(leagueId: LeagueId, asOfDate: string): ApiQuery<StandingsResponse>;
}

export function createQueries(apiClient: ApiClient, cache: ResponseCache): Queries {
  return {
    gameDay: (leagueId, day) => ({
      queryKey: queryKeys.gameDay(leagueId, day),
      queryFn: async ({ signal }) => {
        const response = await trackConnection(apiClient.getGameDay(leagueId, day, signal), signal);
        // Keeps this day available offline after a newer day has become the latest.
        if (day === null) cache.store(queryKeys.gameDay(leagueId, response.day), response);
        return response;
      },
    }),
    coveredGame: (game) => ({
      queryKey: queryKeys.coveredGame(game),
      queryFn: ({ signal }) => trackConnection(apiClient.getCoveredGame(game, signal), signal),
    }),
    gameResult: (game) => ({
      queryKey: queryKeys.gameResult(game),
      queryFn: async ({ signal }) =>
        gameResultSchema.parse(
          await trackConnection(apiClient.getGameDetails(game, signal), signal),
        ),
    }),
    standings: (leagueId, asOfDate) => ({
      queryKey: queryKeys.standings(leagueId, asOfDate),
      queryFn: ({ signal }) =>
        trackConnection(apiClient.getStandings(leagueId, asOfDate, signal), signal),
    }),
  };
}
