import {
  coveredGameResponseSchema,
  gameDayResponseSchema,
  leagueIdSchema,
  standingsResponseSchema,
} from '@freshice/api-contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {
  AsyncStorage as PersisterStorage,
  PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { z } from 'zod';
import type { GameRef } from './apiClient';
import { gameResultSchema } from './gameResult';

export const CACHE_KEY_PREFIX = 'freshice.cache';
export const CACHE_MAX_AGE_MS = 30 * 24 * 3_600_000;

/** An entry is at most about 25 kB. Android limits AsyncStorage, settings included, to 6 MB. */
export const CACHE_MAX_ENTRY_COUNT = 150;

const BODY_SCHEMA_BY_QUERY = {
  gameDay: gameDayResponseSchema,
  coveredGame: coveredGameResponseSchema,
  gameResult: gameResultSchema,
  standings: standingsResponseSchema,
};

const entrySchema = z.object({
  queryKey: z.tuple([z.object(BODY_SCHEMA_BY_QUERY).keyof(), leagueIdSchema, z.string()]),
  state: z.object({ dataUpdatedAt: z.number() }),
});

export const cacheStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  entries: readEntries,
} satisfies PersisterStorage;

async function readEntries(): Promise<[key: string, json: string][]> {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX)),
  );
  return entries.map(([key, json]) => [key, json ?? '']);
}

/** Throws for a corrupt entry, which the persister then deletes. */
export function parseCacheEntry(json: string): PersistedQuery {
  const entry = JSON.parse(json) as PersistedQuery;
  const [queryName] = entrySchema.parse(entry).queryKey;
  const data = BODY_SCHEMA_BY_QUERY[queryName].parse(entry.state.data);
  return { ...entry, state: { ...entry.state, data } };
}

function parseEntryMetadata(json: string): z.infer<typeof entrySchema> | null {
  try {
    return entrySchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/**
 * Keeps the newest `CACHE_MAX_ENTRY_COUNT` unexpired entries. It also deletes the result of a covered
 * game, which remains when the app is terminated between covering a game and deleting its result.
 */
export async function pruneCacheStorage(isRevealed: (game: GameRef) => boolean): Promise<void> {
  const obsoleteKeys: string[] = [];
  const usableEntries: { key: string; updatedAt: number }[] = [];

  for (const [key, json] of await readEntries()) {
    const metadata = parseEntryMetadata(json);
    if (metadata && isEntryUsable(metadata, isRevealed)) {
      usableEntries.push({ key, updatedAt: metadata.state.dataUpdatedAt });
    } else {
      obsoleteKeys.push(key);
    }
  }

  usableEntries.sort((first, second) => second.updatedAt - first.updatedAt);
  const surplusKeys = usableEntries.slice(CACHE_MAX_ENTRY_COUNT).map(({ key }) => key);
  await Promise.all([...obsoleteKeys, ...surplusKeys].map(cacheStorage.removeItem));
}

function isEntryUsable(
  { queryKey, state }: z.infer<typeof entrySchema>,
  isRevealed: (game: GameRef) => boolean,
): boolean {
  const [queryName, leagueId, id] = queryKey;
  if (queryName === 'gameResult' && !isRevealed({ leagueId, id })) return false;
  return Date.now() - state.dataUpdatedAt <= CACHE_MAX_AGE_MS;
}
