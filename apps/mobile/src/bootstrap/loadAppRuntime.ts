import * as Linking from 'expo-linking';
import { createQueries } from '../api/queries';
import { createResponseCache } from '../api/responseCache';
import { loadRevealStore } from '../features/reveal/revealStore';
import { loadSettingsStore } from '../features/settings/settingsStore';
import { loadFonts } from '../theme/loadFonts';
import { createToastStore, showToast } from '../ui/toastStore';
import type { AppRuntime } from './appRuntime';
import type { AppServices } from './appServices';

/** Loads what the first screen needs. It makes no API request. */
export async function loadAppRuntime(services: AppServices): Promise<AppRuntime> {
  const toastStore = createToastStore();
  const showSaveError = (): void => showToast(toastStore, 'saveFailed');

  const [settingsStore, revealStore, initialUrl] = await Promise.all([
    loadSettingsStore(showSaveError),
    loadRevealStore(showSaveError),
    Linking.getInitialURL(),
    // The app is usable in the system font, so a font error must not keep the splash screen up.
    loadFonts().catch(console.warn),
  ]);

  const cache = createResponseCache();
  const queries = createQueries(services.apiClient, cache);
  return { services, cache, queries, settingsStore, revealStore, toastStore, initialUrl };
}
