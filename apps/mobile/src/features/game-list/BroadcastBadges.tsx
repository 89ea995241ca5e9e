import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';

export function BroadcastBadges({ names }: { names: string[] }): ReactNode {
  if (names.length === 0) return null;
  return (
    <View style={styles.badges}>
      {names.map((name) => (
        <Badge key={name} label={name} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
