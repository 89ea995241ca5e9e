import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  storageKey: string;
  /** A new version needs a `migrate` option, or zustand discards the stored state. */
  version: number;
  /** Must accept any object, by replacing each missing or invalid field with its default. */
  schema: ZodType<State>;
  onSaveError: () => void;
}

/** Returns a store that starts from its stored state and saves every change. */
export async function loadPersistedStore<State>({
  storageKey,
  version,
  schema,
  onSaveError,
}: PersistedStoreOptions<State>): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name: storageKey,
      version,
      skipHydration: true,
      merge: (storedState) => schema.parse(storedState ?? {}),
      storage: createJSONStorage(() => ({
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) => AsyncStorage.setItem(key, value).catch(onSaveError),
        removeItem: (key) => AsyncStorage.removeItem(key),
      })),
    }),
  );
  await store.persist.rehydrate();
  return store;
}
