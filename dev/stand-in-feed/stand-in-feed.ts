import { type LeagueId, listCoveredVideoKinds, shiftDay, type Video } from '@freshice/api-contract';
import {
  type Clock,
  computeStandings,
  type FeedGame,
  type FeedGameDetails,
  type FeedSchedule,
  type FeedStanding,
  getLeagueDay,
  type LeagueFeed,
  listLeagueTeams,
} from '@freshice/server';
import { generateBroadcasts } from './generate-broadcasts.ts';
import { generateDetails } from './generate-details.ts';
import { generateFinalGames } from './generate-games.ts';
import { buildStandInVideo } from './videos.ts';

const PAST_DAY_COUNT = 21;
const FUTURE_DAY_COUNT = 14;
const HOUR_MS = 3_600_000;

const NO_RESULT = { homeScore: null, awayScore: null, endType: null };

// Positions within a day, which are the last two digits of a game id.
const LIVE_GAME_SUFFIX = '01';
const POSTPONED_GAME_SUFFIX = '03';
const UNPUBLISHED_VIDEOS_GAME_SUFFIX = '04';

/**
 * A season around today's date. Earlier days are final, and one of yesterday's games has no videos
 * yet. At any hour, today has one live game and one postponed game.
 */
export class StandInFeed implements LeagueFeed {
  constructor(
    readonly leagueId: LeagueId,
    private readonly clock: Clock,
  ) {}

  fetchSchedule(season: number): Promise<FeedSchedule> {
    const days = Array.from({ length: PAST_DAY_COUNT + 1 + FUTURE_DAY_COUNT }, (_, index) =>
      shiftDay(this.getToday(), index - PAST_DAY_COUNT),
    );
    const games = days
      .flatMap((day) => generateFinalGames(this.leagueId, day))
      .filter((game) => game.season === season)
      .map((game) => this.applyCurrentStatus(game));

    return Promise.resolve({
      teams: listLeagueTeams(this.leagueId),
      games,
      videos: games.flatMap((game) => this.listVideos(game)),
      broadcasts: games.flatMap(generateBroadcasts),
    });
  }

  fetchGameDetails(game: FeedGame): Promise<FeedGameDetails> {
    const details = generateDetails(game);
    return Promise.resolve(this.hasPublishedVideos(game) ? details : { ...details, videos: [] });
  }

  getStandings(asOfDate: string, seasonGames: FeedGame[]): Promise<FeedStanding[]> {
    return Promise.resolve(computeStandings(this.leagueId, asOfDate, seasonGames));
  }

  private getToday(): string {
    return getLeagueDay(this.leagueId, new Date(this.clock.now()));
  }

  private applyCurrentStatus(game: FeedGame): FeedGame {
    const today = this.getToday();
    if (game.gameDay < today) return game;
    if (game.gameDay === today && game.id.endsWith(LIVE_GAME_SUFFIX)) {
      const hourStartMs = Math.floor(this.clock.now() / HOUR_MS) * HOUR_MS;
      return {
        ...game,
        ...NO_RESULT,
        status: 'live',
        startUtc: new Date(hourStartMs).toISOString(),
      };
    }
    const isPostponed = game.gameDay === today && game.id.endsWith(POSTPONED_GAME_SUFFIX);
    return { ...game, ...NO_RESULT, status: isPostponed ? 'postponed' : 'scheduled' };
  }

  private hasPublishedVideos(game: FeedGame): boolean {
    const isYesterday = game.gameDay === shiftDay(this.getToday(), -1);
    return (
      game.status === 'final' && !(isYesterday && game.id.endsWith(UNPUBLISHED_VIDEOS_GAME_SUFFIX))
    );
  }

  private listVideos(game: FeedGame): Video[] {
    if (!this.hasPublishedVideos(game)) return [];
    return listCoveredVideoKinds(this.leagueId).map((kind) => buildStandInVideo(game.id, kind));
  }
}
