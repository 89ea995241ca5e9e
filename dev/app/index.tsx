import { App, type AppServices, createAppServices } from '@freshice/mobile/src';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { FakePushService } from './fakePushService';
import { previewServices } from './previewServices';

/** The development server runs on the machine that served this bundle. */
function getServerUrl(): string {
  const bundleUrl = new URL(
    Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  return `http://${bundleUrl.hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? bundleUrl.port}`;
}

const pushService = new FakePushService();
// In the debugger's console: pushService.emitMessage({ leagueId: 'nhl', gameId: '…' })
Object.assign(globalThis, { pushService });

const services: AppServices = {
  ...createAppServices(getServerUrl()),
  // Expo Go ignores the app's scheme and link domain.
  buildLinkUrl: (path) => Linking.createURL(path),
  pushService,
  ...(Platform.OS === 'web' && previewServices),
};

registerRootComponent(() => <App services={services} />);
