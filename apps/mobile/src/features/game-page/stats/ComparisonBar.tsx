import { skew } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../theme/ThemeProvider';
import type { Matchup } from '../../matchup/matchup';
import { useMatchupAccent } from '../../matchup/useMatchupAccent';

const SEGMENT_COUNT = 16;

interface Props {
  matchup: Matchup;
  firstValue: number;
  secondValue: number;
}

/** One segmented bar, split between the teams' colours in proportion to their values. */
export function ComparisonBar({ matchup, firstValue, secondValue }: Props): ReactNode {
  const palette = usePalette();
  const firstColor = useMatchupAccent(matchup.first, matchup);
  const secondColor = useMatchupAccent(matchup.second, matchup);
  const total = firstValue + secondValue;

  function getSegmentColor(segmentIndex: number): string {
    if (total === 0) return palette.divider;
    return segmentIndex < Math.round((SEGMENT_COUNT * firstValue) / total)
      ? firstColor
      : secondColor;
  }

  return (
    <View style={styles.bar}>
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: getSegmentColor(index) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 8, transform: [{ skewX: skew.segment }] },
});
