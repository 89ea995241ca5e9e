import { sizes, spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../../i18n/useMessages';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SlantButton } from '../../ui/SlantButton';
import { Wordmark } from '../../ui/Wordmark';
import { LanguageRow } from '../settings/LanguageRow';
import { LeagueToggles } from '../settings/LeagueToggles';
import { useUpdateSettings } from '../settings/useSettings';

export function WelcomeScreen(): ReactNode {
  const { welcome, common } = useMessages();
  const updateSettings = useUpdateSettings();
  const marginBottom = useSafeAreaInsets().bottom + spacing.md;

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.choices}>
        <Wordmark caption={welcome.tagline} />
        <Section title={welcome.leagues}>
          <LeagueToggles />
        </Section>
        <Panel>
          <LanguageRow />
        </Panel>
        <AppText variant="caption" color="textSecondary" isCentered>
          {common.nonAffiliation}
        </AppText>
      </ScrollView>
      <SlantButton
        variant="primary"
        label={welcome.showGames}
        onPress={() => updateSettings({ hasCompletedWelcome: true })}
        style={[styles.action, { marginBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.screenGutter,
  },
  action: { marginHorizontal: sizes.screenGutter, marginTop: spacing.sm },
});
