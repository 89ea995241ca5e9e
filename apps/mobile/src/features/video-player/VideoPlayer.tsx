import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import type { RootStackParams } from '../../navigation/types';
import { useRevealActions } from '../reveal/useRevealActions';
import { PlayerControls } from './PlayerControls';
import { PlayerCover } from './PlayerCover';
import { PlayerFailure } from './PlayerFailure';
import { PlayerLayout } from './PlayerLayout';
import { isPageVisible, isPlaybackActive } from './playerState';
import type { PlayerViewHandle } from './playerView';
import { usePlayer } from './usePlayer';

type Props = RootStackParams['VideoPlayer'] & { onClose: () => void };

function KeepAwake(): ReactNode {
  // Deactivation rejects on Android if the activity no longer exists.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function VideoPlayer({ game, video, title, subtitle, onClose }: Props): ReactNode {
  const { PlayerView } = useAppRuntime().services;
  const { revealGame } = useRevealActions();
  const viewRef = useRef<PlayerViewHandle>(null);
  const player = usePlayer(video, title, viewRef);
  const { state, page } = player;

  const storeReveal = useEffectEvent(() => revealGame(game, 'recapEnd'));
  useEffect(() => {
    if (state.shouldReveal) storeReveal();
  }, [state.shouldReveal]);

  useEffect(() => {
    if (state.status === 'ended') onClose();
  }, [state.status, onClose]);

  if (state.status === 'failed') {
    return (
      <PlayerLayout onClose={onClose}>
        <PlayerFailure
          onRetry={player.retry}
          onShowLeaguePlayer={state.canShowLeaguePlayer ? player.showLeaguePlayer : undefined}
        />
      </PlayerLayout>
    );
  }

  const isPageHidden = !isPageVisible(state);
  return (
    <PlayerLayout onClose={onClose} controls={<PlayerControls player={player} />}>
      {/* A hidden page keeps its size under the cover: a collapsed web view may not autoplay. */}
      <View
        aria-hidden={isPageHidden}
        collapsable={false}
        style={[styles.page, isPageHidden && styles.inert]}
      >
        {page && (
          <PlayerView
            key={state.attempt.index}
            ref={viewRef}
            page={page}
            onMessage={player.handleMessage}
            onError={player.handleError}
          />
        )}
      </View>
      {isPageHidden && (
        <PlayerCover
          status={state.status}
          title={title}
          subtitle={subtitle}
          onResume={player.play}
        />
      )}
      {isPlaybackActive(state) && <KeepAwake />}
    </PlayerLayout>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
