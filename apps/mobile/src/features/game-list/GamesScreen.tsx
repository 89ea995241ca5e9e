import { LEAGUES } from '@freshice/api-contract';
import { sizes, spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { Header } from '../../ui/Header';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { SlantTabs } from '../../ui/SlantTabs';
import { useSelectedLeague, useSetting, useUpdateSettings } from '../settings/useSettings';
import { LeagueGames } from './LeagueGames';

export function GamesScreen(): ReactNode {
  const messages = useMessages();
  const leagueId = useSelectedLeague();
  const followedLeagues = useSetting('followedLeagues');
  const updateSettings = useUpdateSettings();

  return (
    <Screen>
      <Header title={messages.common.appName} left={<Logo width={34} />} />
      <View style={styles.leagueSwitcher}>
        <SlantTabs
          role="tab"
          label={messages.settings.leagues}
          options={followedLeagues.map((value) => ({ value, label: LEAGUES[value].name }))}
          selectedValue={leagueId}
          onSelect={(selectedLeague) => updateSettings({ selectedLeague })}
        />
      </View>
      <LeagueGames key={leagueId} leagueId={leagueId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  leagueSwitcher: { paddingHorizontal: sizes.screenGutter, paddingTop: spacing.sm },
});
