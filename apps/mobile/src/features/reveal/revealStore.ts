import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { GameRef } from '../../api/apiClient';
import { loadPersistedStore } from '../../storage/loadPersistedStore';

const revealStateSchema = z.object({
  /** Milliseconds since the Unix epoch. */
  revealedAt: z.number(),
  via: z.enum(['button', 'recapEnd']),
});
export type RevealState = z.infer<typeof revealStateSchema>;

/** A game is revealed exactly while `games` has its key, so a corrupt value keeps its game revealed. */
const revealedGamesSchema = z.object({
  games: z.record(z.string(), revealStateSchema.catch({ revealedAt: 0, via: 'button' })).catch({}),
});
type RevealedGames = z.infer<typeof revealedGamesSchema>;

export type RevealStore = StoreApi<RevealedGames>;

export function getRevealKey(game: GameRef): string {
  return `${game.leagueId}/${game.id}`;
}

export function findRevealState({ games }: RevealedGames, game: GameRef): RevealState | undefined {
  return games[getRevealKey(game)];
}

export function loadRevealStore(onSaveError: () => void): Promise<RevealStore> {
  return loadPersistedStore({
    storageKey: 'freshice.reveals',
    version: 1,
    schema: revealedGamesSchema,
    onSaveError,
  });
}
