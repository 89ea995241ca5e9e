import { createGracePeriod } from './gracePeriod';
import type { ContentPosition, PlaybackSnapshot, PlayerAdapter } from './playerAdapter';
import { type PageCommand, type PageConfig, WATCHED_FRACTION } from './protocol';

/** A stream's duration is corrected by less than this while it plays. */
const MAX_DURATION_CORRECTION_SEC = 2;
/** Shorter buffering, as after a seek, keeps the last frame on screen. */
const BUFFERING_GRACE_PERIOD_MS = 3000;

export interface PlaybackController {
  /** Makes the player follow the app's requests, and returns the state to show and report. */
  syncPlayback: () => PlaybackSnapshot;
  runCommand: (command: PageCommand) => void;
}

/** Whether the page replaced the content in its last seconds, without letting it end. */
function isFollowOnVideo(previous: ContentPosition, current: ContentPosition): boolean {
  return (
    previous.positionSec / previous.durationSec >= WATCHED_FRACTION &&
    Math.abs(current.durationSec - previous.durationSec) > MAX_DURATION_CORRECTION_SEC
  );
}

/** False for YouTube's frame, which shows its own indicator. */
function isBuffering({ status, picture }: PlaybackSnapshot): boolean {
  if (status === 'paused' || !(picture instanceof HTMLVideoElement)) return false;
  return picture.readyState < picture.HAVE_FUTURE_DATA;
}

/** The playback rules that all league players share. */
export function createPlaybackController(
  adapter: PlayerAdapter,
  { startAtSec, isLeaguePlayerShown }: PageConfig,
): PlaybackController {
  const isStalled = createGracePeriod(BUFFERING_GRACE_PERIOD_MS);
  let shouldAutoplay = !isLeaguePlayerShown;
  let isPauseRequested = false;
  let lastPosition: ContentPosition | undefined;
  let finalSnapshot: PlaybackSnapshot | undefined;

  function readSnapshot(): PlaybackSnapshot {
    const snapshot = adapter.readSnapshot();
    if (isStalled(isBuffering(snapshot))) return { ...snapshot, status: 'waiting' };
    // Whatever ends before the content has played is not the content.
    if (!lastPosition) return snapshot.status === 'ended' ? { status: 'waiting' } : snapshot;

    const isReplaced = snapshot.position && isFollowOnVideo(lastPosition, snapshot.position);
    return isReplaced ? { status: 'ended' } : snapshot;
  }

  function syncPlayback(): PlaybackSnapshot {
    const snapshot = finalSnapshot ?? readSnapshot();
    const { status, picture, position } = snapshot;

    if (status === 'ended' || status === 'error') {
      finalSnapshot = snapshot;
      adapter.pause();
      return snapshot;
    }

    if (position && !lastPosition && startAtSec > 0) adapter.seekTo(startAtSec);
    lastPosition = position ?? lastPosition;

    const isActive = status === 'playing' || status === 'advertisement';
    if (isActive) shouldAutoplay = false;
    if (isPauseRequested) {
      if (isActive) adapter.pause();
      return { ...snapshot, status: 'paused' };
    }

    if (shouldAutoplay) adapter.play();
    // Players start muted to satisfy autoplay policies, and their volume control is hidden.
    if (status === 'playing' && !isLeaguePlayerShown && picture instanceof HTMLVideoElement) {
      picture.muted = false;
    }
    return snapshot;
  }

  function seekBy(offsetSec: number): void {
    const { position } = readSnapshot();
    if (!position) return;
    adapter.seekTo(Math.min(Math.max(position.positionSec + offsetSec, 0), position.durationSec));
  }

  function runCommand(command: PageCommand): void {
    if (finalSnapshot) return;
    if (command.type === 'seekBy') return seekBy(command.offsetSec);

    isPauseRequested = command.type === 'pause';
    if (!isPauseRequested) adapter.play();
  }

  return { syncPlayback, runCommand };
}
