import type { GameStatus } from '@freshice/api-contract';
import { Logger } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { FeedClient } from '../http/feed-client.ts';
import { FeedError } from '../http/feed-error.ts';
import { playRowsSchema } from './shl-gameday-schemas.ts';
import type { ShlGame } from './shl-schedule-schemas.ts';

/** The feed has no state for a postponed game. */
const POSTPONED_AFTER_MS = 12 * 60 * 60_000;

/** The schedule can stay `pre-game` during play, so the play-by-play shows whether a game began. */
export class ShlGameStatus {
  private readonly logger = new Logger(ShlGameStatus.name);
  private readonly startedGameIds = new LRUCache<string, true>({
    max: 64,
    ttl: POSTPONED_AFTER_MS,
  });

  constructor(private readonly client: FeedClient) {}

  async resolveStatus(row: ShlGame, signal: AbortSignal): Promise<GameStatus> {
    if (row.state === 'post-game') return 'final';
    const elapsedMs = Date.now() - Date.parse(row.rawStartDateTime);
    if (elapsedMs < 0) return 'scheduled';
    if (row.state.startsWith('live')) return 'live';
    if (elapsedMs >= POSTPONED_AFTER_MS) return 'postponed';
    return (await this.hasStarted(row.uuid, signal)) ? 'live' : 'scheduled';
  }

  private async hasStarted(gameId: string, signal: AbortSignal): Promise<boolean> {
    if (this.startedGameIds.has(gameId)) return true;
    try {
      const path = `/gameday/play-by-play/${gameId}`;
      const rows = await this.client.fetchOptional(path, playRowsSchema, signal);
      if (rows?.length) this.startedGameIds.set(gameId, true);
    } catch (error) {
      if (!(error instanceof FeedError)) throw error;
      this.logger.warn(`Game ${gameId} stays scheduled: ${error.message}`);
    }
    return this.startedGameIds.has(gameId);
  }
}
