import { createSnapshotReporter, postToApp } from './appBridge';
import { createBrightcoveAdapter } from './brightcoveAdapter';
import { createPageMask } from './pageMask';
import {
  cancelLinkClicks,
  keepPlaybackInline,
  replaceMetadata,
  stripVideoAttributes,
} from './pageRestrictions';
import { createPlainVideoAdapter } from './plainVideoAdapter';
import { createPlaybackController } from './playbackController';
import type { PlayerAdapter } from './playerAdapter';
import type { PageCommand, PageConfig } from './protocol';
import { listRoots } from './videoElements';
import { createYouTubeAdapter } from './youTubeAdapter';

declare global {
  interface Window {
    freshIcePlayer?: { runCommand: (command: PageCommand) => void };
  }
}

const POLL_INTERVAL_MS = 250;
const MEDIA_EVENTS = ['loadstart', 'emptied', 'playing', 'pause', 'timeupdate', 'ended', 'error'];

function createAdapter(config: PageConfig, onChange: () => void): PlayerAdapter {
  switch (config.adapterName) {
    case 'brightcove':
      return createBrightcoveAdapter(onChange);
    case 'youTube':
      return createYouTubeAdapter(config.embedUrl, onChange);
    case 'plainVideo':
      return createPlainVideoAdapter(config.statedDurationSec);
  }
}

function attachToPage(config: PageConfig): void {
  if (window.freshIcePlayer) return;

  const controller = createPlaybackController(createAdapter(config, updatePage), config);
  const maskPage = createPageMask();
  const reportSnapshot = createSnapshotReporter();

  function updatePage(): void {
    // Capturing listeners run before the page's own. Adding one twice has no effect.
    for (const root of listRoots()) {
      for (const name of MEDIA_EVENTS) root.addEventListener(name, updatePage, { capture: true });
    }
    keepPlaybackInline();
    replaceMetadata(config.title);

    const snapshot = controller.syncPlayback();
    if (!config.isLeaguePlayerShown || snapshot.status === 'ended') {
      stripVideoAttributes();
      maskPage(snapshot);
    }
    // The app shows the page or closes in response, so the mask must already be in place.
    reportSnapshot(snapshot);
  }

  window.freshIcePlayer = {
    runCommand(command) {
      controller.runCommand(command);
      updatePage();
    },
  };
  cancelLinkClicks();
  postToApp({ type: 'loaded' });
  setInterval(updatePage, POLL_INTERVAL_MS);
  updatePage();
}

/** The entry point of the script that is injected into the league's page. */
export function startPageScript(config: PageConfig): void {
  // Android can inject into the empty document that precedes the page.
  if (location.href === 'about:blank') return;

  if (document.readyState === 'loading') {
    document.addEventListener('readystatechange', () => attachToPage(config), { once: true });
  } else {
    attachToPage(config);
  }
}
