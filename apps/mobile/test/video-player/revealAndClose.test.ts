import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { advanceTime, openAndRevealGame, pressButton } from '../support/actions';
import { buildGame, buildGoal, buildVideo, GAME_ID } from '../support/builders';
import {
  finishVideo,
  getWebView,
  isPlayerOpen,
  playAdvertisement,
  postPageMessage,
  postRawMessage,
  reportPosition,
  serializePageMessage,
  startPlayback,
} from '../support/playerDriver';
import { renderApp } from '../support/renderApp';
import { openVideo, readStoredReveal } from './openVideo';

function expectGamePage() {
  expect(isPlayerOpen()).toBe(false);
  expect(screen.getByTestId('game-page')).toBeOnTheScreen();
}

describe('revealing', () => {
  it('keeps the game covered when a recap is closed at 97%', async () => {
    await openVideo();

    await reportPosition(291, 300);
    await pressButton('Close video');

    expect(await readStoredReveal()).toBeUndefined();
  });

  it('stores the reveal and requests the result at 98%, while the recap plays on', async () => {
    const { api } = await openVideo();

    await reportPosition(294, 300);

    expect(await readStoredReveal()).toMatchObject({ via: 'recapEnd' });
    expect(api.requests).toContain(`/games/nhl/${GAME_ID}`);
    expect(isPlayerOpen()).toBe(true);
  });

  it('stores the reveal once', async () => {
    await openVideo();
    await reportPosition(294, 300);
    const { revealedAt } = await readStoredReveal();

    await advanceTime(5000);
    await reportPosition(200, 300);
    await reportPosition(299, 300);
    await finishVideo();

    expect(await readStoredReveal()).toMatchObject({ revealedAt });
  });

  it('closes a condensed game at its end without revealing', async () => {
    await openVideo({ kind: 'condensed' });

    await reportPosition(299, 300);
    await finishVideo();

    expectGamePage();
    expect(await readStoredReveal()).toBeUndefined();
  });

  it('ignores the position and the end of a pre-roll', async () => {
    await openVideo();

    await playAdvertisement();
    await postPageMessage({ type: 'position', positionSec: 15, durationSec: 15 });
    await postPageMessage({ type: 'ended' });

    expect(isPlayerOpen()).toBe(true);
    expect(await readStoredReveal()).toBeUndefined();
  });

  it('ignores malformed messages and those of other senders', async () => {
    await openVideo();
    await startPlayback();

    for (const data of ['{', 'ended', '{"type":"ended"}', undefined]) await postRawMessage(data);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(await readStoredReveal()).toBeUndefined();
  });
});

describe('closing', () => {
  it('pops only the player when the end is reported twice', async () => {
    await openVideo();
    await startPlayback();
    const { onMessage } = getWebView().props;
    const event = { nativeEvent: { data: serializePageMessage({ type: 'ended' }) } };

    await act(() => onMessage(event));
    await act(() => onMessage(event));
    await advanceTime();

    expectGamePage();
  });

  it('pops only the player when it is closed twice in one frame', async () => {
    await openVideo();
    const { onAccessibilityEscape } = screen.getByTestId('video-player').props;

    await act(() => {
      onAccessibilityEscape();
      onAccessibilityEscape();
    });

    expectGamePage();
  });

  it('closes on the back action and keeps the game covered', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openVideo();
    await reportPosition(150, 300);

    await act(() => addListener.mock.calls.findLast(([, handleBackPress]) => handleBackPress()));

    expectGamePage();
    expect(await readStoredReveal()).toBeUndefined();
  });
});

it('shows the scorer and the clock while a goal clip loads', async () => {
  const goal = buildGoal({ clock: '11:51' });
  const clip = buildVideo({ id: '2001', kind: 'goal', eventId: goal.id });
  await renderApp({ games: [buildGame({ events: [goal], goalVideos: [clip] })] });
  await openAndRevealGame();

  await pressButton(/^Play goal/);

  expect(screen.getByTestId('player-cover')).toHaveTextContent(/11:51.*Fantilli/);
});
