import type { PlaybackSnapshot } from './playerAdapter';

/** A stream can stop a few frames before its duration without firing `ended`. */
const END_MARGIN_SEC = 0.1;

/** Returns `root` and every open shadow root below it. */
export function listRoots(root: Document | ShadowRoot = document): (Document | ShadowRoot)[] {
  const shadowRoots = [...root.querySelectorAll('*')].flatMap(({ shadowRoot }) =>
    shadowRoot ? listRoots(shadowRoot) : [],
  );
  return [root, ...shadowRoots];
}

export function listVideos(): HTMLVideoElement[] {
  return listRoots().flatMap((root) => [...root.querySelectorAll('video')]);
}

export function pauseAllVideos(): void {
  for (const video of listVideos()) video.pause();
}

/** Whether the element's current source has played at all. */
export function hasPlayed(video: HTMLVideoElement): boolean {
  return video.played.length > 0;
}

export function readAdvertisementSnapshot(video: HTMLVideoElement): PlaybackSnapshot {
  if (!hasPlayed(video) || video.ended) return { status: 'waiting', picture: video };
  return { status: video.paused ? 'paused' : 'advertisement', picture: video };
}

export function readContentSnapshot(video: HTMLVideoElement): PlaybackSnapshot {
  const { currentTime, duration } = video;
  if (!hasPlayed(video) || !Number.isFinite(duration)) return { status: 'waiting', picture: video };
  if (video.ended || currentTime >= duration - END_MARGIN_SEC) return { status: 'ended' };
  return {
    status: video.paused ? 'paused' : 'playing',
    picture: video,
    position: { positionSec: currentTime, durationSec: duration },
  };
}
