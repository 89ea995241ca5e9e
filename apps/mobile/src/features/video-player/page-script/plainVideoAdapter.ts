import { isAdvertisementDuration } from './advertisementRule';
import { createGracePeriod } from './gracePeriod';
import type { PlaybackSnapshot, PlayerAdapter } from './playerAdapter';
import {
  listVideos,
  pauseAllVideos,
  readAdvertisementSnapshot,
  readContentSnapshot,
} from './videoElements';

/** How long the page has to replace a failed source, which may be only an advertisement. */
const ERROR_GRACE_PERIOD_MS = 3000;

/** StayLive, and any other page that plays through a `<video>` element. */
export function createPlainVideoAdapter(statedDurationSec: number | null): PlayerAdapter {
  const isErrorPermanent = createGracePeriod(ERROR_GRACE_PERIOD_MS);
  let activeVideo: HTMLVideoElement | undefined;

  function findActiveVideo(): HTMLVideoElement | undefined {
    // A looping video is an animated poster.
    const videos = listVideos().filter((video) => !video.loop);
    const videosWithSource = videos.filter((video) => video.currentSrc !== '');
    return (
      videosWithSource.find((video) => !video.paused && !video.error) ??
      videosWithSource.find((video) => video === activeVideo) ??
      videosWithSource[0] ??
      videos[0]
    );
  }

  function readSnapshot(): PlaybackSnapshot {
    activeVideo = findActiveVideo();
    if (!activeVideo) return { status: 'waiting' };

    const hasError = activeVideo.error !== null;
    if (isErrorPermanent(hasError)) return { status: 'error' };
    if (hasError) return { status: 'waiting' };

    return isAdvertisementDuration(activeVideo.duration, statedDurationSec)
      ? readAdvertisementSnapshot(activeVideo)
      : readContentSnapshot(activeVideo);
  }

  return {
    readSnapshot,
    play() {
      // On an advertisement that has ended, `play` would restart it.
      if (!activeVideo?.ended) activeVideo?.play().catch(console.warn);
    },
    pause: pauseAllVideos,
    seekTo(positionSec) {
      if (activeVideo) activeVideo.currentTime = positionSec;
    },
  };
}
