import { darkPalette } from '@freshice/design-tokens';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { RootScreenProps } from '../../navigation/types';
import { ThemeContext } from '../../theme/ThemeProvider';
import { VideoPlayer } from './VideoPlayer';

export const videoPlayerScreenOptions: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  orientation: 'landscape',
  // On iOS a modal controls the status bar itself, and ignores the `StatusBar` component.
  statusBarHidden: true,
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
  contentStyle: { backgroundColor: darkPalette.surface },
};

export function VideoPlayerScreen({
  navigation,
  route,
}: RootScreenProps<'VideoPlayer'>): ReactNode {
  const closePlayer = useCallback(() => {
    // A second call, from a double tap or the video's end, would pop the page beneath.
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  return (
    <ThemeContext value="dark">
      <StatusBar hidden style="light" />
      {/* A native modal is outside the root provider's view, whose insets stay those of portrait. */}
      <SafeAreaProvider>
        <VideoPlayer key={route.params.video.embedUrl} {...route.params} onClose={closePlayer} />
      </SafeAreaProvider>
    </ThemeContext>
  );
}
