import { expect, it } from 'vitest';
import { openPlayer } from './support/openPlayer';
import { STAYLIVE_URL } from './support/serveFixture';

async function startRecap(options = {}) {
  const player = await openPlayer(STAYLIVE_URL, options);
  await player.waitForContent();
  return player;
}

it.each([
  ['the document', false],
  ['an open shadow root', true],
])('plays a video that is inserted late into %s', async (_name, hasShadowRoot) => {
  const player = await openPlayer(STAYLIVE_URL, {
    scenario: { isInsertedLate: true, hasShadowRoot },
  });
  expect(await player.listVisibleParts()).toEqual(['blank']);

  await player.page.evaluate('insertPlayer()');
  await player.waitForContent();
  expect(await player.listVisibleParts()).toEqual(['recap']);

  await player.fastForward();
  await player.waitForStatus('ended');
});

it('does not take an animated poster for the content', async () => {
  const player = await startRecap({ scenario: { hasAnimatedPoster: true } });

  expect(await player.listVisibleParts()).toEqual(['recap']);
});

it('takes short media for the content if the stated duration agrees', async () => {
  const player = await startRecap({
    scenario: { contentUrl: '/advertisement.webm' },
    durationSec: 100,
  });

  await player.fastForward();

  await expect.poll(player.getState).toMatchObject({ status: 'ended', shouldReveal: true });
});

it('neither reveals nor closes at a stated duration that is too short', async () => {
  const player = await startRecap({ durationSec: 100 });

  await player.seekBy(110);
  await player.waitForContent(110);

  expect(player.getState().shouldReveal).toBe(false);
});

it('reveals at the end of a recap whose stated duration is too long', async () => {
  const player = await startRecap({ durationSec: 240 });

  await player.fastForward();

  await expect.poll(player.getState).toMatchObject({ status: 'ended', shouldReveal: true });
});

it('ends when playback stops at the duration without an ended event', async () => {
  const player = await startRecap();

  await player.page.evaluate(() =>
    addEventListener('ended', (event) => event.stopImmediatePropagation(), { capture: true }),
  );
  await player.page.evaluate('video.pause(); video.currentTime = video.duration - 0.05');

  await player.waitForStatus('ended');
});

it('ends when a follow-on video replaces the last seconds of the recap', async () => {
  const player = await startRecap();
  await player.page.evaluate('video.pause(); video.currentTime = 197');
  await expect.poll(() => player.getState().positionSec).toBe(197);

  await player.page.evaluate("playSource('/follow-on.webm')");

  await player.waitForStatus('ended');
  expect(await player.listVisibleParts()).toEqual(['blank']);
});

it('fails when the content cannot be loaded', async () => {
  const player = await openPlayer(STAYLIVE_URL, { scenario: { contentUrl: '/missing.webm' } });

  await expect.poll(player.getState).toMatchObject({ status: 'failed', shouldReveal: false });
});

it('returns to loading while a stream has no data, and recovers', async () => {
  const player = await startRecap();
  await player.page.locator('video').evaluate(async (video) => {
    const bytes = await (await fetch(video.src)).arrayBuffer();
    const stream = new MediaSource();
    stream.onsourceopen = () =>
      stream
        .addSourceBuffer('video/webm; codecs=vp8')
        .appendBuffer(bytes.slice(0, bytes.byteLength / 2));
    video.src = URL.createObjectURL(stream);
    await video.play();
  });
  await player.page.waitForFunction('video.currentTime > 0');

  await player.seekBy(150);
  await expect.poll(() => player.getState().positionSec).toBeGreaterThan(150);
  await player.waitForStatus('loading');

  await player.seekBy(-150);
  await player.waitForStatus('playing');
});

it('keeps the video inline, without native controls or a title', async () => {
  const { page } = await startRecap();

  const properties = await page
    .locator('video')
    .evaluate(({ playsInline, disablePictureInPicture, controls, title }) => ({
      playsInline,
      disablePictureInPicture,
      controls,
      title,
    }));

  expect(properties).toEqual({
    playsInline: true,
    disablePictureInPicture: true,
    controls: false,
    title: '',
  });
});

it('leaves system full screen', async () => {
  const { page } = await startRecap();

  await page.evaluate('video.requestFullscreen()');

  await expect.poll(() => page.evaluate('document.fullscreenElement === null')).toBe(true);
});

it('cancels a click on a link', async () => {
  const { page } = await openPlayer(STAYLIVE_URL, { isLeaguePlayerShown: true });

  await page.getByRole('link').click();

  expect(page.url()).toBe(STAYLIVE_URL);
});
