import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  advanceTime,
  openAndRevealGame,
  openGame,
  openLink,
  pressButton,
  pressControl,
} from '../support/actions';
import { buildGame, GAME_ID } from '../support/builders';
import { device } from '../support/device';
import { FakeApiClient } from '../support/fakeApiClient';
import { renderApp, SERVER_URL } from '../support/renderApp';

const GAME_URL = `${SERVER_URL}/game/nhl/${GAME_ID}`;

describe.each([
  [
    'on a cold start',
    async (url, options) => {
      device.initialUrl = url;
      await renderApp(options);
    },
  ],
  [
    'while running',
    async (url, options) => {
      await renderApp(options);
      await openLink(url);
    },
  ],
])('a link %s', (_name, renderWithLink) => {
  it.each([GAME_URL, `freshice://game/NHL/${GAME_ID}/?utm_source=chat`])(
    'opens %s covered',
    async (url) => {
      await renderWithLink(url);

      expect(screen.getByText('Covered')).toBeOnTheScreen();
    },
  );

  it('opens the game before Welcome, which follows on leaving it', async () => {
    await renderWithLink(GAME_URL, { settings: null });
    expect(screen.getByText('Covered')).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Show games' })).toBeOnTheScreen();
  });

  it('opens a game of an unfollowed league', async () => {
    await renderWithLink(GAME_URL, { settings: { followedLeagues: ['shl'] } });

    expect(screen.getByText('Covered')).toBeOnTheScreen();
  });

  it.each(['freshice://game/nhl/404', 'freshice://game/khl/1'])(
    'opens Games with "Game not found" for %s',
    async (url) => {
      await renderWithLink(url);

      expect(screen.getByText('Game not found')).toBeOnTheScreen();
      expect(screen.getByRole('tab', { name: 'Games' })).toBeSelected();
    },
  );

  it('offers Retry without a connection', async () => {
    const api = new FakeApiClient([buildGame()]);
    api.isUnavailable = true;
    await renderWithLink(GAME_URL, { api });
    api.isUnavailable = false;

    await pressButton('Retry');

    expect(screen.getByText('Covered')).toBeOnTheScreen();
  });
});

it('leaves Settings for Games when the linked game is unknown', async () => {
  await renderApp();
  await pressControl('tab', 'Settings');

  await openLink('freshice://game/nhl/404');

  expect(screen.getByRole('tab', { name: 'Games' })).toBeSelected();
});

it('opens a game that was unknown when its link was first opened', async () => {
  const { api } = await renderApp({ games: [] });
  await openLink(GAME_URL);
  api.games = [buildGame()];

  await openLink(GAME_URL);

  expect(screen.getByText('Covered')).toBeOnTheScreen();
});

describe('a link to a game that is revealed on this device', () => {
  beforeEach(async () => {
    await renderApp();
    await openAndRevealGame();
    await openLink(GAME_URL);
  });

  it('opens covered', () => {
    expect(screen.getByText('Covered')).toBeOnTheScreen();
    expect(screen.queryByText('2 – 1')).toBeNull();
  });

  it('shows the result after "Reveal score"', async () => {
    await pressButton('Reveal score');

    expect(screen.getByText('2 – 1')).toBeOnTheScreen();
  });

  it('keeps the game revealed in the list', async () => {
    await pressButton('Back');

    expect(screen.getByText('2 – 1')).toBeOnTheScreen();
  });
});

it('copies the link', async () => {
  await renderApp();
  await openGame();

  await pressButton('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith(GAME_URL);
  expect(screen.getByText('Link copied')).toBeOnTheScreen();
});

it('says so when the share sheet fails', async () => {
  const { shareMessage } = await renderApp();
  shareMessage.mockRejectedValue(new Error('No activity handles the intent'));
  await openGame();

  await pressButton('Share');

  expect(screen.getByText(/^Could not share the link/)).toBeOnTheScreen();
});

it('registers for push messages and opens their game covered', async () => {
  const pushService = { register: jest.fn(async () => undefined), onMessage: jest.fn() };
  await renderApp({ pushService });
  const [deliverMessage] = pushService.onMessage.mock.lastCall;

  await act(() => deliverMessage({ leagueId: 'nhl', gameId: GAME_ID }));
  await advanceTime();

  expect(pushService.register).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Covered')).toBeOnTheScreen();
});
