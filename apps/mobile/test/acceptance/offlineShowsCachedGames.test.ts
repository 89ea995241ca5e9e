import { screen } from '@testing-library/react-native';
import { openGame } from '../support/actions';
import { device } from '../support/device';
import { renderApp } from '../support/renderApp';

beforeEach(async () => {
  const { api, restartApp } = await renderApp();
  api.isUnavailable = true;
  device.isConnected = false;
  jest.setSystemTime(Date.now() + 3_600_000);
  await restartApp();
});

it('shows the cached games with the time of the last update', () => {
  expect(screen.getByText('No connection. Last updated 07:12.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Blue Jackets – Golden Knights, 19:00, Finished')).toBeOnTheScreen();
});

it("disables a row's recap button", () => {
  expect(screen.getByRole('button', { name: /^No connection/ })).toBeDisabled();
});

it("disables the game page's video button", async () => {
  await openGame();

  expect(screen.getByRole('button', { name: 'Recap, No connection' })).toBeDisabled();
});
