import {
  coveredGameResponseSchema,
  gameDayResponseSchema,
  gameDetailsResponseSchema,
  standingsResponseSchema,
} from '@freshice/api-contract';
import { type AxiosRequestConfig, create as createAxios } from 'axios';
import type { ZodType } from 'zod';
import { type ApiClient, NotFoundError } from './apiClient';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpApiClient(baseUrl: string): ApiClient {
  const httpClient = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: (status) => status === 200 || status === 404,
  });

  async function getJson<Body>(
    path: string,
    schema: ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const response = await httpClient.get<unknown>(path, config);
    if (response.status === 404) throw new NotFoundError(`GET ${path} returned 404`);
    return schema.parse(response.data);
  }

  return {
    getGameDay: (league, day, signal) =>
      getJson('/games', gameDayResponseSchema, { params: { league, day }, signal }),
    getCoveredGame: ({ leagueId, id }, signal) =>
      getJson(`/games/${leagueId}/${id}/covered`, coveredGameResponseSchema, { signal }),
    getGameDetails: ({ leagueId, id }, signal) =>
      getJson(`/games/${leagueId}/${id}`, gameDetailsResponseSchema, { signal }),
    getStandings: (league, asOf, signal) =>
      getJson('/standings', standingsResponseSchema, { params: { league, asOf }, signal }),
  };
}
