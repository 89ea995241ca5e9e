import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { App, createAppServices } from '../../src';
import { advanceTime } from './actions';
import { buildGame } from './builders';
import { FakeApiClient } from './fakeApiClient';

export const SERVER_URL = 'https://freshice.example';

/**
 * Launches the whole app, with its real navigator, stores and cache. The API client, the share
 * sheet and the native modules are fakes. `settings: null` is a fresh install.
 */
export async function renderApp({
  games = [buildGame()],
  standings = [],
  api = new FakeApiClient(games, standings),
  settings = {},
  pushService = undefined,
} = {}) {
  if (settings) {
    const state = { hasCompletedWelcome: true, ...settings };
    await AsyncStorage.setItem('freshice.settings', JSON.stringify({ version: 1, state }));
  }

  const shareMessage = jest.fn(async () => undefined);
  const services = { ...createAppServices(SERVER_URL), apiClient: api, shareMessage, pushService };

  async function launchApp() {
    await render(<App services={services} />);
    await advanceTime();
  }

  /** Keeps only what is in device storage. */
  async function restartApp() {
    await screen.unmount();
    // Discards the pending timers of the old process and keeps the current time.
    jest.useFakeTimers({ now: Date.now() });
    await launchApp();
  }

  await launchApp();
  return { api, shareMessage, restartApp };
}
