import { spacing } from '@freshice/design-tokens';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { AppText } from '../../ui/AppText';
import { BackButton, Header } from '../../ui/Header';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { Section } from '../../ui/Section';
import { Wordmark } from '../../ui/Wordmark';

export function AboutScreen(): ReactNode {
  const { about, common } = useMessages();
  const sections = [
    { title: about.independence, text: common.nonAffiliation },
    { title: about.videos, text: about.videosDescription },
    { title: about.privacy, text: about.privacyDescription },
  ];

  return (
    <Screen>
      <Header title={about.title} left={<BackButton />} />
      <ScreenScrollView>
        <Wordmark caption={about.version(Constants.expoConfig?.version ?? '')} />
        {sections.map(({ title, text }) => (
          <Section key={title} title={title}>
            <Panel>
              <AppText style={styles.text}>{text}</AppText>
            </Panel>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.md },
});
