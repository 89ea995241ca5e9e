import { skew, spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { FixedWidthText } from './FixedWidthText';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** `tab` switches the content below; `radio` chooses a setting. */
  role: 'tab' | 'radio';
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SlantTabs<Value extends string>({
  role,
  label,
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactNode {
  const palette = usePalette();
  const selectedStyle = {
    backgroundColor: palette.accent,
    boxShadow: `0 0 10px ${palette.accentGlow}`,
  };

  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onSelect(option.value)}
            style={styles.tab}
          >
            <View
              style={[styles.shape, { borderColor: palette.accent }, isSelected && selectedStyle]}
            />
            <FixedWidthText
              variant="button"
              color={isSelected ? 'onAccent' : 'accent'}
              isSlanted
              isCentered
              style={styles.label}
            >
              {option.label}
            </FixedWidthText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tab: { flex: 1, justifyContent: 'center', paddingHorizontal: 10 },
  shape: {
    position: 'absolute',
    inset: spacing.xs,
    borderWidth: 1,
    transform: [{ skewX: skew.badge }],
  },
  label: { fontSize: 12, letterSpacing: 1 },
});
