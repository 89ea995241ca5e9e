import { durationsMs } from '@freshice/design-tokens';
import { useIsFocused } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../theme/ThemeProvider';

interface Props {
  isCovered: boolean;
  /** The score as a screen reader says it. Undefined until the result has loaded. */
  announcement: string | undefined;
}

/**
 * Plays the reveal's flash, haptic and announcement when a covered page first shows its score.
 * A reveal during a recap waits until the player has closed.
 */
export function RevealFlash({ isCovered, announcement }: Props): ReactNode {
  const palette = usePalette();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isFeedbackPending = useRef(false);
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  useEffect(() => {
    if (isCovered) isFeedbackPending.current = true;
    if (!isFeedbackPending.current || !isFocused || announcement === undefined) return;
    isFeedbackPending.current = false;

    AccessibilityInfo.announceForAccessibility(announcement);
    impactAsync(ImpactFeedbackStyle.Medium).catch(console.warn);
    if (isMotionReduced) return;
    flashOpacity.set(
      withSequence(
        withTiming(1, { duration: durationsMs.revealFlashIn }),
        withTiming(0, { duration: durationsMs.revealFlashOut }),
      ),
    );
  }, [announcement, flashOpacity, isCovered, isFocused, isMotionReduced]);

  return (
    <Animated.View style={[styles.flash, { backgroundColor: palette.accentGlow }, flashStyle]} />
  );
}

const styles = StyleSheet.create({
  flash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
