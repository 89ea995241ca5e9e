import { act, screen } from '@testing-library/react-native';
import { MESSAGE_SENDER } from '../../src/features/video-player/page-script/protocol';
import type { PageMessage } from '../../src/features/video-player/pageMessage';
import { advanceTime } from './actions';
import { WEB_VIEW_TEST_ID } from './webViewMock';

/** The duration that the page reports unless a test passes another. */
const REPORTED_DURATION_SEC = 300;

export function queryWebView() {
  return screen.queryByTestId(WEB_VIEW_TEST_ID, { includeHiddenElements: true });
}

export function getWebView() {
  return screen.getByTestId(WEB_VIEW_TEST_ID, { includeHiddenElements: true });
}

export function isPlayerOpen() {
  return screen.queryByTestId('video-player') !== null;
}

/** Whether the viewer can see the league's page. */
export function isPageShown() {
  return queryWebView() !== null && screen.queryByTestId('player-cover') === null;
}

/** The embed URL of the loaded video. A YouTube URL is only in the script of its wrapper page. */
export function getLoadedVideoUrl(): string {
  const { source, injectedJavaScript } = getWebView().props;
  return source.uri ?? JSON.parse(injectedJavaScript.match(/"embedUrl":(".*?[^\\]")/)[1]);
}

export async function postRawMessage(data: unknown) {
  const { onMessage } = getWebView().props;
  await act(() => onMessage({ nativeEvent: { data } }));
  await advanceTime();
}

export function serializePageMessage(message: PageMessage) {
  return JSON.stringify({ sender: MESSAGE_SENDER, message });
}

export async function postPageMessage(message: PageMessage) {
  await postRawMessage(serializePageMessage(message));
}

/** Plays the content at `positionSec`, whatever the page did before. */
export async function reportPosition(positionSec: number, durationSec = REPORTED_DURATION_SEC) {
  await postPageMessage({ type: 'playing' });
  await postPageMessage({ type: 'position', positionSec, durationSec });
}

export async function startPlayback() {
  await postPageMessage({ type: 'loaded' });
  await reportPosition(0);
}

export async function playAdvertisement() {
  await postPageMessage({ type: 'loaded' });
  await postPageMessage({ type: 'advertisement' });
}

/** Starts the content and reports its end, with no position at 98% in between. */
export async function finishVideo() {
  await startPlayback();
  await postPageMessage({ type: 'ended' });
}

export async function failVideo() {
  await postPageMessage({ type: 'error' });
}
