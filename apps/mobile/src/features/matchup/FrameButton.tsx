import { type Palette, sizes, spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { FRAME_STROKE_WIDTH } from './MatchFrame';

interface Props {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  color: keyof Palette;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button centred on the bottom edge of the `MatchFrame` that precedes it. */
export function FrameButton({
  label,
  accessibilityLabel = label,
  icon,
  color,
  isDisabled,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[styles.box, { borderColor: palette[color], backgroundColor: palette.background }]}
      >
        <Icon name={icon} color={color} size={16} />
        <AppText variant="button" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'center',
    justifyContent: 'center',
    marginTop: -sizes.minTouchTarget / 2,
    marginBottom: -6,
  },
  box: {
    minHeight: 32,
    minWidth: 168,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: FRAME_STROKE_WIDTH,
    paddingHorizontal: spacing.md,
  },
});
