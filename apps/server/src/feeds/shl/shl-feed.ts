import type { Video } from '@freshice/api-contract';
import { Logger } from '@nestjs/common';
import type { z } from 'zod';
import { computeStandings } from '../compute-standings.ts';
import type { FeedClient } from '../http/feed-client.ts';
import { FeedError } from '../http/feed-error.ts';
import type {
  DayRange,
  FeedGame,
  FeedGameDetails,
  FeedSchedule,
  FeedStanding,
  LeagueFeed,
} from '../league-feed.ts';
import { mapShlEvents } from './map-shl-events.ts';
import { mapShlPlayers } from './map-shl-players.ts';
import { mapShlSchedule, type ShlScheduleRow } from './map-shl-schedule.ts';
import { mapShlTeamStats } from './map-shl-team-stats.ts';
import { ShlGameStatus } from './shl-game-status.ts';
import { boxscoreSchema, playByPlaySchema, teamStatsSchema } from './shl-gameday-schemas.ts';
import { findShlRecap, videoListSchema } from './shl-recaps.ts';
import { scheduleSchema, type ShlGame } from './shl-schedule-schemas.ts';
import { ShlSeasonDiscovery, type ScheduleRequest } from './shl-season-discovery.ts';

/** The league's own site sends this header, and one client reports that it is mandatory. */
export const SHL_REQUEST_HEADERS = { 'x-s8y-instance-id': 'shl1_shl' };

export class ShlFeed implements LeagueFeed {
  readonly leagueId = 'shl';
  private readonly logger = new Logger(ShlFeed.name);
  private readonly discovery: ShlSeasonDiscovery;
  private readonly gameStatus: ShlGameStatus;

  constructor(private readonly client: FeedClient) {
    this.discovery = new ShlSeasonDiscovery(client);
    this.gameStatus = new ShlGameStatus(client);
  }

  async fetchSchedule(
    season: number,
    _range: DayRange,
    signal: AbortSignal,
  ): Promise<FeedSchedule> {
    const rows: ShlScheduleRow[] = [];
    for (const request of await this.discovery.listScheduleRequests(season, signal)) {
      for (const row of await this.fetchPhaseGames(request, signal)) {
        const status = await this.gameStatus.resolveStatus(row, signal);
        rows.push({ ...row, phase: request.phase, status });
      }
    }
    return mapShlSchedule(rows, season);
  }

  async fetchGameDetails(game: FeedGame, signal: AbortSignal): Promise<FeedGameDetails | null> {
    const fetchPart = <Body>(endpoint: string, schema: z.ZodType<Body>): Promise<Body | null> =>
      this.client.fetchOptional(`/gameday/${endpoint}/${game.id}`, schema, signal);
    const eventRows = (await fetchPart('play-by-play', playByPlaySchema)) ?? [];
    const boxscore = await fetchPart('boxscore', boxscoreSchema);
    const stats = await fetchPart('team-stats', teamStatsSchema);

    const events = mapShlEvents(game, eventRows);
    const playerLines = mapShlPlayers(game, boxscore, eventRows);
    const teamStats = mapShlTeamStats(game, stats);
    const hasDetails = [events, playerLines, teamStats].some((part) => part.length > 0);
    const isPartial = eventRows.length === 0 || !boxscore?.stats.homeTeamValue.length;
    return hasDetails ? { events, videos: [], playerLines, teamStats, isPartial } : null;
  }

  /** Rejects only when the request of every game fails. */
  async fetchRecaps(games: FeedGame[], signal: AbortSignal): Promise<Video[]> {
    const recaps: Video[] = [];
    let failureCount = 0;
    for (const game of games) {
      try {
        const path = `/media/videos-for-game?gameUuid=${game.id}`;
        const videoList = await this.client.fetchOptional(path, videoListSchema, signal);
        const recap = findShlRecap(game.id, videoList?.items ?? []);
        if (recap) recaps.push(recap);
      } catch (error) {
        failureCount += 1;
        if (!(error instanceof FeedError) || failureCount === games.length) throw error;
        this.logger.warn(`No recap for game ${game.id}: ${error.message}`);
      }
    }
    return recaps;
  }

  getStandings(asOfDate: string, seasonGames: FeedGame[]): Promise<FeedStanding[]> {
    return Promise.resolve(computeStandings(this.leagueId, asOfDate, seasonGames));
  }

  /** A later phase can be listed before its schedule exists or its pairings are decided. */
  private async fetchPhaseGames(
    { phase, path }: ScheduleRequest,
    signal: AbortSignal,
  ): Promise<ShlGame[]> {
    try {
      return (await this.client.fetchRequired(path, scheduleSchema, signal)).gameInfo;
    } catch (error) {
      if (!(error instanceof FeedError) || phase === 'regular') throw error;
      this.logger.warn(`Continuing without the ${phase} schedule: ${error.message}`);
      return [];
    }
  }
}
