import { sizes, spacing } from '@freshice/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../../i18n/useMessages';
import { usePalette } from '../../theme/ThemeProvider';
import { IconButton } from '../../ui/IconButton';

interface Props {
  onClose: () => void;
  /** Without controls, `children` are a message and not a picture, and fill the available space. */
  controls?: ReactNode;
}

const BAR_SIZE = sizes.minTouchTarget + 2 * spacing.sm;
const PICTURE_ASPECT_RATIO = 16 / 9;
/** YouTube requires a player of at least 200 by 200 pixels. */
const MIN_PICTURE_HEIGHT = 200;

/** Places the close button and the controls beside the picture, so that nothing overlaps it. */
export function PlayerLayout({ onClose, controls, children }: PropsWithChildren<Props>): ReactNode {
  const messages = useMessages();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isPortrait = height >= width;
  const styles = isPortrait ? portraitStyles : landscapeStyles;
  // In portrait the picture has a fixed height, and the bars centre it by sharing the rest.
  const isLetterboxed = isPortrait && controls !== undefined;
  const pictureHeight = Math.max(width / PICTURE_ASPECT_RATIO, MIN_PICTURE_HEIGHT);

  return (
    <View
      testID="video-player"
      onAccessibilityEscape={onClose}
      style={[
        styles.screen,
        {
          backgroundColor: palette.surface,
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <View style={[styles.closeBar, isLetterboxed && sharedStyles.flexible]}>
        <IconButton icon="close" label={messages.videoPlayer.close} onPress={onClose} />
      </View>
      <View style={isLetterboxed ? { height: pictureHeight } : sharedStyles.flexible}>
        {children}
      </View>
      <View style={[styles.controlBar, isLetterboxed && sharedStyles.flexible]}>{controls}</View>
    </View>
  );
}

const sharedStyles = StyleSheet.create({
  flexible: { flex: 1 },
});

const landscapeStyles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  closeBar: { width: BAR_SIZE, alignItems: 'center', paddingTop: spacing.md },
  controlBar: { width: BAR_SIZE, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});

const portraitStyles = StyleSheet.create({
  screen: { flex: 1 },
  closeBar: { alignItems: 'flex-start', padding: spacing.sm },
  controlBar: {
    minHeight: BAR_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    rowGap: spacing.lg,
    paddingTop: spacing.xl,
  },
});
