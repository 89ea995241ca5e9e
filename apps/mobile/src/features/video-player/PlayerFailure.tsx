import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { SlantButton } from '../../ui/SlantButton';
import { StatusMessage } from '../../ui/StatusMessage';

interface Props {
  onRetry: () => void;
  /** Undefined if the league's player would fail in the same way. */
  onShowLeaguePlayer: (() => void) | undefined;
}

export function PlayerFailure({ onRetry, onShowLeaguePlayer }: Props): ReactNode {
  const { common, videoPlayer } = useMessages();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(videoPlayer.unavailable);
  }, [videoPlayer.unavailable]);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <StatusMessage
        icon="video-off-outline"
        title={videoPlayer.unavailable}
        description={videoPlayer.unavailableHint}
      >
        <SlantButton label={common.retry} icon="refresh" variant="primary" onPress={onRetry} />
        {onShowLeaguePlayer && (
          <SlantButton
            label={videoPlayer.showLeaguePlayer}
            caption={videoPlayer.leaguePlayerWarning}
            variant="neutral"
            onPress={onShowLeaguePlayer}
          />
        )}
      </StatusMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
