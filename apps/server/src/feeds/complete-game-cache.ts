import { LRUCache } from 'lru-cache';

/** More than the games of one season. */
const MAX_GAME_COUNT = 1000;

/**
 * Returns a cache for the ids of games whose details were loaded from every endpoint. When such a
 * game later lacks an endpoint, that is a fault, and partial details must not replace stored ones.
 */
export function createCompleteGameCache(): LRUCache<string, true> {
  return new LRUCache({ max: MAX_GAME_COUNT });
}
