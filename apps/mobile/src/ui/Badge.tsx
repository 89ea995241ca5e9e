import { type Palette, skew } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface Props {
  label: string;
  color?: keyof Palette;
  fill?: keyof Palette;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, color = 'text', fill, style }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.badge,
        { borderColor: palette[fill ?? 'border'], backgroundColor: fill && palette[fill] },
        style,
      ]}
    >
      <AppText variant="badge" color={color} isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderWidth: 1,
    paddingHorizontal: 6,
    paddingVertical: 1,
    transform: [{ skewX: skew.badge }],
  },
});
