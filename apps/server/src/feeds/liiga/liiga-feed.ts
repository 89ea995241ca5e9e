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
import { gameDetailSchema, gameStatsSchema, type LiigaGameDetail } from './liiga-detail-schemas.ts';
import { LiigaGameLists } from './liiga-game-lists.ts';
import { getGamePath } from './liiga-ids.ts';
import { channelFeedSchema, LIIGA_CHANNEL_ID, matchRecaps } from './liiga-recaps.ts';
import type { LiigaGame } from './liiga-schedule-schemas.ts';
import { mapLiigaEvents } from './map-liiga-events.ts';
import { mapLiigaPlayers } from './map-liiga-players.ts';
import { mapLiigaSchedule } from './map-liiga-schedule.ts';
import { mapLiigaTeamStats } from './map-liiga-team-stats.ts';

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
    const detail = await this.fetchDetail(game, signal);
    if (!detail) return null;
    const statsPath = `/games/stats/${getGamePath(game)}`;
    const stats = await this.client.fetchOptional(statsPath, gameStatsSchema, signal);
    const events = mapLiigaEvents(game, detail);
    return {
      events,
      videos: [],
      playerLines: mapLiigaPlayers(game, detail, stats, events),
      teamStats: mapLiigaTeamStats(game, detail, stats),
    };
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

  /** Only a 404 uses the season list: after a fault, its goals would replace a complete timeline. */
  private async fetchDetail(game: FeedGame, signal: AbortSignal): Promise<LiigaGameDetail | null> {
    const path = `/games/${getGamePath(game)}`;
    const response = await this.client.fetchResponse(path, gameDetailSchema, signal);
    if (response.status === 'ok') return response.body;
    if (response.status === 'empty') return null;
    const row = await this.gameLists.findGame(game, signal);
    return row ? convertListRowToDetail(row) : null;
  }
}

function convertListRowToDetail({ ended, homeTeam, awayTeam }: LiigaGame): LiigaGameDetail | null {
  if (!ended || !homeTeam.goalEvents || !awayTeam.goalEvents) return null;
  return {
    home: { ...homeTeam, goalEvents: homeTeam.goalEvents, penaltyEvents: [], roster: [] },
    away: { ...awayTeam, goalEvents: awayTeam.goalEvents, penaltyEvents: [], roster: [] },
    awards: [],
  };
}
