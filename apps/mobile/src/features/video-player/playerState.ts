import type { Video } from '@freshice/api-contract';
import { WATCHED_FRACTION } from './page-script/protocol';
import type { PageMessage } from './pageMessage';

export type PlayerStatus = 'loading' | 'advertisement' | 'playing' | 'paused' | 'ended' | 'failed';

export interface PlayerState {
  video: Pick<Video, 'kind' | 'durationSec'>;
  status: PlayerStatus;
  /** Each attempt loads the page anew. */
  attempt: { index: number; startAtSec: number; isLeaguePlayerShown: boolean };
  hasPageLoaded: boolean;
  /** The viewer or the app paused, as opposed to the page. */
  isPauseRequested: boolean;
  isInAdvertisementBreak: boolean;
  /** The position in the content. Null until the content has played in this attempt. */
  positionSec: number | null;
  /** The page loaded, but nothing played before the timeout. */
  canShowLeaguePlayer: boolean;
  /** A recap was watched to 98% or to its end. Never returns to false. */
  shouldReveal: boolean;
}

export type PlayerEvent =
  | PageMessage
  | { type: 'pauseRequested' | 'playRequested' | 'timedOut' }
  | { type: 'retried'; isLeaguePlayerShown: boolean };

export function createPlayerState(video: PlayerState['video']): PlayerState {
  return {
    video,
    status: 'loading',
    attempt: { index: 0, startAtSec: 0, isLeaguePlayerShown: false },
    hasPageLoaded: false,
    isPauseRequested: false,
    isInAdvertisementBreak: false,
    positionSec: null,
    canShowLeaguePlayer: false,
    shouldReveal: false,
  };
}

export function reducePlayerState(state: PlayerState, event: PlayerEvent): PlayerState {
  if (state.status === 'ended') return state;
  if (state.status === 'failed') {
    return event.type === 'retried' ? startNextAttempt(state, event.isLeaguePlayerShown) : state;
  }

  switch (event.type) {
    case 'loaded':
      return { ...state, hasPageLoaded: true };
    case 'waiting':
      return applyPageStatus(state, 'loading');
    case 'advertisement':
      return { ...applyPageStatus(state, 'advertisement'), isInAdvertisementBreak: true };
    case 'playing':
      return { ...applyPageStatus(state, 'playing'), isInAdvertisementBreak: false };
    case 'paused':
      return applyPageStatus(state, 'paused');
    case 'position':
      return applyPosition(state, event.positionSec, event.durationSec);
    case 'ended':
      if (state.positionSec === null) return state;
      return { ...state, status: 'ended', shouldReveal: state.video.kind === 'recap' };
    case 'error':
      return { ...state, status: 'failed' };
    case 'timedOut':
      if (!isAwaitingPlayback(state)) return state;
      return { ...state, status: 'failed', canShowLeaguePlayer: state.hasPageLoaded };
    case 'pauseRequested':
      return { ...state, status: 'paused', isPauseRequested: true };
    case 'playRequested':
      // A loaded page stays hidden until it reports playback, because it may show a pause panel.
      return {
        ...state,
        status: state.hasPageLoaded ? state.status : 'loading',
        isPauseRequested: false,
      };
    case 'retried':
      return state;
  }
}

/** A message that was sent before the page received the pause command does not undo the pause. */
function applyPageStatus(state: PlayerState, status: PlayerStatus): PlayerState {
  return state.isPauseRequested ? state : { ...state, status };
}

function applyPosition(state: PlayerState, positionSec: number, durationSec: number): PlayerState {
  if (state.isInAdvertisementBreak || state.status === 'loading') return state;

  // If the stated and the reported duration disagree, the longer one cannot reveal early.
  const longestDurationSec = Math.max(durationSec, state.video.durationSec ?? 0);
  const isWatched = positionSec / longestDurationSec >= WATCHED_FRACTION;
  return {
    ...state,
    positionSec,
    shouldReveal: state.shouldReveal || (isWatched && state.video.kind === 'recap'),
  };
}

function startNextAttempt(state: PlayerState, isLeaguePlayerShown: boolean): PlayerState {
  return {
    ...createPlayerState(state.video),
    attempt: {
      index: state.attempt.index + 1,
      startAtSec: getElapsedSec(state),
      isLeaguePlayerShown,
    },
    shouldReveal: state.shouldReveal,
  };
}

export function getElapsedSec({ positionSec, attempt }: PlayerState): number {
  return positionSec ?? attempt.startAtSec;
}

/** The league's own player waits for the viewer, so it has no start timeout. */
export function isAwaitingPlayback({ status, attempt }: PlayerState): boolean {
  return status === 'loading' && !attempt.isLeaguePlayerShown;
}

export function isPlaybackActive({ status }: PlayerState): boolean {
  return status === 'playing' || status === 'advertisement';
}

export function isPageVisible(state: PlayerState): boolean {
  if (isPlaybackActive(state)) return true;
  const isIdle = state.status === 'loading' || state.status === 'paused';
  return isIdle && state.attempt.isLeaguePlayerShown && !state.isPauseRequested;
}

export function canSeek({ positionSec, isInAdvertisementBreak }: PlayerState): boolean {
  return positionSec !== null && !isInAdvertisementBreak;
}
