import { getDayInZone } from '@freshice/api-contract';
import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../i18n/useMessages';
import { usePalette } from '../theme/ThemeProvider';
import { useDateFormatter } from '../time/useDateFormatter';
import { useTimeZone } from '../time/useTimeZone';
import { useToday } from '../time/useToday';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner({ updatedAtMs }: { updatedAtMs: number }): ReactNode {
  const messages = useMessages();
  const palette = usePalette();
  const { formatTime, formatDateTime } = useDateFormatter();
  const isFromToday = getDayInZone(updatedAtMs, useTimeZone()) === useToday();
  const updateTime = isFromToday
    ? messages.common.clockTime(formatTime(updatedAtMs))
    : formatDateTime(updatedAtMs);

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, { borderColor: palette.warning }]}
    >
      <Icon name="cloud-off-outline" color="warning" size={18} />
      <AppText variant="caption" color="warning" style={styles.text}>
        {messages.connection.lastUpdated(updateTime)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
