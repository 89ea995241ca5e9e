import { sizes, spacing } from '@freshice/design-tokens';
import type { ComponentPropsWithRef, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Refresh } from '../api/useRefresh';
import { usePalette } from '../theme/ThemeProvider';

type Props = ComponentPropsWithRef<typeof ScrollView> & {
  /** Reserves space for the floating tab bar. */
  hasTabBar?: boolean;
  /** Enables pull to refresh. */
  refresh?: Refresh;
};

export function ScreenScrollView({
  hasTabBar,
  refresh,
  contentContainerStyle,
  ...scrollViewProps
}: Props): ReactNode {
  const palette = usePalette();
  const paddingBottom =
    useSafeAreaInsets().bottom + spacing.xl + (hasTabBar ? sizes.tabBarHeight : 0);

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      refreshControl={
        refresh && (
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.startRefresh}
            tintColor={palette.accent}
            colors={[palette.accent]}
            progressBackgroundColor={palette.surface}
          />
        )
      }
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: sizes.screenGutter,
    paddingTop: spacing.md,
  },
});
