import { createContext, use } from 'react';
import type { Queries } from '../api/queries';
import type { ResponseCache } from '../api/responseCache';
import type { RevealStore } from '../features/reveal/revealStore';
import type { SettingsStore } from '../features/settings/settingsStore';
import type { ToastStore } from '../ui/toastStore';
import type { AppServices } from './appServices';

/** The objects that are created once per launch. */
export interface AppRuntime {
  services: AppServices;
  cache: ResponseCache;
  queries: Queries;
  settingsStore: SettingsStore;
  revealStore: RevealStore;
  toastStore: ToastStore;
  /** The URL that launched the app, if any. */
  initialUrl: string | null;
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime was called outside AppRuntimeContext');
  return runtime;
}
