import AsyncStorage from '@react-native-async-storage/async-storage';
import { NOW } from './support/builders';
import { resetDevice } from './support/device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => jest.requireActual('./support/webViewMock'));
jest.mock(
  '@react-native-community/netinfo',
  () => jest.requireActual('./support/device').netInfoMock,
);
jest.mock('expo-linking', () => jest.requireActual('./support/device').linkingMock);
jest.mock('expo-localization', () => jest.requireActual('./support/device').localizationMock);
// Metro resolves an asset to a numeric id.
jest.mock('@mdi/font/fonts/materialdesignicons-webfont.ttf', () => 1);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  resetDevice();
  await AsyncStorage.clear();
});
