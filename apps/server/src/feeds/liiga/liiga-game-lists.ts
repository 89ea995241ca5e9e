import { shiftDay } from '@freshice/api-contract';
import { Logger } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { FeedClient } from '../http/feed-client.ts';
import { FeedError } from '../http/feed-error.ts';
import type { DayRange, FeedGame } from '../league-feed.ts';
import { buildGameId, getFeedSeason } from './liiga-ids.ts';
import { gameDaySchema, gameListSchema, type LiigaGame } from './liiga-schedule-schemas.ts';

/** The `playoffs` list includes the playout and relegation games. */
type Tournament = 'runkosarja' | 'playoffs';

const SEASON_LIST_TTL_MS = 5 * 60_000;
const MAX_DAY_LIST_COUNT = 14;

/** Loads the feed's season lists, which have every game with its goals. */
export class LiigaGameLists {
  private readonly logger = new Logger(LiigaGameLists.name);
  private readonly rowsByPath = new LRUCache<string, LiigaGame[]>({
    max: 4,
    ttl: SEASON_LIST_TTL_MS,
  });

  constructor(private readonly client: FeedClient) {}

  /** Never reads the cache. */
  async fetchGames(season: number, range: DayRange, signal: AbortSignal): Promise<LiigaGame[]> {
    try {
      const regularRows = await this.fetchSeasonList(buildListPath(season, 'runkosarja'), signal);
      return [...regularRows, ...(await this.fetchPlayoffs(season, signal))];
    } catch (error) {
      // The 3 MB season list can answer 502 while the day lists work.
      const isShortRange = range.lastDay < shiftDay(range.firstDay, MAX_DAY_LIST_COUNT);
      if (!(error instanceof FeedError && error.status === 502 && isShortRange)) throw error;
      this.logger.warn(`Using the day lists: ${error.message}`);
      return this.fetchDayLists(range, signal);
    }
  }

  /** Reads the list of the latest refresh while it is recent. */
  async findGame(game: FeedGame, signal: AbortSignal): Promise<LiigaGame | undefined> {
    const path = buildListPath(game.season, game.phase === 'regular' ? 'runkosarja' : 'playoffs');
    const rows = this.rowsByPath.get(path) ?? (await this.fetchSeasonList(path, signal));
    return rows.find((row) => buildGameId(row) === game.id);
  }

  private async fetchSeasonList(path: string, signal: AbortSignal): Promise<LiigaGame[]> {
    const rows = await this.client.fetchRequired(path, gameListSchema, signal);
    this.rowsByPath.set(path, rows);
    return rows;
  }

  /** Until the playoffs are published, their list answers 404, 502 or 503. */
  private async fetchPlayoffs(season: number, signal: AbortSignal): Promise<LiigaGame[]> {
    try {
      return await this.fetchSeasonList(buildListPath(season, 'playoffs'), signal);
    } catch (error) {
      if (!(error instanceof FeedError)) throw error;
      this.logger.warn(`Continuing without playoff games: ${error.message}`);
      return [];
    }
  }

  private async fetchDayLists(range: DayRange, signal: AbortSignal): Promise<LiigaGame[]> {
    const rows: LiigaGame[] = [];
    for (let day = range.firstDay; day <= range.lastDay; day = shiftDay(day, 1)) {
      const path = `/games?tournament=all&date=${day}`;
      const { games } = await this.client.fetchRequired(path, gameDaySchema, signal);
      rows.push(...games);
    }
    return rows;
  }
}

function buildListPath(season: number, tournament: Tournament): string {
  return `/games?tournament=${tournament}&season=${getFeedSeason(season)}`;
}
