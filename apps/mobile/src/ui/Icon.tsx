import createIconSet from '@expo/vector-icons/createIconSet';
import type { Palette } from '@freshice/design-tokens';
import iconFontAsset from '@mdi/font/fonts/materialdesignicons-webfont.ttf';
import type { ReactNode } from 'react';
import { usePalette } from '../theme/ThemeProvider';
import { ICON_GLYPHS } from './iconGlyphs';

export type IconName = keyof typeof ICON_GLYPHS;

const IconSet = createIconSet(ICON_GLYPHS, 'MaterialDesignIcons', iconFontAsset);

export const iconFont = IconSet.font;

interface Props {
  name: IconName;
  color?: keyof Palette;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, color = 'accent', size = 20 }: Props): ReactNode {
  return <IconSet aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
