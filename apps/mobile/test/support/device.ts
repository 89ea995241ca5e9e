import { AppState } from 'react-native';

const DEFAULT_DEVICE = {
  languageCode: 'en',
  regionCode: 'US',
  timeZone: 'America/New_York',
  uses24hourClock: true,
  isConnected: true,
  initialUrl: null as string | null,
};

/** The simulated phone. Set its fields before `renderApp`. */
export const device = { ...DEFAULT_DEVICE };

export const deviceListeners = { url: new Set(), connection: new Set(), appState: new Set() };

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function resetDevice() {
  Object.assign(device, DEFAULT_DEVICE);
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => addListener(deviceListeners.appState, listener));
}

export const localizationMock = { getLocales: () => [device], useCalendars: () => [device] };

export const linkingMock = {
  getInitialURL: async () => device.initialUrl,
  addEventListener: (_type, listener) => addListener(deviceListeners.url, listener),
};

export const netInfoMock = {
  configure: jest.fn(),
  addEventListener: (listener) => {
    listener({ isConnected: device.isConnected });
    return addListener(deviceListeners.connection, listener).remove;
  },
};
