import { describe, expect, it } from 'vitest';
import { openPlayer } from './support/openPlayer';
import { BRIGHTCOVE_URL, STAYLIVE_URL, YOUTUBE_URL } from './support/serveFixture';

async function waitForAdvertisement(player) {
  await expect.poll(player.listVisibleParts).toContain('advertisement');
  await expect.poll(player.countPlayingVideos).toBe(1);
}

describe.each([
  ["in video.js, in the content's element", BRIGHTCOVE_URL, { breaks: ['preroll'] }],
  [
    'in video.js, in its own element',
    BRIGHTCOVE_URL,
    { breaks: ['preroll'], hasAdvertisementElement: true },
  ],
  ['in a plain video', STAYLIVE_URL, { advertisementUrl: '/advertisement.webm' }],
  ['that YouTube does not report', YOUTUBE_URL, { hasPreRoll: true }],
  [
    'that YouTube reports as a video',
    YOUTUBE_URL,
    { hasPreRoll: true, reportsAdvertisement: true },
  ],
])('a pre-roll %s', (_name, embedUrl, scenario) => {
  async function startPreRoll() {
    const player = await openPlayer(embedUrl, { scenario });
    await waitForAdvertisement(player);
    return player;
  }

  it('neither reveals nor closes when it ends', async () => {
    const player = await startPreRoll();

    await player.fastForward();
    await player.waitForContent();

    expect(await player.listVisibleParts()).toEqual(['recap']);
    expect(player.getState()).toMatchObject({ status: 'playing', shouldReveal: false });
  });

  it('is shown with a working skip button and nothing else', async () => {
    const player = await startPreRoll();
    expect(await player.listVisibleParts()).toEqual(['advertisement', 'skipButton']);

    await player.pressSkipButton();

    await player.waitForContent();
  });

  it('pauses and resumes', async () => {
    const player = await startPreRoll();

    await player.pause();
    await expect.poll(player.countPlayingVideos).toBe(0);
    await player.play();

    await waitForAdvertisement(player);
  });

  it('ignores a seek', async () => {
    const player = await startPreRoll();

    await player.seekBy(500);

    expect(await player.listVisibleParts()).toContain('advertisement');
    expect(player.countMessages('position')).toBe(0);
  });
});

describe.each([
  ["the content's element", false],
  ['its own element', true],
])('a video.js advertisement in %s', (_name, hasAdvertisementElement) => {
  async function startRecap(breaks) {
    const player = await openPlayer(BRIGHTCOVE_URL, {
      scenario: { breaks, hasAdvertisementElement },
    });
    await player.waitForContent();
    return player;
  }

  async function startMidRoll() {
    const player = await startRecap([]);
    await player.seekBy(50);
    await player.waitForContent(50);
    await player.page.evaluate('playAdvertisement()');
    await waitForAdvertisement(player);
    return player;
  }

  it('returns to the covered recap after a mid-roll', async () => {
    const player = await startMidRoll();
    expect(player.getState().status).toBe('advertisement');

    await player.fastForward();
    await player.waitForContent(50);

    await expect.poll(player.listVisibleParts).toEqual(['recap']);
    expect(player.getState().shouldReveal).toBe(false);
  });

  it('can be resumed after the page paused it', async () => {
    const player = await startMidRoll();

    await player.page
      .locator('video')
      .last()
      .evaluate((video) => video.pause());
    await player.waitForStatus('paused');
    await player.play();

    await player.waitForStatus('advertisement');
  });

  it('ends with the content, and stops the post-roll', async () => {
    const player = await startRecap(['postroll']);

    await player.fastForward(0);
    await player.page.locator('.vjs-ad-playing').waitFor({ state: 'attached' });

    await expect.poll(player.countPlayingVideos).toBe(0);
    expect(await player.listVisibleParts()).toEqual(['blank']);
    expect(player.messages.at(-1).type).toBe('ended');
  });
});

describe('an advertisement that fails to load', () => {
  it.each([
    ['video.js', BRIGHTCOVE_URL],
    ['a plain video', STAYLIVE_URL],
  ])('does not fail the recap in %s', async (_name, embedUrl) => {
    const player = await openPlayer(embedUrl, {
      scenario: { breaks: ['preroll'], advertisementUrl: '/missing.webm' },
    });

    await player.waitForContent();

    expect(player.countMessages('error')).toBe(0);
  });
});
