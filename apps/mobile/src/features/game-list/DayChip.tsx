import { parseDay } from '@freshice/api-contract';
import { sizes, spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { usePalette } from '../../theme/ThemeProvider';
import { useDateFormatter } from '../../time/useDateFormatter';
import { AppText } from '../../ui/AppText';
import { FixedWidthText } from '../../ui/FixedWidthText';
import { Touchable } from '../../ui/Touchable';

interface Props {
  day: string;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

export function DayChip({ day, isSelected, isToday, onPress }: Props): ReactNode {
  const { today } = useMessages().games;
  const palette = usePalette();
  const { formatDay } = useDateFormatter();
  const circleColors = isSelected
    ? {
        backgroundColor: palette.selectedFill,
        borderColor: palette.selectedBorder,
        boxShadow: `0 0 12px ${palette.selectedGlow}`,
      }
    : { backgroundColor: palette.surface, borderColor: isToday ? palette.gold : palette.border };

  return (
    <Touchable
      aria-label={formatDay(day, 'long')}
      accessibilityHint={isToday ? today : undefined}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.chip}
    >
      <FixedWidthText variant="label" color="textSecondary" style={styles.weekday}>
        {isToday ? today : formatDay(day, 'weekday')}
      </FixedWidthText>
      <View style={[styles.circle, circleColors]}>
        <AppText variant="rowTitle" color={isSelected ? 'onDarkFill' : 'text'}>
          {parseDay(day).getDate()}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1, alignItems: 'center', gap: spacing.xs },
  weekday: { letterSpacing: 0.4 },
  circle: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.minTouchTarget / 2,
    borderWidth: 2,
  },
});
