import { LRUCache } from 'lru-cache';
import type { FeedClient } from '../http/feed-client.ts';
import type { SeasonPhase } from '../league-feed.ts';
import { filterSchema } from './shl-schedule-schemas.ts';

const FILTER_PATH = '/sports-v2/season-series-game-types-filter';
const DISCOVERY_TTL_MS = 24 * 60 * 60_000;

/** `knownUuid` is equal in every recorded season. It applies when the filter omits a game type. */
const GAME_TYPES: { code: string; knownUuid: string; phase: SeasonPhase }[] = [
  { code: 'regular', knownUuid: 'qQ9-af37Ti40B', phase: 'regular' },
  { code: 'playoff', knownUuid: 'qQ9-7debq38kX', phase: 'playoffs' },
  { code: 'qualdown', knownUuid: 'qRf-347BaDIOc', phase: 'relegation' },
];

export interface ScheduleRequest {
  phase: SeasonPhase;
  path: string;
}

/** Resolves the opaque season, series and game type ids that a schedule request needs. */
export class ShlSeasonDiscovery {
  private readonly requestsBySeason = new LRUCache<number, ScheduleRequest[]>({
    max: 16,
    ttl: DISCOVERY_TTL_MS,
  });

  constructor(private readonly client: FeedClient) {}

  /** Returns one request per published phase, and none for a season that the feed lacks. */
  async listScheduleRequests(season: number, signal: AbortSignal): Promise<ScheduleRequest[]> {
    const cachedRequests = this.requestsBySeason.get(season);
    if (cachedRequests) return cachedRequests;
    const requests = await this.discoverRequests(season, signal);
    if (requests.length > 0) this.requestsBySeason.set(season, requests);
    return requests;
  }

  private async discoverRequests(season: number, signal: AbortSignal): Promise<ScheduleRequest[]> {
    const filter = await this.client.fetchRequired(FILTER_PATH, filterSchema, signal);
    const defaults = filter.defaultSsgtFilter;
    const seriesUuid = filter.series.find(({ code }) => code === 'SHL')?.uuid ?? defaults.series;
    const seasonUuid = filter.season.find(({ code }) => code === String(season))?.uuid;
    if (seasonUuid === undefined) return [];

    const seasonPath = `${FILTER_PATH}?season=${encodeURIComponent(seasonUuid)}`;
    const seasonFilter = await this.client.fetchRequired(seasonPath, filterSchema, signal);
    return GAME_TYPES.flatMap(({ code, knownUuid, phase }) => {
      const listedUuid = seasonFilter.gameType.find((gameType) => gameType.code === code)?.uuid;
      const isImplied = phase === 'regular' || knownUuid === defaults.gameType;
      if (listedUuid === undefined && !isImplied) return [];
      const query = new URLSearchParams({
        seasonUuid,
        seriesUuid,
        gameTypeUuid: listedUuid ?? knownUuid,
        gamePlace: 'all',
        played: 'all',
      });
      return { phase, path: `/sports-v2/game-schedule?${query.toString()}` };
    });
  }
}
