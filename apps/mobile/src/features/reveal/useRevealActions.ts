import { noop } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { GameRef } from '../../api/apiClient';
import { queryKeys } from '../../api/queryKeys';
import { type AppRuntime, useAppRuntime } from '../../bootstrap/appRuntime';
import { getRevealKey, type RevealState } from './revealStore';

interface RevealActions {
  /** Stores the reveal of a final game and starts loading its result. */
  revealGame: (game: GameRef, via: RevealState['via']) => void;
  /** Deletes the reveal, cancels the request for the result and deletes the cached result. */
  coverGame: (game: GameRef) => void;
  coverAllGames: () => void;
}

function createRevealActions({ revealStore, cache, queries }: AppRuntime): RevealActions {
  return {
    revealGame(game, via) {
      revealStore.setState(({ games }) => ({
        games: { ...games, [getRevealKey(game)]: { revealedAt: Date.now(), via } },
      }));
      // The game page observes the same query and shows its failure.
      cache.queryClient.query(queries.gameResult(game)).catch(noop);
    },
    coverGame(game) {
      const coveredKey = getRevealKey(game);
      revealStore.setState(({ games }) => ({
        games: Object.fromEntries(Object.entries(games).filter(([key]) => key !== coveredKey)),
      }));
      cache.remove(queryKeys.gameResult(game));
    },
    coverAllGames() {
      revealStore.setState({ games: {} });
      cache.remove(queryKeys.allGameResults());
    },
  };
}

export function useRevealActions(): RevealActions {
  const runtime = useAppRuntime();
  return useMemo(() => createRevealActions(runtime), [runtime]);
}
