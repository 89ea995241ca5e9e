import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { AppText } from '../../ui/AppText';
import { FixedWidthText } from '../../ui/FixedWidthText';
import { IconButton } from '../../ui/IconButton';
import { canSeek, getElapsedSec } from './playerState';
import type { Player } from './usePlayer';

const SEEK_STEP_SEC = 10;

function formatElapsedTime(elapsedSec: number): string {
  const seconds = String(Math.floor(elapsedSec % 60)).padStart(2, '0');
  return `${Math.floor(elapsedSec / 60)}:${seconds}`;
}

/** Shows no duration or progress, which would tell whether a comeback is still possible. */
export function PlayerControls({ player }: { player: Player }): ReactNode {
  const messages = useMessages().videoPlayer;
  const { state } = player;
  const isPaused = state.status === 'paused';
  const elapsedTime = formatElapsedTime(getElapsedSec(state));

  return (
    <>
      <IconButton
        icon="rewind-10"
        label={messages.seekBack}
        isDisabled={!canSeek(state)}
        onPress={() => player.seekBy(-SEEK_STEP_SEC)}
      />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? messages.play : messages.pause}
        isFramed
        onPress={isPaused ? player.play : player.pause}
      />
      <IconButton
        icon="fast-forward-10"
        label={messages.seekForward}
        isDisabled={!canSeek(state)}
        onPress={() => player.seekBy(SEEK_STEP_SEC)}
      />
      {state.isInAdvertisementBreak ? (
        <FixedWidthText variant="badge" color="gold" isCentered style={styles.readout}>
          {messages.advertisement}
        </FixedWidthText>
      ) : (
        <AppText
          aria-label={messages.elapsed(elapsedTime)}
          variant="label"
          color="textSecondary"
          isCentered
          style={styles.readout}
        >
          {elapsedTime}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readout: { width: '100%', fontVariant: ['tabular-nums'] },
});
