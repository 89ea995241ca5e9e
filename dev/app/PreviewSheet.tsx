import { sizes } from '@freshice/design-tokens';
import { usePalette } from '@freshice/mobile/src';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

/** Draws the scrim and the bottom position that a native sheet has on a phone. */
export function PreviewSheet({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={[styles.fill, { backgroundColor: usePalette().scrim }]}>
      <Pressable onPress={() => navigation.goBack()} style={styles.fill} />
      <View style={styles.sheet}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
});
