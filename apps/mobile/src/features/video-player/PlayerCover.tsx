import { sizes, spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../../ui/AppText';
import { GlowRule } from '../../ui/GlowRule';
import { Icon } from '../../ui/Icon';
import type { PlayerStatus } from './playerState';

interface Props {
  status: PlayerStatus;
  title: string;
  subtitle: string;
  onResume: () => void;
}

/** The opaque view in front of a page that is not playing. It is empty once the video has ended. */
export function PlayerCover({ status, title, subtitle, onResume }: Props): ReactNode {
  const messages = useMessages();
  const palette = usePalette();
  const isPaused = status === 'paused';

  return (
    <Pressable
      accessible={false}
      disabled={!isPaused}
      onPress={onResume}
      testID="player-cover"
      style={[styles.cover, { backgroundColor: palette.surface }]}
    >
      {status !== 'ended' && (
        <View style={styles.caption}>
          <AppText variant="button" color="accent" isSlanted isCentered>
            {subtitle}
          </AppText>
          <AppText role="heading" variant="heading" isCentered numberOfLines={3}>
            {title}
          </AppText>
          <GlowRule />
          <View aria-live="polite" style={styles.status}>
            {isPaused ? (
              <Icon name="pause" color="textSecondary" />
            ) : (
              <ActivityIndicator aria-hidden color={palette.accent} />
            )}
            <AppText variant="label" color="textSecondary">
              {isPaused ? messages.videoPlayer.paused : messages.common.loading}
            </AppText>
          </View>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  caption: { width: '100%', maxWidth: sizes.maxContentWidth, gap: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
