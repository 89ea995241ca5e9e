import { durationsMs, sizes, spacing } from '@freshice/design-tokens';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppRuntime } from '../bootstrap/appRuntime';
import { useMessages } from '../i18n/useMessages';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

export function Toast(): ReactNode {
  const { toastStore } = useAppRuntime();
  const toast = useStore(toastStore, (state) => state.toast);
  const { toasts } = useMessages();
  const palette = usePalette();
  const bottom = useSafeAreaInsets().bottom + sizes.tabBarHeight + spacing.xl;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toasts[toast.messageKey]);
    const timer = setTimeout(() => toastStore.setState({ toast: null }), durationsMs.toastVisible);
    return () => clearTimeout(timer);
  }, [toast, toasts, toastStore]);

  if (!toast) return null;

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.toastFade)}
      exiting={FadeOut.duration(durationsMs.toastFade)}
      style={[
        styles.toast,
        { bottom, backgroundColor: palette.accent, boxShadow: `0 0 16px ${palette.accentGlow}` },
      ]}
    >
      <AppText role="alert" variant="rowTitle" color="onAccent" isCentered>
        {toasts[toast.messageKey]}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
});
