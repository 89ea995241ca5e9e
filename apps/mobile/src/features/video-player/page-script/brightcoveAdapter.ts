import { isAdvertisementDuration } from './advertisementRule';
import type { PlaybackSnapshot, PlayerAdapter } from './playerAdapter';
import {
  hasPlayed,
  listVideos,
  pauseAllVideos,
  readAdvertisementSnapshot,
  readContentSnapshot,
} from './videoElements';

/** The members of a Brightcove (video.js) player that the adapter uses. */
interface BrightcovePlayer {
  /** videojs-contrib-ads. It has no methods until the plugin is initialized. */
  ads?: Partial<Record<'isInAdMode' | 'inAdBreak' | 'isWaitingForAdBreak', () => boolean>>;
  mediainfo?: { duration?: number };
  error: () => object | null;
  play: () => Promise<void> | undefined;
  currentTime: (positionSec: number) => void;
  on: (eventNames: string[], listener: () => void) => void;
}

type PlayerElement = Element & { player?: BrightcovePlayer };

export function createBrightcoveAdapter(onChange: () => void): PlayerAdapter {
  let player: BrightcovePlayer | undefined;
  let contentUrl: string | undefined;
  let hasContentEnded = false;

  function attachPlayer(): BrightcovePlayer | undefined {
    const foundPlayer = document.querySelector<PlayerElement>('.video-js')?.player;
    // Unlike the element's `ended`, these never fire for an advertisement.
    foundPlayer?.on(['readyforpostroll', 'ended'], () => {
      hasContentEnded = isContentLoaded();
      onChange();
    });
    return foundPlayer;
  }

  function findPlayerVideo(): HTMLVideoElement | null {
    return document.querySelector('video.vjs-tech');
  }

  function isContentLoaded(): boolean {
    return contentUrl !== undefined && findPlayerVideo()?.currentSrc === contentUrl;
  }

  /** An advertisement plays in the content's element on iOS, and in its own elsewhere. */
  function findAdvertisementVideo(): HTMLVideoElement | undefined {
    const videos = listVideos().filter(
      (video) => video.currentSrc !== contentUrl && hasPlayed(video) && !video.ended,
    );
    return videos.find((video) => !video.paused) ?? videos[0];
  }

  function readSnapshot(): PlaybackSnapshot {
    player ??= attachPlayer();
    const video = findPlayerVideo();
    if (!player) return { status: 'waiting' };
    if (hasContentEnded) return { status: 'ended' };

    if (player.ads?.inAdBreak?.()) {
      const advertisementVideo = findAdvertisementVideo();
      // Without an element, the advertisement is loading or plays inside a frame.
      if (!advertisementVideo) return { status: 'advertisement' };
      return readAdvertisementSnapshot(advertisementVideo);
    }
    if (player.ads?.isInAdMode?.()) return { status: 'waiting', picture: video ?? undefined };
    if (player.error()) return { status: 'error' };
    if (!video) return { status: 'waiting' };

    const catalogDurationSec = player.mediainfo?.duration;
    if (catalogDurationSec && isAdvertisementDuration(video.duration, catalogDurationSec)) {
      return readAdvertisementSnapshot(video);
    }
    const snapshot = readContentSnapshot(video);
    if (snapshot.position) contentUrl = video.currentSrc;
    return snapshot;
  }

  return {
    readSnapshot,
    play() {
      // The plugin starts the advertisement or the content when its request completes.
      if (player?.ads?.isWaitingForAdBreak?.()) return;
      const target = player?.ads?.inAdBreak?.() ? findAdvertisementVideo() : player;
      target?.play()?.catch(console.warn);
    },
    pause: pauseAllVideos,
    seekTo: (positionSec) => player?.currentTime(positionSec),
  };
}
