import { darkPalette, lightPalette, type Palette } from '@freshice/design-tokens';
import { StatusBar } from 'expo-status-bar';
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';
import { useSetting } from '../features/settings/useSettings';

export type ThemeName = 'dark' | 'light';

export const ThemeContext = createContext<ThemeName>('dark');

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeSetting = useSetting('theme');
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = themeSetting === 'system' ? systemTheme : themeSetting;

  return (
    <ThemeContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function usePalette(): Palette {
  return useThemeName() === 'dark' ? darkPalette : lightPalette;
}
