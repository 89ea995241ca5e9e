import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../i18n/useMessages';
import { AppText } from './AppText';
import { FixedWidthText } from './FixedWidthText';
import { GlowRule } from './GlowRule';
import { Logo } from './Logo';

/** The logo and the app's name above one line of text. */
export function Wordmark({ caption }: { caption: string }): ReactNode {
  return (
    <View style={styles.wordmark}>
      <Logo width={104} />
      <FixedWidthText role="heading" variant="hero">
        {useMessages().common.appName}
      </FixedWidthText>
      <GlowRule />
      <AppText variant="lead" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
