import type { LeagueId } from '@freshice/api-contract';
import { Injectable, Logger } from '@nestjs/common';
import { milliseconds } from 'date-fns/milliseconds';
import { Clock } from '../../clock.ts';
import type { GameEntity } from '../../database/entities/game.entity.ts';
import { describeError } from '../../describe-error.ts';
import { getSeasonRange } from '../../feeds/league-calendar.ts';
import type { DayRange, FeedGame } from '../../feeds/league-feed.ts';
import { removeDuplicates } from '../../feeds/remove-duplicates.ts';
import type { SyncRun } from '../sync-run.ts';
import { SyncStateRepository } from '../sync-state.repository.ts';
import { getRecentPeriodStart } from '../sync-timing.ts';
import { ScheduleRepository } from './schedule.repository.ts';
import { selectChangedGames } from './select-changed-games.ts';
import { selectValidGames } from './select-valid-games.ts';

/**
 * A dropped game stays listed until this long after its start. Removing game 5 of a series as soon
 * as the feed does would disclose the result of game 4.
 */
const DROPPED_GAME_RETENTION_MS = milliseconds({ hours: 6 });

const SEASON_MAX_AGE_MS = milliseconds({ days: 1 });
/** A game that left the polled days may have a new date, which only the whole schedule shows. */
const SEASON_MAX_AGE_AFTER_DROP_MS = milliseconds({ hours: 1 });

interface ScheduleSummary {
  gameCount: number;
  /** Whether a stored upcoming game within the requested days is no longer listed. */
  hasDroppedGames: boolean;
}

@Injectable()
export class ScheduleSyncService {
  private readonly logger = new Logger(ScheduleSyncService.name);

  constructor(
    private readonly repository: ScheduleRepository,
    private readonly syncState: SyncStateRepository,
    private readonly clock: Clock,
  ) {}

  /** Whether a recent game that starts by `latestStart` is unfinished or awaits its first details. */
  hasPendingGame(leagueId: LeagueId, latestStart: Date): Promise<boolean> {
    const earliestStart = getRecentPeriodStart(this.clock.now());
    return this.repository.hasPendingGame(leagueId, earliestStart, latestStart);
  }

  async syncSeasonIfStale(
    run: SyncRun,
    season: number,
    recentDays: ScheduleSummary,
  ): Promise<void> {
    const lastSyncedAt = await this.syncState.findSeasonSyncTime(run.feed.leagueId, season);
    const maxAgeMs = recentDays.hasDroppedGames ? SEASON_MAX_AGE_AFTER_DROP_MS : SEASON_MAX_AGE_MS;
    if (lastSyncedAt && this.clock.now() - lastSyncedAt.getTime() < maxAgeMs) return;
    await this.syncSeason(run, season);
  }

  async syncSeason(run: SyncRun, season: number): Promise<ScheduleSummary> {
    const summary = await this.syncDays(run, season, getSeasonRange(season));
    if (summary.gameCount > 0) {
      await this.syncState.saveSeasonSyncTime(
        run.feed.leagueId,
        season,
        new Date(this.clock.now()),
      );
    }
    return summary;
  }

  async syncDays(run: SyncRun, season: number, range: DayRange): Promise<ScheduleSummary> {
    const { leagueId } = run.feed;
    const schedule = await run.feed.fetchSchedule(season, range, run.signal);
    const games = selectValidGames(schedule, (game, error) =>
      this.logger.warn(`Skipped ${leagueId} game ${game.id}: ${describeError(error)}`),
    );
    const gameIds = new Set(games.map((game) => game.id));
    const storedGames = await this.repository.findGames(leagueId, [...gameIds]);
    const now = new Date(this.clock.now());
    await this.repository.saveSchedule(leagueId, {
      teams: removeDuplicates(schedule.teams, (team) => team.id),
      games: selectChangedGames(games, storedGames, now),
      videos: schedule.videos.filter(({ gameId }) => gameIds.has(gameId)),
      broadcasts: schedule.broadcasts.filter(({ gameId }) => gameIds.has(gameId)),
      lastSyncedAt: now,
    });

    const droppedGames = await this.findDroppedGames(leagueId, range, games);
    for (const game of droppedGames) await this.expireDroppedGame(game);
    return { gameCount: games.length, hasDroppedGames: droppedGames.length > 0 };
  }

  private async findDroppedGames(
    leagueId: LeagueId,
    range: DayRange,
    listedGames: FeedGame[],
  ): Promise<GameEntity[]> {
    const listedIds = new Set(listedGames.map((game) => game.id));
    // Some feeds have one request per phase. A phase without games may be a failed or empty response.
    const listedPhases = new Set(listedGames.map((game) => game.phase));
    const scheduledGames = await this.repository.findScheduledGames(leagueId, range);
    return scheduledGames.filter((game) => !listedIds.has(game.id) && listedPhases.has(game.phase));
  }

  private async expireDroppedGame(game: GameEntity): Promise<void> {
    if (this.clock.now() < game.startUtc.getTime() + DROPPED_GAME_RETENTION_MS) return;
    const isSeriesGame = game.phase !== 'regular' && game.phase !== 'preseason';
    if (isSeriesGame) await this.repository.deleteGame(game);
    else await this.repository.postponeGame(game);
  }
}
