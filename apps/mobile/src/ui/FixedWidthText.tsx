import { sizes } from '@freshice/design-tokens';
import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from './AppText';

/** Every layout fits this window width at the default text size. */
const MIN_WINDOW_WIDTH = 320;

/**
 * Text in a column that cannot widen. It follows the system text size as far as the window allows.
 * `adjustsFontSizeToFit` is no substitute: with a `lineHeight`, iOS can shrink text that fits to 4 pt.
 */
export function FixedWidthText(props: ComponentProps<typeof AppText>): ReactNode {
  const { width, height } = useWindowDimensions();
  const contentWidth = Math.min(width, height, sizes.maxContentWidth);
  return (
    <AppText maxFontSizeMultiplier={Math.max(1, contentWidth / MIN_WINDOW_WIDTH)} {...props} />
  );
}
