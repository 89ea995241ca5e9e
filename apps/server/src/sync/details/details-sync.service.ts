import { gameEventSchema, playerLineSchema, teamGameStatsSchema } from '@freshice/api-contract';
import { Injectable, Logger } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../../clock.ts';
import type { GameEntity } from '../../database/entities/game.entity.ts';
import { describeError } from '../../describe-error.ts';
import { mapStoredGame } from '../map-stored-game.ts';
import type { SyncRun } from '../sync-run.ts';
import { DetailsRepository, type GameScope } from './details.repository.ts';
import { planAfterFailure, planAfterLoad } from './plan-details-sync.ts';

/** This many new failures in a row indicate a feed outage, which must not use up every game's retries. */
const MAX_CONSECUTIVE_ERROR_COUNT = 5;

/** Rows that break the HTTP contract would make the game's whole response invalid. */
const servableDetailsSchema = z.object({
  events: z.array(gameEventSchema),
  playerLines: z.array(playerLineSchema.omit({ seasonGoals: true, seasonAssists: true })),
  teamStats: z.array(teamGameStatsSchema),
});

@Injectable()
export class DetailsSyncService {
  private readonly logger = new Logger(DetailsSyncService.name);

  constructor(
    private readonly repository: DetailsRepository,
    private readonly clock: Clock,
  ) {}

  /** Loads the games in `scope` whose details are due, newest first. */
  async syncDueGames(run: SyncRun, scope: GameScope = {}): Promise<void> {
    const filter = { ...scope, leagueId: run.feed.leagueId, dueBy: new Date(this.clock.now()) };
    const totalCount = await this.repository.countDueGames(filter);
    let errorCount = 0;
    for (let completedCount = 1; completedCount <= totalCount; completedCount++) {
      if (!(await run.shouldContinue())) return;
      // Selected one at a time, because another process can load games while `run` yields its lock.
      const game = await this.repository.findNewestDueGame(filter);
      if (!game) return;

      if (await this.trySyncGame(run, game)) errorCount = 0;
      else if (game.detailsFailureCount === 0) errorCount++;
      if (errorCount === MAX_CONSECUTIVE_ERROR_COUNT) {
        throw new Error(`The details of ${errorCount} consecutive games failed to load`);
      }
      run.onProgress?.({ step: 'details', completedCount, totalCount });
    }
  }

  /** Also retries the season's earlier failures. Returns the ids of final games left without details. */
  async importSeason(run: SyncRun, season: number): Promise<string[]> {
    const { leagueId } = run.feed;
    await this.repository.rescheduleFailedGames(leagueId, season, new Date(this.clock.now()));
    await this.syncDueGames(run, { season });
    // An import exits instead of retrying later, so its failures must not keep season totals null.
    await this.repository.markFailedGamesUnavailable(leagueId, season);
    return this.repository.findGameIdsWithoutDetails(leagueId, season);
  }

  /** Returns false after an error. */
  private async trySyncGame(run: SyncRun, game: GameEntity): Promise<boolean> {
    try {
      await this.syncGame(run, game);
      return true;
    } catch (error) {
      run.signal.throwIfAborted();
      this.logger.warn(
        `Skipped details of ${game.leagueId} game ${game.id}: ${describeError(error)}`,
      );
      await this.repository.saveSyncState(game, planAfterFailure(game, 'error', this.clock.now()));
      return false;
    }
  }

  private async syncGame({ feed, signal }: SyncRun, game: GameEntity): Promise<void> {
    const details = await feed.fetchGameDetails(mapStoredGame(game), signal);
    const nowMs = this.clock.now();
    const wouldLoseData = details?.isPartial && game.detailsStatus === 'loaded';
    if (details && !wouldLoseData) {
      servableDetailsSchema.parse(details);
      await this.repository.saveDetails(game, details, planAfterLoad(game, details, nowMs));
    } else {
      await this.repository.saveSyncState(game, planAfterFailure(game, 'empty', nowMs));
    }
  }
}
