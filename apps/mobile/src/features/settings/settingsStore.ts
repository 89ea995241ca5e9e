import {
  LEAGUE_IDS,
  type LeagueId,
  leagueIdSchema,
  TV_REGIONS,
  type TvRegion,
} from '@freshice/api-contract';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import { LANGUAGE_CODES, type LanguageCode } from '../../i18n/languages';
import { loadPersistedStore } from '../../storage/loadPersistedStore';
import { isSupportedTimeZone } from '../../time/timeZones';

export const MATCHUP_ORDERS = ['homeAway', 'awayAtHome'] as const;
export const DAY_MODES = ['league', 'calendar'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const DEVICE_TIME_ZONE = 'device';

export interface Settings {
  hasCompletedWelcome: boolean;
  /** Never empty. */
  followedLeagues: LeagueId[];
  /** May name an unfollowed league. Read it through `useSelectedLeague`. */
  selectedLeague: LeagueId;
  matchupOrder: (typeof MATCHUP_ORDERS)[number];
  /** An IANA zone, or `DEVICE_TIME_ZONE`. */
  timeZone: string;
  dayMode: (typeof DAY_MODES)[number];
  theme: (typeof THEMES)[number];
  language: LanguageCode;
  tvRegion: TvRegion;
}

export type SettingsStore = StoreApi<Settings>;

/** Each field falls back to its default separately, so one invalid value loses no other setting. */
function createSettingsSchema(): z.ZodType<Settings> {
  const [deviceLocale] = getLocales();
  const deviceLanguage = LANGUAGE_CODES.find((code) => code === deviceLocale.languageCode);
  const deviceRegion = TV_REGIONS.find((region) => region === deviceLocale.regionCode);

  return z.object({
    hasCompletedWelcome: z.boolean().catch(false),
    followedLeagues: z
      .array(leagueIdSchema)
      .min(1)
      .catch([...LEAGUE_IDS]),
    selectedLeague: leagueIdSchema.catch('nhl'),
    matchupOrder: z.enum(MATCHUP_ORDERS).catch('homeAway'),
    timeZone: z.string().refine(isSupportedTimeZone).catch(DEVICE_TIME_ZONE),
    dayMode: z.enum(DAY_MODES).catch('league'),
    theme: z.enum(THEMES).catch('system'),
    language: z.enum(LANGUAGE_CODES).catch(deviceLanguage ?? 'en'),
    tvRegion: z.enum(TV_REGIONS).catch(deviceRegion ?? 'FI'),
  });
}

export function loadSettingsStore(onSaveError: () => void): Promise<SettingsStore> {
  return loadPersistedStore({
    storageKey: 'freshice.settings',
    version: 1,
    schema: createSettingsSchema(),
    onSaveError,
  });
}
