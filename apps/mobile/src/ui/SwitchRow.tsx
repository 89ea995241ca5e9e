import { opacity } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { panelStyles } from './Panel';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  hint: string;
  isOn: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

/** The whole row is the control. The switch inside it only shows the state. */
export function SwitchRow({ title, hint, isOn, isDisabled, onToggle }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={hint}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onToggle}
      style={panelStyles.row}
    >
      <RowText title={title} hint={hint} />
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? palette.accent : palette.muted },
          isOn && styles.trackOn,
          isDisabled && styles.disabled,
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: palette.onAccent }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: 14 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
  disabled: { opacity: opacity.disabled },
});
