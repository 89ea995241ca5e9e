import { sizes, spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { Section } from '../../ui/Section';
import { SlantButton } from '../../ui/SlantButton';
import { Wordmark } from '../../ui/Wordmark';
import { LanguageRow } from '../settings/LanguageRow';
import { LeagueToggles } from '../settings/LeagueToggles';
import { useUpdateSettings } from '../settings/useSettings';

export function WelcomeScreen(): ReactNode {
  const { welcome, common } = useMessages();
  const updateSettings = useUpdateSettings();

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.choices}>
          <Wordmark caption={welcome.tagline} />
          <Section title={welcome.leagues}>
            <LeagueToggles />
          </Section>
          <Panel>
            <LanguageRow />
          </Panel>
          <AppText variant="caption" color="textSecondary" isCentered style={styles.statement}>
            {common.nonAffiliation}
          </AppText>
        </View>
        <SlantButton
          variant="primary"
          label={welcome.showGames}
          onPress={() => updateSettings({ hasCompletedWelcome: true })}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  statement: { padding: sizes.screenGutter },
});
