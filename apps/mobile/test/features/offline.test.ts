import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  openAndRevealGame,
  openGame,
  pressButton,
  pullToRefresh,
  setDeviceConnected,
} from '../support/actions';
import { buildGame, OTHER_TEAMS } from '../support/builders';
import { FakeApiClient } from '../support/fakeApiClient';
import { renderApp } from '../support/renderApp';

const BANNER_TEXT = /^No connection\. Last updated/;

it('shows the banner over the cached day when a request fails', async () => {
  const { api } = await renderApp();
  api.isUnavailable = true;

  await pullToRefresh('game-list');

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Blue Jackets')).toBeOnTheScreen();
});

it('shows the banner as soon as the device loses its network', async () => {
  await renderApp();

  await setDeviceConnected(false);

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

it.each([
  ['a pull to refresh', () => pullToRefresh('game-list')],
  ['the next 15-minute refresh', () => advanceTime(15 * 60_000)],
  ['a reconnection', () => setDeviceConnected(true)],
])('enables videos again after %s', async (_name, triggerRefresh) => {
  const { api } = await renderApp();
  api.isUnavailable = true;
  await pullToRefresh('game-list');
  api.isUnavailable = false;

  await triggerRefresh();

  expect(screen.getByRole('button', { name: /^Recap available/ })).toBeEnabled();
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('adds the date when the last update was on an earlier day', async () => {
  const { api, restartApp } = await renderApp();
  api.isUnavailable = true;
  jest.setSystemTime(Date.parse('2026-11-10T12:00:00Z'));

  await restartApp();

  expect(screen.getByText('No connection. Last updated Sun 25 Oct, 07:12.')).toBeOnTheScreen();
});

it("shows a revealed game's cached page after a restart", async () => {
  const { api, restartApp } = await renderApp();
  await openAndRevealGame();
  api.isUnavailable = true;

  await restartApp();
  await openGame();

  expect(screen.getByText('2 – 1')).toBeOnTheScreen();
  expect(screen.getByText('Adam Fantilli')).toBeOnTheScreen();
});

it('keeps a day that is no longer the latest', async () => {
  const { api, restartApp } = await renderApp();
  api.games.push(buildGame({ id: '2', teams: OTHER_TEAMS, gameDay: '2026-10-26' }));
  await pullToRefresh('game-list');
  api.isUnavailable = true;
  await restartApp();

  await pressButton('Saturday 24 October');

  expect(screen.getByText('Blue Jackets')).toBeOnTheScreen();
});

it('offers Retry when nothing is cached', async () => {
  const api = new FakeApiClient([buildGame()]);
  api.isUnavailable = true;
  await renderApp({ api });
  expect(screen.getByText('Could not load the games')).toBeOnTheScreen();

  api.isUnavailable = false;
  await pressButton('Retry');

  expect(screen.getByText('Blue Jackets')).toBeOnTheScreen();
});
