import {
  addEventListener as addNetInfoListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { NotFoundError } from './apiClient';

/** Makes queries refresh on reconnection and on return to the foreground. Returns an unsubscribe function. */
export function subscribeToDeviceState(): () => void {
  // API responses already show whether the server is reachable. NetInfo's probe would poll Google.
  configureNetInfo({ reachabilityShouldRun: () => false });

  const unsubscribeFromNetInfo = addNetInfoListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
  });

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

/** Marks the app offline when `request` fails, and online when it succeeds. */
export async function trackConnection<Body>(
  request: Promise<Body>,
  signal: AbortSignal,
): Promise<Body> {
  try {
    const body = await request;
    onlineManager.setOnline(true);
    return body;
  } catch (error) {
    if (!signal.aborted && !(error instanceof NotFoundError)) onlineManager.setOnline(false);
    throw error;
  }
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** True while the device has no network, or since the latest request failed. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => !onlineManager.isOnline());
}
