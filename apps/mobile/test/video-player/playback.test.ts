import { darkPalette } from '@freshice/design-tokens';
import { isHiddenFromAccessibility, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, setAppState } from '../support/actions';
import {
  getWebView,
  isPageShown,
  playAdvertisement,
  postPageMessage,
  reportPosition,
  startPlayback,
} from '../support/playerDriver';
import { listPageCommands, openVideo } from './openVideo';

const mockKeepAwake = { isActive: false };
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockKeepAwake.isActive = true;
      return () => {
        mockKeepAwake.isActive = false;
      };
    }, []),
}));

describe('the page', () => {
  it('loads behind an opaque black cover with the matchup, also in the light theme', async () => {
    await openVideo({}, { theme: 'light' });
    await postPageMessage({ type: 'loaded' });

    const cover = screen.getByTestId('player-cover');
    expect(cover).toHaveTextContent(/Recap.*Blue Jackets – Golden Knights.*Loading/);
    expect(cover).toHaveStyle({ backgroundColor: darkPalette.surface });
  });

  it('is hidden from screen readers until it plays', async () => {
    await openVideo();
    expect(isHiddenFromAccessibility(getWebView())).toBe(true);

    await startPlayback();

    expect(isHiddenFromAccessibility(getWebView())).toBe(false);
  });

  it('is shown during an advertisement and hidden again until the content plays', async () => {
    await openVideo();

    await playAdvertisement();
    expect(isPageShown()).toBe(true);

    await postPageMessage({ type: 'waiting' });
    expect(isPageShown()).toBe(false);
  });

  it('is replaced by the paused view when it pauses by itself', async () => {
    await openVideo();
    await startPlayback();

    await postPageMessage({ type: 'paused' });

    expect(screen.getByTestId('player-cover')).toHaveTextContent(/Golden Knights.*Paused/);
  });

  it('stays hidden after Play until it reports playback', async () => {
    await openVideo();
    await startPlayback();
    await pressButton('Pause');

    await pressButton('Play');
    expect(isPageShown()).toBe(false);

    await reportPosition(1);
    expect(isPageShown()).toBe(true);
  });
});

describe('the controls', () => {
  it('send their commands to the page', async () => {
    await openVideo();
    await startPlayback();

    for (const name of ['Back 10 seconds', 'Forward 10 seconds', 'Pause', 'Play']) {
      await pressButton(name);
    }

    expect(listPageCommands()).toEqual([
      { type: 'seekBy', offsetSec: -10 },
      { type: 'seekBy', offsetSec: 10 },
      { type: 'pause' },
      { type: 'play' },
    ]);
  });

  it('include a tap on the paused view, which resumes', async () => {
    await openVideo();
    await startPlayback();
    await pressButton('Pause');

    await fireEvent.press(screen.getByText('Paused'));

    expect(listPageCommands()).toEqual([{ type: 'pause' }, { type: 'play' }]);
  });

  it('show the elapsed time and no other number', async () => {
    await openVideo({ durationSec: 300 });

    await reportPosition(64.9, 300);

    expect(screen.getByLabelText('Elapsed time 1:04')).toBeOnTheScreen();
    expect(screen.getByTestId('video-player')).toHaveTextContent(/^\D*1:04\D*$/);
  });

  it('label a mid-roll and cannot seek in it', async () => {
    await openVideo();
    await startPlayback();

    await playAdvertisement();

    expect(screen.getByText('Ad')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Forward 10 seconds' })).toBeDisabled();
  });
});

describe('the background', () => {
  it.each([
    ['loading', () => postPageMessage({ type: 'loaded' })],
    ['an advertisement', playAdvertisement],
    ['the content', startPlayback],
  ])('pauses %s until the viewer resumes', async (_name, reachStatus) => {
    await openVideo();
    await reachStatus();

    await setAppState('background');
    await advanceTime(60_000);
    await setAppState('active');

    expect(listPageCommands()).toEqual([{ type: 'pause' }]);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('repeats the pause for a page that loads afterwards', async () => {
    await openVideo();
    await setAppState('background');

    await startPlayback();

    expect(listPageCommands()).toEqual([{ type: 'pause' }, { type: 'pause' }]);
    expect(isPageShown()).toBe(false);
  });
});

it('keeps the screen awake only during playback', async () => {
  await openVideo();
  expect(mockKeepAwake.isActive).toBe(false);

  await startPlayback();
  expect(mockKeepAwake.isActive).toBe(true);

  await pressButton('Pause');
  expect(mockKeepAwake.isActive).toBe(false);
});
