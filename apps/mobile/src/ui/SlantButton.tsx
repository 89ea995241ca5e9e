import { type Palette, sizes, skew, spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'gold' | 'outline' | 'neutral' | 'danger';

const COLORS: Record<
  ButtonVariant | 'disabled',
  { border: keyof Palette; fill?: keyof Palette; text: keyof Palette }
> = {
  primary: { border: 'accent', fill: 'accent', text: 'onAccent' },
  gold: { border: 'goldFill', fill: 'goldFill', text: 'onGoldFill' },
  outline: { border: 'accent', text: 'accent' },
  neutral: { border: 'muted', text: 'text' },
  danger: { border: 'dangerFill', fill: 'dangerFill', text: 'onDarkFill' },
  disabled: { border: 'border', text: 'muted' },
};

interface Props {
  label: string;
  /** A second line, such as the reason why the button is disabled. */
  caption?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SlantButton({
  label,
  caption,
  icon,
  variant = 'outline',
  isDisabled,
  isBusy,
  onPress,
  style,
}: Props): ReactNode {
  const palette = usePalette();
  const { border, fill, text } = COLORS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={caption ? `${label}, ${caption}` : label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View
        style={[
          styles.shape,
          { borderColor: palette[border], backgroundColor: fill && palette[fill] },
        ]}
      />
      {isBusy ? (
        <ActivityIndicator color={palette[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <View style={styles.text}>
        <AppText variant="button" color={text} isSlanted isCentered>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="badge" color={text} isCentered>
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  shape: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.xs,
    right: spacing.xs,
    borderWidth: 1,
    transform: [{ skewX: skew.button }],
  },
  text: { flexShrink: 1 },
});
