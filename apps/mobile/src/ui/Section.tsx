import { spacing } from '@freshice/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="label" color="accent" style={styles.title}>
          {title}
        </AppText>
        <View style={[styles.line, { backgroundColor: palette.border }]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  line: { flex: 1, height: StyleSheet.hairlineWidth },
});
