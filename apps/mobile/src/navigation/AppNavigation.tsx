import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePalette, useThemeName } from '../theme/ThemeProvider';
import { RootStack } from './RootStack';
import type { RootStackParams } from './types';
import { useGameLinks } from './useGameLinks';

export function AppNavigation(): ReactNode {
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const initialState = useGameLinks(navigationRef);
  const palette = usePalette();

  const theme: Theme = {
    dark: useThemeName() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.dangerFill,
    },
  };

  return (
    <NavigationContainer ref={navigationRef} initialState={initialState} theme={theme}>
      <RootStack />
    </NavigationContainer>
  );
}
