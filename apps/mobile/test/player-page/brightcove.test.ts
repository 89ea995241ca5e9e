import { expect, it } from 'vitest';
import { NEUTRAL_TITLE, openPlayer } from './support/openPlayer';
import { BRIGHTCOVE_URL } from './support/serveFixture';

it('attaches to content that is already playing', async () => {
  const player = await openPlayer(BRIGHTCOVE_URL, {
    scenario: { autoplays: true },
    isInjectedOnLoad: false,
  });
  await player.page.waitForFunction('player.currentTime() > 0');
  expect(await player.listVisibleParts()).toContain('spoiler');

  await player.injectScript();
  await player.waitForContent();

  expect(await player.listVisibleParts()).toEqual(['recap']);
});

it('attaches during a pre-roll without taking it for the content', async () => {
  const player = await openPlayer(BRIGHTCOVE_URL, {
    scenario: { autoplays: true, breaks: ['preroll'] },
    isInjectedOnLoad: false,
  });
  await player.page.waitForFunction('player.ads.inAdBreak() && player.currentTime() > 0');

  await player.injectScript();
  await player.waitForStatus('advertisement');
  await player.fastForward();
  await player.waitForContent();

  expect(player.getState().shouldReveal).toBe(false);
});

it('identifies an unannounced advertisement by the duration in the catalog', async () => {
  const player = await openPlayer(BRIGHTCOVE_URL, {
    scenario: { contentUrl: '/advertisement.webm', mediainfo: { duration: 200 } },
  });

  await player.waitForStatus('advertisement');
});

it('plays a short video to its end, as a goal clip is', async () => {
  const player = await openPlayer(BRIGHTCOVE_URL, {
    scenario: { contentUrl: '/advertisement.webm', mediainfo: { duration: 100 } },
  });
  await player.waitForContent();

  await player.fastForward();

  await player.waitForStatus('ended');
});

it('ends when the player announces the end before its element does', async () => {
  const player = await openPlayer(BRIGHTCOVE_URL);
  await player.waitForContent();

  await player.page.evaluate("player.trigger('ended')");

  await player.waitForStatus('ended');
});

it('reports an error that occurred before the script attached', async () => {
  const player = await openPlayer(BRIGHTCOVE_URL, {
    scenario: { contentUrl: '/missing.webm' },
    isInjectedOnLoad: false,
  });
  await player.page.waitForFunction('player.error() !== null');

  await player.injectScript();

  await player.waitForStatus('failed');
});

it("fails on a geographic block without showing the player's error text", async () => {
  const player = await openPlayer(BRIGHTCOVE_URL);
  await player.waitForContent();

  await player.page.evaluate(
    "player.error({ code: 'PLAYER_ERR_GEO_RESTRICTED', message: '4–3 is unavailable' })",
  );

  await expect.poll(player.getState).toMatchObject({ status: 'failed', shouldReveal: false });
  expect(await player.listVisibleParts()).toEqual(['blank']);
});

it('replaces the title and artwork of the lock screen', async () => {
  const { page, waitForContent } = await openPlayer(BRIGHTCOVE_URL);
  await waitForContent();

  expect(await page.evaluate('navigator.mediaSession.metadata.title')).toBe(NEUTRAL_TITLE);
  expect(await page.evaluate('navigator.mediaSession.metadata.artwork')).toEqual([]);
});

it('hides the score and the duration from screen readers', async () => {
  const { page, waitForContent } = await openPlayer(BRIGHTCOVE_URL);
  await waitForContent();

  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/\d/);
});

it('unmutes a player that started muted', async () => {
  const { page, waitForContent } = await openPlayer(BRIGHTCOVE_URL);
  await waitForContent();

  expect(await page.locator('video').evaluate((video) => video.muted)).toBe(false);
});

it("leaves the league's player as it is on request, until the video ends", async () => {
  const player = await openPlayer(BRIGHTCOVE_URL, { isLeaguePlayerShown: true });

  await player.page.getByRole('button', { name: 'Play Video' }).click();
  await player.waitForContent();
  expect(await player.listVisibleParts()).toContain('spoiler');

  await player.fastForward();
  await expect.poll(player.getState).toMatchObject({ status: 'ended', shouldReveal: true });
  expect(await player.listVisibleParts()).toEqual(['blank']);
});
