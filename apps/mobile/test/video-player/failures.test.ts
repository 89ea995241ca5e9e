import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../support/actions';
import {
  failVideo,
  getWebView,
  isPageShown,
  playAdvertisement,
  postPageMessage,
  queryWebView,
  reportPosition,
  startPlayback,
} from '../support/playerDriver';
import { openVideo, readStoredReveal } from './openVideo';

const FALLBACK_LABEL = 'Show the league’s player, The league’s player may show the result.';

function isFailureShown() {
  return screen.queryByRole('heading', { name: 'Video unavailable' }) !== null;
}

it.each(['onError', 'onHttpError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'replaces the page with "Video unavailable" after %s',
  async (propName) => {
    await openVideo();
    const handleEvent = getWebView().props[propName];

    await act(() => handleEvent({ nativeEvent: {} }));

    expect(isFailureShown()).toBe(true);
    expect(queryWebView()).toBeNull();
  },
);

it('keeps the game covered after a player error', async () => {
  await openVideo();
  await reportPosition(280, 300);

  await failVideo();

  expect(isFailureShown()).toBe(true);
  expect(await readStoredReveal()).toBeUndefined();
});

it('fails without loading an embed URL that is not http(s)', async () => {
  await openVideo({ embedUrl: 'not a URL' });

  expect(isFailureShown()).toBe(true);
  expect(queryWebView()).toBeNull();
});

it('fails when nothing plays within 15 seconds', async () => {
  await openVideo();

  await advanceTime(14_900);
  expect(isFailureShown()).toBe(false);

  await advanceTime(100);
  expect(isFailureShown()).toBe(true);
});

it('does not time out during a long advertisement', async () => {
  await openVideo();
  await playAdvertisement();

  await advanceTime(60_000);

  expect(isPageShown()).toBe(true);
});

describe('Retry', () => {
  it('loads the page again, hidden and at the last position', async () => {
    await openVideo();
    await reportPosition(84);
    await failVideo();

    await pressButton('Retry');

    expect(isPageShown()).toBe(false);
    expect(getWebView().props.injectedJavaScript).toContain('"startAtSec":84');
  });

  it('starts a new timeout', async () => {
    await openVideo();
    await advanceTime(15_000);

    await pressButton('Retry');
    expect(isFailureShown()).toBe(false);

    await advanceTime(15_000);
    expect(isFailureShown()).toBe(true);
  });
});

describe("the league's player", () => {
  it('is shown on request, without a timeout, if the page loaded but never started', async () => {
    await openVideo();
    await postPageMessage({ type: 'loaded' });
    await advanceTime(15_000);

    await pressButton(FALLBACK_LABEL);
    await advanceTime(60_000);

    expect(isPageShown()).toBe(true);
    expect(getWebView().props.injectedJavaScript).toContain('"isLeaguePlayerShown":true');
  });

  it.each([
    ['the page never loaded', () => advanceTime(15_000)],
    ['the player reported an error', () => startPlayback().then(failVideo)],
  ])('is not offered if %s', async (_name, reachFailure) => {
    await openVideo();

    await reachFailure();

    expect(isFailureShown()).toBe(true);
    expect(screen.queryByRole('button', { name: FALLBACK_LABEL })).toBeNull();
  });
});
