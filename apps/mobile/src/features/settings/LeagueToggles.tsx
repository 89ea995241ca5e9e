import { LEAGUE_IDS, type LeagueId, LEAGUES } from '@freshice/api-contract';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/useMessages';
import { Panel } from '../../ui/Panel';
import { SwitchRow } from '../../ui/SwitchRow';
import { useSetting, useUpdateSettings } from './useSettings';

export function LeagueToggles(): ReactNode {
  const messages = useMessages();
  const followedLeagues = useSetting('followedLeagues');
  const updateSettings = useUpdateSettings();

  function setIsFollowed(leagueId: LeagueId, isFollowed: boolean): void {
    updateSettings({
      followedLeagues: LEAGUE_IDS.filter((id) =>
        id === leagueId ? isFollowed : followedLeagues.includes(id),
      ),
    });
  }

  return (
    <Panel>
      {LEAGUE_IDS.map((leagueId) => {
        const isFollowed = followedLeagues.includes(leagueId);
        const isLastFollowed = isFollowed && followedLeagues.length === 1;
        return (
          <SwitchRow
            key={leagueId}
            title={LEAGUES[leagueId].name}
            hint={
              isLastFollowed ? messages.settings.lastLeagueHint : messages.leagueRegions[leagueId]
            }
            isOn={isFollowed}
            isDisabled={isLastFollowed}
            onToggle={() => setIsFollowed(leagueId, !isFollowed)}
          />
        );
      })}
    </Panel>
  );
}
