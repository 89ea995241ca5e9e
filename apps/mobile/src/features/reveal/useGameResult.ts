import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { GameRef } from '../../api/apiClient';
import type { GameResult } from '../../api/gameResult';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import { useRevealState } from './useRevealState';

export type ResultState =
  | { status: 'covered' | 'loading' | 'failed'; result?: undefined }
  | { status: 'loaded'; result: GameResult };

/**
 * The only way for a component to read a result. It requests and returns one only while the game
 * is revealed. With `startsCovered`, a reveal from before the component mounted does not count.
 */
export function useGameResult(game: GameRef, { startsCovered = false } = {}): ResultState {
  const { queries } = useAppRuntime();
  const revealState = useRevealState(game);
  const [ignoredRevealState] = useState(startsCovered ? revealState : undefined);
  const isRevealed = revealState !== undefined && revealState !== ignoredRevealState;

  const query = useQuery({
    ...queries.gameResult(game),
    enabled: isRevealed,
    notifyOnChangeProps: ['data', 'isError'],
  });

  if (!isRevealed) return { status: 'covered' };
  if (query.data) return { status: 'loaded', result: query.data };
  return { status: query.isError ? 'failed' : 'loading' };
}
