import type { LeagueId } from '@freshice/api-contract';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import type { Settings } from './settingsStore';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useAppRuntime().settingsStore, (settings) => settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useAppRuntime().settingsStore.setState;
}

/** The selected league, or the first followed one once the selected league is unfollowed. */
export function useSelectedLeague(): LeagueId {
  const followedLeagues = useSetting('followedLeagues');
  const selectedLeague = useSetting('selectedLeague');
  return followedLeagues.includes(selectedLeague)
    ? selectedLeague
    : (followedLeagues[0] ?? selectedLeague);
}
