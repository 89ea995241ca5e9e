import { listVideos } from './videoElements';

/** The full-screen API of a video on iPhone. */
interface WebKitVideo extends HTMLVideoElement {
  webkitDisplayingFullscreen?: boolean;
  webkitExitFullscreen?: () => void;
}

/** Keeps the video out of the system's own players, which show its title and timeline. */
export function keepPlaybackInline(): void {
  if (document.fullscreenElement) document.exitFullscreen().catch(console.warn);

  const videos: WebKitVideo[] = listVideos();
  for (const video of videos) {
    video.toggleAttribute('playsinline', true);
    video.toggleAttribute('disablepictureinpicture', true);
    video.toggleAttribute('disableremoteplayback', true);
    if (video.webkitDisplayingFullscreen) video.webkitExitFullscreen?.();
  }
}

/** Removes what the `<video>` element itself draws or announces besides the picture. */
export function stripVideoAttributes(): void {
  for (const video of listVideos()) {
    for (const name of ['controls', 'poster', 'title', 'aria-label', 'aria-labelledby']) {
      video.removeAttribute(name);
    }
  }
}

/** Replaces the title and artwork that the lock screen shows. */
export function replaceMetadata(title: string): void {
  if (document.title !== title) document.title = title;

  // Android's WebView has no Media Session API.
  if ('mediaSession' in navigator && navigator.mediaSession.metadata?.title !== title) {
    navigator.mediaSession.metadata = new MediaMetadata({ title });
  }
}

/** Android allows a navigation if the app takes more than 250 ms to reject it. */
export function cancelLinkClicks(): void {
  window.addEventListener(
    'click',
    (event) => {
      const isLinkClick = event.composedPath().some((node) => node instanceof HTMLAnchorElement);
      if (isLinkClick) event.preventDefault();
    },
    { capture: true },
  );
}
