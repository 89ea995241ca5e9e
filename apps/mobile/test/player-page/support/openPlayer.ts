import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { parsePageMessage } from '../../../src/features/video-player/pageMessage';
import { buildCommandScript, buildPlayerPage } from '../../../src/features/video-player/playerPage';
import {
  createPlayerState,
  reducePlayerState,
} from '../../../src/features/video-player/playerState';
import { launchChromium } from './launchChromium';
import { listVisibleParts } from './listVisibleParts';
import { serveFixture } from './serveFixture';

export const NEUTRAL_TITLE = 'Blue Jackets – Golden Knights';

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser?.close());

/** Runs in every frame. `isBlank` is the page's appearance at the moment of the message. */
function installBridge(scenario) {
  window.scenario = scenario;
  window.ReactNativeWebView = {
    postMessage: (data) =>
      window.receiveMessage(data, { isBlank: getComputedStyle(document.body).opacity === '0' }),
  };
}

/**
 * Loads a fake league page as the WebView does, with the script that ships, and feeds its messages
 * to the real state machine. `scenario` configures the fake page.
 */
export async function openPlayer(
  embedUrl: string,
  {
    scenario = {},
    durationSec = null,
    title = NEUTRAL_TITLE,
    startAtSec = 0,
    isLeaguePlayerShown = false,
    isInjectedOnLoad = true,
    failingUrl = undefined,
  } = {},
) {
  const { source, script } = buildPlayerPage(
    { embedUrl, durationSec },
    { title, startAtSec, isLeaguePlayerShown },
  );
  const page = await browser.newPage({ viewport: { width: 480, height: 270 } });
  onTestFinished(() => page.close());

  let state = createPlayerState({ kind: 'recap', durationSec });
  const messages = [];
  await page.exposeFunction('receiveMessage', (data, appearance) => {
    const message = parsePageMessage(data);
    messages.push({ ...message, ...appearance });
    state = reducePlayerState(state, message);
  });
  await page.addInitScript(installBridge, scenario);

  await page.route('**', serveFixture);
  if (failingUrl) await page.route(failingUrl, (route) => route.abort());
  if ('html' in source) {
    await page.route(source.baseUrl, (route) =>
      route.fulfill({ contentType: 'text/html', body: source.html }),
    );
  }

  if (isInjectedOnLoad) await page.addInitScript(`if (window === top) { ${script} }`);
  await page.goto('html' in source ? source.baseUrl : source.uri);
  if (isInjectedOnLoad) await page.evaluate(script);

  const getVideoFrame = () => page.frames().at(-1);

  async function requestPlayback(type: 'play' | 'pause') {
    state = reducePlayerState(state, { type: `${type}Requested` });
    await page.evaluate(buildCommandScript({ type }));
  }

  return {
    page,
    messages,
    getState: () => state,
    countMessages: (type) => messages.filter((message) => message.type === type).length,
    listVisibleParts: () => listVisibleParts(page),
    injectScript: () => page.evaluate(script),
    play: () => requestPlayback('play'),
    pause: () => requestPlayback('pause'),
    seekBy: (offsetSec) => page.evaluate(buildCommandScript({ type: 'seekBy', offsetSec })),
    pressSkipButton: () =>
      getVideoFrame().getByRole('button', { name: 'Skip', exact: true }).click(),
    waitForStatus: (status) => expect.poll(() => state.status).toBe(status),
    /** Waits until the content plays at `minPositionSec` or later. */
    waitForContent: (minPositionSec = 0.01) =>
      expect
        .poll(() => state)
        .toSatisfy(
          ({ status, positionSec }) => status === 'playing' && positionSec >= minPositionSec,
        ),
    countPlayingVideos: () =>
      getVideoFrame()
        .locator('video')
        .evaluateAll((videos) => videos.filter((video) => !video.paused).length),
    /** Moves the playing video close to its end, from where it plays on by itself. */
    fastForward: (remainingSec = 0.4) =>
      getVideoFrame()
        .locator('video')
        .evaluateAll((videos, offsetSec) => {
          const video = videos.findLast((candidate) => !candidate.paused);
          video.currentTime = video.duration - offsetSec;
        }, remainingSec),
  };
}
