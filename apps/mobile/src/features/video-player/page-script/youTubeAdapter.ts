/// <reference types="youtube" />
import { isAdvertisementDuration } from './advertisementRule';
import type { PlaybackSnapshot, PlayerAdapter } from './playerAdapter';

declare global {
  interface Window {
    onYouTubeIframeAPIReady?: () => void;
  }
}

const IFRAME_API_URL = 'https://www.youtube.com/iframe_api';
/** The frame draws its end screen before the API reports the end, so the adapter stops earlier. */
const END_MARGIN_SEC = 1;

function createFrame(embedUrl: string): HTMLIFrameElement {
  const url = new URL(embedUrl);
  url.searchParams.set('enablejsapi', '1');
  url.searchParams.set('origin', location.origin);

  const frame = document.createElement('iframe');
  frame.src = url.href;
  frame.allow = "autoplay; encrypted-media; fullscreen 'none'; picture-in-picture 'none'";
  frame.referrerPolicy = 'strict-origin-when-cross-origin';
  frame.style.cssText = 'position: fixed; top: 0; left: 0; width: 100%; height: 100%; border: 0';
  return frame;
}

/** Runs in our wrapper page, to which it adds YouTube's frame and the IFrame Player API. */
export function createYouTubeAdapter(embedUrl: string, onChange: () => void): PlayerAdapter {
  const frame = createFrame(embedUrl);
  let player: YT.Player | undefined;
  let cuedDurationSec: number | null = null;
  let hasFailed = false;

  function handleReady({ target }: YT.PlayerEvent): void {
    player = target;
    // At this point the duration can still be 0, or already that of a pre-roll.
    const durationSec = player.getDuration();
    cuedDurationSec = isAdvertisementDuration(durationSec, null) ? null : durationSec;
    player.unMute();
    player.playVideo();
    onChange();
  }

  function handleError(): void {
    hasFailed = true;
    onChange();
  }

  function readSnapshot(): PlaybackSnapshot {
    if (hasFailed) return { status: 'error' };
    if (!player) return { status: 'waiting', picture: frame };

    const state = player.getPlayerState();
    const positionSec = player.getCurrentTime();
    const durationSec = player.getDuration();
    // The API has no advertisement events, so the frame counts as playing from `onReady` on.
    const status = state === YT.PlayerState.PAUSED ? 'paused' : 'playing';
    const hasEnded = state === YT.PlayerState.ENDED;

    if (isAdvertisementDuration(durationSec, cuedDurationSec)) {
      return { status: hasEnded ? 'waiting' : status, picture: frame };
    }
    if (hasEnded || positionSec >= durationSec - END_MARGIN_SEC) return { status: 'ended' };
    const position = positionSec > 0 ? { positionSec, durationSec } : undefined;
    return { status, picture: frame, position };
  }

  window.onYouTubeIframeAPIReady = () => {
    new YT.Player(frame, {
      events: { onReady: handleReady, onStateChange: onChange, onError: handleError },
    });
  };
  const apiScript = document.createElement('script');
  apiScript.src = IFRAME_API_URL;
  apiScript.addEventListener('error', handleError);
  document.body.append(frame, apiScript);

  return {
    readSnapshot,
    play: () => player?.playVideo(),
    pause: () => player?.pauseVideo(),
    seekTo: (positionSec) => player?.seekTo(positionSec, true),
  };
}
