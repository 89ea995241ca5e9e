import type { Video } from '@freshice/api-contract';
import { computeStandings } from '../compute-standings.ts';
import type { FeedClient } from '../http/feed-client.ts';
import type {
  DayRange,
  FeedGame,
  FeedGameDetails,
  FeedSchedule,
  FeedStanding,
  LeagueFeed,
} from '../league-feed.ts';
import { gameDetailSchema, gameStatsSchema, type LiigaGameStats } from './liiga-detail-schemas.ts';
import { LiigaGameLists } from './liiga-game-lists.ts';
import { getGamePath } from './liiga-ids.ts';
import { channelFeedSchema, LIIGA_CHANNEL_ID, matchRecaps } from './liiga-recaps.ts';
import { convertListRowToDetail, mapLiigaDetails } from './map-liiga-details.ts';
import { mapLiigaSchedule } from './map-liiga-schedule.ts';

export class LiigaFeed implements LeagueFeed {
  readonly leagueId = 'liiga';
  private readonly gameLists: LiigaGameLists;

  constructor(
    private readonly client: FeedClient,
    private readonly youtubeClient: FeedClient,
  ) {
    this.gameLists = new LiigaGameLists(client);
  }

  async fetchSchedule(season: number, range: DayRange, signal: AbortSignal): Promise<FeedSchedule> {
    const rows = await this.gameLists.fetchGames(season, range, signal);
    return mapLiigaSchedule(rows, season, new Date());
  }

  async fetchGameDetails(game: FeedGame, signal: AbortSignal): Promise<FeedGameDetails | null> {
    const path = `/games/${getGamePath(game)}`;
    const response = await this.client.fetchResponse(path, gameDetailSchema, signal);
    if (response.status === 'ok' && response.body.ended) {
      return mapLiigaDetails(game, response.body, await this.fetchStats(game, signal));
    }
    if (response.status === 'empty') return null;

    // The detail is missing, or was cached before the game ended. The season list has the goals.
    const row = await this.gameLists.findGame(game, signal);
    const detail = row && convertListRowToDetail(row);
    if (!detail) return null;
    const isOutdated = response.status === 'ok';
    const stats = isOutdated ? null : await this.fetchStats(game, signal);
    return { ...mapLiigaDetails(game, detail, stats), isPartial: true };
  }

  async fetchRecaps(games: FeedGame[], signal: AbortSignal): Promise<Video[]> {
    if (games.length === 0) return [];
    const query = `?channel_id=${LIIGA_CHANNEL_ID}`;
    const { feed } = await this.youtubeClient.fetchRequired(query, channelFeedSchema, signal);
    return matchRecaps(games, feed.entry);
  }

  getStandings(asOfDate: string, seasonGames: FeedGame[]): Promise<FeedStanding[]> {
    return Promise.resolve(computeStandings(this.leagueId, asOfDate, seasonGames));
  }

  private fetchStats(game: FeedGame, signal: AbortSignal): Promise<LiigaGameStats | null> {
    return this.client.fetchOptional(`/games/stats/${getGamePath(game)}`, gameStatsSchema, signal);
  }
}
