import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { FixedWidthText } from './FixedWidthText';

export function StatTiles({ stats }: { stats: { label: string; value: number }[] }): ReactNode {
  const palette = usePalette();
  const colors = { borderColor: palette.border, backgroundColor: palette.surfaceAccent };

  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label} ${value}`} style={[styles.tile, colors]}>
          <FixedWidthText variant="label" color="textSecondary">
            {label}
          </FixedWidthText>
          <AppText variant="largeValue">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: 82,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    padding: spacing.xs,
  },
});
