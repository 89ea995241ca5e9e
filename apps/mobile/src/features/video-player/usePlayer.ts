import type { Video } from '@freshice/api-contract';
import { type RefObject, useEffect, useEffectEvent, useMemo, useReducer } from 'react';
import { AppState } from 'react-native';
import type { PageCommand } from './page-script/protocol';
import { parsePageMessage } from './pageMessage';
import { buildCommandScript, buildPlayerPage, type PlayerPage } from './playerPage';
import {
  createPlayerState,
  isAwaitingPlayback,
  type PlayerState,
  reducePlayerState,
} from './playerState';
import type { PlayerViewHandle } from './playerView';

const START_TIMEOUT_MS = 15_000;

export interface Player {
  state: PlayerState;
  /** Undefined while no page should be loaded. */
  page: PlayerPage | undefined;
  handleMessage: (data: string) => void;
  handleError: () => void;
  play: () => void;
  pause: () => void;
  seekBy: (offsetSec: number) => void;
  retry: () => void;
  showLeaguePlayer: () => void;
}

/** Connects the state machine to the page in `viewRef`, the start timeout and the app's state. */
export function usePlayer(
  video: Video,
  title: string,
  viewRef: RefObject<PlayerViewHandle | null>,
): Player {
  const [state, dispatch] = useReducer(reducePlayerState, video, createPlayerState);
  const { startAtSec, isLeaguePlayerShown } = state.attempt;
  const page = useMemo(
    () => buildPlayerPage(video, { title, startAtSec, isLeaguePlayerShown }),
    [video, title, startAtSec, isLeaguePlayerShown],
  );

  function sendCommand(command: PageCommand): void {
    viewRef.current?.runScript(buildCommandScript(command));
  }

  function play(): void {
    dispatch({ type: 'playRequested' });
    sendCommand({ type: 'play' });
  }

  function pause(): void {
    dispatch({ type: 'pauseRequested' });
    sendCommand({ type: 'pause' });
  }

  function handleMessage(data: string): void {
    const message = parsePageMessage(data);
    if (!message) return;
    dispatch(message);
    // A command is lost if it is sent before the page script has started.
    if (message.type === 'loaded' && state.isPauseRequested) sendCommand({ type: 'pause' });
  }

  const isTimeoutRunning = isAwaitingPlayback(state);
  useEffect(() => {
    if (!isTimeoutRunning) return;
    if (!page) return dispatch({ type: 'error' });
    const timer = setTimeout(() => dispatch({ type: 'timedOut' }), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isTimeoutRunning, page]);

  const pauseInBackground = useEffectEvent(pause);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') pauseInBackground();
    });
    return () => subscription.remove();
  }, []);

  return {
    state,
    page: state.status === 'failed' || state.status === 'ended' ? undefined : page,
    handleMessage,
    handleError: () => dispatch({ type: 'error' }),
    play,
    pause,
    seekBy: (offsetSec) => sendCommand({ type: 'seekBy', offsetSec }),
    retry: () => dispatch({ type: 'retried', isLeaguePlayerShown: false }),
    showLeaguePlayer: () => dispatch({ type: 'retried', isLeaguePlayerShown: true }),
  };
}
