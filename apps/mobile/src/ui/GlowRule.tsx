import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';

export function GlowRule(): ReactNode {
  const { accent, accentGlow, accentTransparent } = usePalette();
  return (
    <LinearGradient
      colors={[accentTransparent, accentGlow, accent, accentGlow, accentTransparent]}
      locations={[0.03, 0.25, 0.5, 0.75, 0.97]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.rule}
    />
  );
}

const styles = StyleSheet.create({
  rule: { height: 2, alignSelf: 'stretch' },
});
