import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../theme/ThemeProvider';

/** The stripe on the left edge of a power-play goal and of the penalty that caused it. */
export function PowerPlayMarker(): ReactNode {
  return <View style={[styles.marker, { backgroundColor: usePalette().goldFill }]} />;
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
});
