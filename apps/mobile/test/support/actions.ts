import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { device, deviceListeners } from './device';

/** A render can start a storage read or a request whose response causes the next render. */
const RENDER_PASS_COUNT = 5;

/** Advances the fake clock by `durationMs`, then lets the resulting work finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** Opens a game from its row. `matchup` is the start of the row's label. */
export async function openGame(matchup = 'Blue Jackets – Golden Knights') {
  await pressButton(new RegExp(`^${matchup}`));
}

export async function openAndRevealGame(matchup?: string) {
  await openGame(matchup);
  await pressButton('Reveal score');
}

export async function pullToRefresh(scrollViewTestId: 'game-list' | 'game-page') {
  await act(() => screen.getByTestId(scrollViewTestId).props.refreshControl.props.onRefresh());
  await advanceTime();
}

async function emitDeviceEvent(listeners, event) {
  await act(() => [...listeners].forEach((listener) => listener(event)));
  await advanceTime();
}

export async function openLink(url: string) {
  await emitDeviceEvent(deviceListeners.url, { url });
}

export async function setDeviceConnected(isConnected: boolean) {
  device.isConnected = isConnected;
  await emitDeviceEvent(deviceListeners.connection, { isConnected });
}

export async function setAppState(status: 'active' | 'inactive' | 'background') {
  AppState.currentState = status;
  await emitDeviceEvent(deviceListeners.appState, status);
}
