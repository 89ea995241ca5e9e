import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Palette } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { usePalette } from '../theme/ThemeProvider';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  color?: keyof Palette;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, color = 'accent', size = 20 }: Props): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
