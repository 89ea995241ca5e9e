import { durationsMs, spacing } from '@freshice/design-tokens';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useMessages } from '../i18n/useMessages';
import { usePalette } from '../theme/ThemeProvider';
import { usePanelStyle } from './Panel';

/** A loading state with one pulsing block for each of `blockHeights`. */
export function Skeleton({ blockHeights }: { blockHeights: number[] }): ReactNode {
  const messages = useMessages();
  const panelStyle = usePanelStyle();
  const barStyle = { backgroundColor: usePalette().divider };
  const pulseOpacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulseOpacity.get() }));

  useEffect(() => {
    pulseOpacity.set(
      withRepeat(withTiming(0.5, { duration: durationsMs.skeletonPulse }), -1, true),
    );
  }, [pulseOpacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={messages.common.loading}
      style={[styles.container, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[panelStyle, styles.block, { height }]}>
          <View style={[styles.longBar, barStyle]} />
          <View style={[styles.shortBar, barStyle]} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  block: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  longBar: { width: '55%', height: 10 },
  shortBar: { width: '30%', height: 10 },
});
