import type { LeagueId } from '@freshice/api-contract';
import { Inject, Injectable } from '@nestjs/common';
import { Clock } from '../../clock.ts';
import { SERVER_CONFIG, type ServerConfig } from '../../config/server-config.ts';
import type { GameEntity } from '../../database/entities/game.entity.ts';
import { mapStoredGame } from '../map-stored-game.ts';
import { splitIntoBatches } from '../split-into-batches.ts';
import type { SyncRun } from '../sync-run.ts';
import { getRecentPeriodStart } from '../sync-timing.ts';
import { RecapsRepository } from './recaps.repository.ts';

/** The SHL needs one request per game, so the batch size bounds how far a sync overruns its limit. */
const GAMES_PER_LOOKUP = 20;
/** Excludes request spacing. Without it, one timeout per game would delay the next poll by minutes. */
const LOOKUP_TIMEOUT_MS = 20_000;

@Injectable()
export class RecapSyncService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly repository: RecapsRepository,
    private readonly clock: Clock,
  ) {}

  async isRecapDue(leagueId: LeagueId): Promise<boolean> {
    return (await this.findRecentGames(leagueId)).length > 0;
  }

  async syncRecentRecaps(run: SyncRun): Promise<void> {
    await this.lookUpRecaps(run, await this.findRecentGames(run.feed.leagueId));
  }

  /** Looks up each older game once. */
  async backfillRecaps(run: SyncRun): Promise<void> {
    if (!run.feed.fetchRecaps) return;
    const startedBefore = getRecentPeriodStart(this.clock.now());
    const games = await this.repository.findGamesPendingLookup(run.feed.leagueId, startedBefore);
    let completedCount = 0;
    for (const batch of splitIntoBatches(games, GAMES_PER_LOOKUP)) {
      if (!(await run.shouldContinue())) return;
      await this.lookUpRecaps(run, batch);
      completedCount += batch.length;
      run.onProgress?.({ step: 'recaps', completedCount, totalCount: games.length });
    }
  }

  /** Also repeats the earlier lookups of the season that found nothing. */
  async importSeason(run: SyncRun, season: number): Promise<void> {
    await this.repository.resetLookups(run.feed.leagueId, season);
    await this.syncRecentRecaps(run);
    await this.backfillRecaps(run);
  }

  private findRecentGames(leagueId: LeagueId): Promise<GameEntity[]> {
    const earliestStart = getRecentPeriodStart(this.clock.now());
    return this.repository.findRecentGamesWithoutRecap(leagueId, earliestStart);
  }

  private async lookUpRecaps({ feed, signal }: SyncRun, games: GameEntity[]): Promise<void> {
    if (!feed.fetchRecaps || games.length === 0) return;
    const gameIds = games.map((game) => game.id);
    const timeoutMs = LOOKUP_TIMEOUT_MS + games.length * this.config.feeds.requestIntervalMs;
    // Node 20 garbage-collects an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
    const timeout = new AbortController();
    const timer = setTimeout(
      () => timeout.abort(new Error(`timeout after ${timeoutMs} ms`)),
      timeoutMs,
    );
    try {
      const lookupSignal = AbortSignal.any([signal, timeout.signal]);
      const recaps = await feed.fetchRecaps(games.map(mapStoredGame), lookupSignal);
      await this.repository.saveLookup(feed.leagueId, gameIds, recaps);
    } finally {
      clearTimeout(timer);
    }
  }
}
