import { useStore } from 'zustand';
import type { GameRef } from '../../api/apiClient';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import { findRevealState, type RevealState } from './revealStore';

/** Undefined while the game is covered. Each reveal produces a new object. */
export function useRevealState(game: GameRef | null): RevealState | undefined {
  return useStore(useAppRuntime().revealStore, (state) =>
    game ? findRevealState(state, game) : undefined,
  );
}
