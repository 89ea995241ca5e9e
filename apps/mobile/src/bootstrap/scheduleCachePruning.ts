import { AppState } from 'react-native';
import { pruneCacheStorage } from '../api/cacheStorage';
import { findRevealState } from '../features/reveal/revealStore';
import type { AppRuntime } from './appRuntime';

/** Pruning parses every cache entry, so it waits until the first screen has rendered. */
const STARTUP_DELAY_MS = 5_000;

/** Prunes the stored responses after launch and on each move to the background. Returns a cancel function. */
export function scheduleCachePruning({ revealStore }: AppRuntime): () => void {
  function pruneCache(): void {
    pruneCacheStorage((game) => findRevealState(revealStore.getState(), game) !== undefined).catch(
      console.warn,
    );
  }

  const timer = setTimeout(pruneCache, STARTUP_DELAY_MS);
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'background') pruneCache();
  });

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
