import { expect, it } from 'vitest';
import { isAwaitingPlayback, isPageVisible } from '../../src/features/video-player/playerState';
import { openPlayer } from './support/openPlayer';
import { YOUTUBE_URL } from './support/serveFixture';

it('shows the frame and stops the start timeout at onReady, before the content plays', async () => {
  const player = await openPlayer(YOUTUBE_URL, { scenario: { hasPreRoll: true } });

  await expect.poll(() => isPageVisible(player.getState())).toBe(true);

  expect(isAwaitingPlayback(player.getState())).toBe(false);
  expect(player.getState().positionSec).toBeNull();
});

it('hides the suggestions when the viewer pauses inside the frame', async () => {
  const player = await openPlayer(YOUTUBE_URL);
  await player.waitForContent();

  await player.page.frames()[1].evaluate('content.pause()');
  await player.waitForStatus('paused');

  expect(await player.listVisibleParts()).toEqual(['blank']);
});

it('ends in the last second, before the frame draws its end screen', async () => {
  const player = await openPlayer(YOUTUBE_URL);
  await player.waitForContent();

  await player.page.frames()[1].evaluate('content.playbackRate = 0; content.currentTime = 199.2');

  await player.waitForStatus('ended');
});

it('fails on a player error', async () => {
  const player = await openPlayer(YOUTUBE_URL, { scenario: { errorCode: 150 } });

  await expect.poll(player.getState).toMatchObject({ status: 'failed', shouldReveal: false });
  expect(await player.listVisibleParts()).toEqual(['blank']);
});

it('fails when the API script cannot be loaded', async () => {
  const player = await openPlayer(YOUTUBE_URL, { failingUrl: '**/iframe_api' });

  await player.waitForStatus('failed');
});

it('treats markup and quotes in the embed URL and the title as text', async () => {
  const text = `"'\`\\</script><b>\${1}`;
  const { page, waitForContent } = await openPlayer(`${YOUTUBE_URL}&label=${text}`, {
    title: text,
  });
  await waitForContent();

  expect(await page.title()).toBe(text);
  expect(new URL(page.frames()[1].url()).searchParams.get('label')).toBe(text);
});
