import { describe, expect, it } from 'vitest';
import { NEUTRAL_TITLE, openPlayer } from './support/openPlayer';
import { BRIGHTCOVE_URL, STAYLIVE_URL, YOUTUBE_URL } from './support/serveFixture';

// The recap lasts 200 seconds.
describe.each([
  { name: 'video.js', embedUrl: BRIGHTCOVE_URL, scenario: {} },
  { name: 'video.js with the ads plugin', embedUrl: BRIGHTCOVE_URL, scenario: { breaks: [] } },
  { name: 'a plain video', embedUrl: STAYLIVE_URL, scenario: {} },
  { name: 'YouTube', embedUrl: YOUTUBE_URL, scenario: {} },
])('$name', ({ embedUrl, scenario }) => {
  async function startRecap(options = {}) {
    const player = await openPlayer(embedUrl, { scenario, ...options });
    await player.waitForContent();
    return player;
  }

  it('starts without a tap and shows only the picture', async () => {
    const player = await startRecap();

    expect(await player.listVisibleParts()).toEqual(['recap']);
    expect(await player.page.title()).toBe(NEUTRAL_TITLE);
  });

  it('is stopped and blank while paused, then resumes', async () => {
    const player = await startRecap();

    await player.pause();
    await expect.poll(player.countPlayingVideos).toBe(0);
    expect(await player.listVisibleParts()).toEqual(['blank']);

    await player.play();
    await player.waitForStatus('playing');
    expect(await player.countPlayingVideos()).toBe(1);
  });

  it('reveals at 98% and not at 97%, without closing', async () => {
    const player = await startRecap();
    await player.pause();

    await player.seekBy(194 - player.getState().positionSec);
    await expect.poll(() => player.getState().positionSec).toBeGreaterThan(193.9);
    expect(player.getState().shouldReveal).toBe(false);

    await player.seekBy(2.5);
    await expect.poll(player.getState).toMatchObject({ shouldReveal: true, status: 'paused' });
  });

  it('blanks the page, then reports the end once', async () => {
    const player = await startRecap();

    await player.fastForward();
    await player.waitForStatus('ended');

    expect(await player.listVisibleParts()).toEqual(['blank']);
    expect(player.messages.filter(({ type }) => type === 'ended')).toEqual([
      { type: 'ended', isBlank: true },
    ]);
  });

  it('ends without an end screen or a follow-on video after a seek past the end', async () => {
    const player = await startRecap();

    await player.seekBy(500);
    await player.waitForStatus('ended');

    expect(await player.listVisibleParts()).toEqual(['blank']);
    await expect.poll(player.countPlayingVideos).toBe(0);
  });

  it('continues from the position of a failed attempt', async () => {
    const player = await startRecap({ startAtSec: 120 });

    await expect.poll(() => player.getState().positionSec).toBeGreaterThanOrEqual(120);
  });

  it('attaches once when it is injected repeatedly', async () => {
    const player = await startRecap();

    await player.injectScript();
    await player.seekBy(60);
    await player.waitForContent(60);

    expect(player.countMessages('loaded')).toBe(1);
  });
});
