import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';

const CHAMFER_SIZE = 14;
const DIAMOND_SIDE = CHAMFER_SIZE * Math.SQRT2;

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Fills its parent with an outlined octagon: two crossed rectangles and a quarter diamond in each corner. */
export function ChamferedSurface(): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.tallRectangle, colors]} />
      <View style={[styles.wideRectangle, colors]} />
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.corner, corner]}>
          <View style={[styles.diamond, colors]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tallRectangle: {
    position: 'absolute',
    inset: 0,
    marginHorizontal: CHAMFER_SIZE,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  wideRectangle: {
    position: 'absolute',
    inset: 0,
    marginVertical: CHAMFER_SIZE,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  corner: { position: 'absolute', width: CHAMFER_SIZE, height: CHAMFER_SIZE, overflow: 'hidden' },
  diamond: {
    position: 'absolute',
    top: CHAMFER_SIZE - DIAMOND_SIDE / 2,
    left: CHAMFER_SIZE - DIAMOND_SIDE / 2,
    width: DIAMOND_SIDE,
    height: DIAMOND_SIDE,
    borderWidth: 1,
    transform: [{ rotate: '45deg' }],
  },
});
