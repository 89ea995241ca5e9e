import type { ReactNode } from 'react';
import { Image } from 'react-native';
import logoImage from '../../assets/logo.png';
import { usePalette } from '../theme/ThemeProvider';

const HEIGHT_RATIO = 0.6;

export function Logo({ width }: { width: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={logoImage}
      tintColor={usePalette().accent}
      fadeDuration={0}
      style={{ width, height: width * HEIGHT_RATIO }}
    />
  );
}
