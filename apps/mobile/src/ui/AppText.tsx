import { type Palette, skew, type TextVariant, typeScale } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  isSlanted?: boolean;
  isCentered?: boolean;
}

/** Sentences wrap, so they follow the system text size further than labels in fixed columns do. */
const MAX_SENTENCE_SCALE = 2;
const MAX_LABEL_SCALE = 1.35;

export function AppText({
  variant = 'body',
  color = 'text',
  isSlanted,
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const palette = usePalette();
  const typeStyle = typeScale[variant];
  return (
    <Text
      maxFontSizeMultiplier={'fontFamily' in typeStyle ? MAX_LABEL_SCALE : MAX_SENTENCE_SCALE}
      style={[
        typeStyle,
        { color: palette[color] },
        isSlanted && styles.slanted,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  slanted: { transform: [{ skewX: skew.text }] },
  centered: { textAlign: 'center' },
});
