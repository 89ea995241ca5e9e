import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { subscribeToDeviceState } from './api/connection';
import { type AppRuntime, AppRuntimeContext } from './bootstrap/appRuntime';
import type { AppServices } from './bootstrap/appServices';
import { ErrorBoundary } from './bootstrap/ErrorBoundary';
import { loadAppRuntime } from './bootstrap/loadAppRuntime';
import { scheduleCachePruning } from './bootstrap/scheduleCachePruning';
import { AppNavigation } from './navigation/AppNavigation';
import { ThemeProvider } from './theme/ThemeProvider';
import { Toast } from './ui/Toast';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactNode {
  const [runtime, setRuntime] = useState<AppRuntime>();

  useEffect(() => subscribeToDeviceState(), []);

  useEffect(() => {
    void loadAppRuntime(services).then(setRuntime);
  }, [services]);

  useEffect(() => {
    if (!runtime) return;
    SplashScreen.hide();
    return scheduleCachePruning(runtime);
  }, [runtime]);

  if (!runtime) return null;

  return (
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.cache.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <ErrorBoundary>
                <AppNavigation />
              </ErrorBoundary>
              <Toast />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AppRuntimeContext>
  );
}
