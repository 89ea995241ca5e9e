import { sizes } from '@freshice/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import darkTexture from '../../assets/texture-dark.png';
import lightTexture from '../../assets/texture-light.png';
import { usePalette, useThemeName } from '../theme/ThemeProvider';

/** The textured background and a centred column below the status bar. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const texture = useThemeName() === 'dark' ? darkTexture : lightTexture;
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      <Image source={texture} resizeMode="repeat" fadeDuration={0} style={styles.texture} />
      <View style={[styles.column, { paddingTop: insets.top }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  texture: { position: 'absolute', width: '100%', height: '100%' },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
});
