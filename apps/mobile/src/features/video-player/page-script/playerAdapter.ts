export interface ContentPosition {
  positionSec: number;
  durationSec: number;
}

export interface PlaybackSnapshot {
  status: 'waiting' | 'advertisement' | 'playing' | 'paused' | 'ended' | 'error';
  /** The element that shows the video. */
  picture?: Element;
  /** Present only while the current media is the content, never for an advertisement. */
  position?: ContentPosition;
}

/**
 * A league's player. Adapters read its current state instead of following its events,
 * because the script can start after any of those events.
 */
export interface PlayerAdapter {
  readSnapshot: () => PlaybackSnapshot;
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
}
