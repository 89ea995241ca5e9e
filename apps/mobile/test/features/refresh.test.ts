import { screen } from '@testing-library/react-native';
import { advanceTime, openGame, pressButton, pullToRefresh, setAppState } from '../support/actions';
import { buildGame, buildStanding, OTHER_TEAMS } from '../support/builders';
import { renderApp } from '../support/renderApp';

const MINUTE_MS = 60_000;
const nextNightsGame = buildGame({ id: '2', teams: OTHER_TEAMS, gameDay: '2026-10-25' });

it('refreshes the games every 15 minutes', async () => {
  const { api } = await renderApp({ games: [buildGame({ status: 'live' })] });
  api.games = [buildGame()];

  await advanceTime(14 * MINUTE_MS);
  expect(screen.queryByText('Finished')).toBeNull();
  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Finished')).toBeOnTheScreen();
});

it('refreshes the standings every 15 minutes', async () => {
  const { api } = await renderApp();
  await openGame();
  await pressButton('Columbus Blue Jackets');
  api.standings = [buildStanding({ rank: 3 })];

  await advanceTime(15 * MINUTE_MS);

  expect(screen.getByLabelText('Rank 3')).toBeOnTheScreen();
});

it('refreshes the games on a pull', async () => {
  const { api } = await renderApp({ games: [buildGame({ videos: [] })] });
  api.games = [buildGame()];

  await pullToRefresh('game-list');

  expect(screen.getByText('Recap available')).toBeOnTheScreen();
});

it("shows last night's games when the app returns after a night on another day", async () => {
  const { api } = await renderApp();
  await pressButton('Previous day');
  await setAppState('background');
  api.games.push(nextNightsGame);
  jest.setSystemTime(Date.now() + 24 * 60 * MINUTE_MS);

  await setAppState('active');

  expect(screen.getByText('Penguins')).toBeOnTheScreen();
});

it('keeps a day that was just selected when a newer day gets final games', async () => {
  const { api } = await renderApp();
  await pressButton('Previous day');
  api.games.push(nextNightsGame);

  await pullToRefresh('game-list');

  expect(screen.getByRole('heading', { name: 'Friday 23 October' })).toBeOnTheScreen();
});

it('opens a game with the recap that the list gained since the page was last open', async () => {
  const { api } = await renderApp({ games: [buildGame({ videos: [] })] });
  await openGame();
  await pressButton('Back');
  api.games = [buildGame()];
  await pullToRefresh('game-list');

  await openGame();

  expect(screen.getByRole('button', { name: 'Recap' })).toBeEnabled();
});
