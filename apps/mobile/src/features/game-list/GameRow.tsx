import type { CoveredVideo } from '@freshice/api-contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { useDateFormatter } from '../../time/useDateFormatter';
import { Touchable } from '../../ui/Touchable';
import { findVideo, getFrameColor, useRegionalBroadcasts } from '../matchup/coveredGame';
import { FrameButton } from '../matchup/FrameButton';
import { MatchFrame } from '../matchup/MatchFrame';
import { describeFinalScore, formatMatchup, useMatchup } from '../matchup/matchup';
import { Separator } from '../matchup/Separator';
import { StartTime } from '../matchup/StartTime';
import { usePlayGameVideo } from '../matchup/usePlayGameVideo';
import { useGameResult } from '../reveal/useGameResult';
import { BroadcastBadges } from './BroadcastBadges';
import type { ListedGame } from './dayGrouping';
import { RowScore } from './RowScore';

interface Props extends ListedGame {
  isOffline: boolean;
}

export const GameRow = memo(function GameRow({ game, teams, isOffline }: Props): ReactNode {
  const messages = useMessages();
  const navigation = useNavigation();
  const matchup = useMatchup(game, teams);
  const playVideo = usePlayGameVideo(game, matchup);
  const startTime = useDateFormatter().formatTime(game.startUtc);
  const regionalBroadcasts = useRegionalBroadcasts(game);
  const resultState = useGameResult(game);

  const isRevealed = resultState.status !== 'covered';
  const recap = findVideo(game, 'recap');
  const frameColor = getFrameColor(game, isRevealed);
  const broadcastNames =
    game.status === 'scheduled' ? regionalBroadcasts.map(({ name }) => name) : [];
  const recapLabel = isOffline ? messages.connection.offline : messages.games.recapAvailable;
  const rowLabel = [
    formatMatchup(matchup),
    startTime,
    resultState.result
      ? describeFinalScore(resultState.result.game, matchup, messages)
      : messages.statuses[game.status],
    ...broadcastNames,
  ].join(', ');

  function openGame(): void {
    navigation.navigate('Game', { game: { leagueId: game.leagueId, id: game.id } });
  }

  /** The game page goes beneath the player, so that closing the player lands on it. */
  function playRecap(video: CoveredVideo): void {
    // After a double tap, a second player would play unseen beneath the first and reveal the game.
    if (!navigation.isFocused()) return;
    openGame();
    playVideo(video);
  }

  return (
    <View>
      <Touchable aria-label={rowLabel} onPress={openGame}>
        <MatchFrame
          matchup={matchup}
          status={game.status}
          color={frameColor}
          jerseyWidth={60}
          hasButton={recap !== undefined}
          footer={<BroadcastBadges names={broadcastNames} />}
        >
          {isRevealed ? (
            <RowScore resultState={resultState} matchup={matchup} startTime={startTime} />
          ) : (
            <>
              <StartTime game={game} />
              <Separator matchup={matchup} />
            </>
          )}
        </MatchFrame>
      </Touchable>
      {recap && (
        <FrameButton
          label={recapLabel}
          accessibilityLabel={`${recapLabel}, ${formatMatchup(matchup)}`}
          icon={isOffline ? 'cloud-off-outline' : 'play'}
          color={isOffline ? 'muted' : frameColor}
          isDisabled={isOffline}
          onPress={() => playRecap(recap)}
        />
      )}
    </View>
  );
});
