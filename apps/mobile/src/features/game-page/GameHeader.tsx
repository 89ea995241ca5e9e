import type { CoveredGame } from '@freshice/api-contract';
import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { useDateFormatter } from '../../time/useDateFormatter';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { getFrameColor } from '../matchup/coveredGame';
import { FinalScore } from '../matchup/FinalScore';
import { FrameButton } from '../matchup/FrameButton';
import { MatchFrame } from '../matchup/MatchFrame';
import { describeFinalScore, formatMatchup, type Matchup } from '../matchup/matchup';
import { Separator } from '../matchup/Separator';
import { StartTime } from '../matchup/StartTime';
import { RevealFlash } from '../reveal/RevealFlash';
import type { ResultState } from '../reveal/useGameResult';
import { useRevealActions } from '../reveal/useRevealActions';
import { ScoreCover } from './ScoreCover';

interface Props {
  game: CoveredGame;
  matchup: Matchup;
  resultState: ResultState;
}

export function GameHeader({ game, matchup, resultState }: Props): ReactNode {
  const messages = useMessages();
  const { coverGame } = useRevealActions();
  const { formatDateTime } = useDateFormatter();
  const isRevealed = resultState.status !== 'covered';
  const scoreDescription =
    resultState.result && describeFinalScore(resultState.result.game, matchup, messages);

  return (
    <View>
      <View
        accessible
        aria-label={
          scoreDescription ?? `${formatMatchup(matchup)}, ${messages.statuses[game.status]}`
        }
      >
        <MatchFrame
          matchup={matchup}
          status={game.status}
          color={getFrameColor(game, isRevealed)}
          jerseyWidth={80}
          hasButton={isRevealed}
          background={<RevealFlash isCovered={!isRevealed} announcement={scoreDescription} />}
        >
          {isRevealed ? (
            <RevealedCenter resultState={resultState} matchup={matchup} />
          ) : (
            <CoveredCenter game={game} matchup={matchup} />
          )}
        </MatchFrame>
      </View>
      {isRevealed && (
        <FrameButton
          label={messages.game.coverAgain}
          icon="eye-off-outline"
          color="muted"
          onPress={() => coverGame(game)}
        />
      )}
      <AppText variant="caption" color="textSecondary" isCentered style={styles.dateAndArena}>
        {[formatDateTime(game.startUtc), game.arena].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

function CoveredCenter({ game, matchup }: Omit<Props, 'resultState'>): ReactNode {
  const hasStarted = game.status === 'live' || game.status === 'final';
  return (
    <>
      {hasStarted ? <ScoreCover /> : <StartTime game={game} />}
      <Separator matchup={matchup} />
    </>
  );
}

function RevealedCenter({ resultState, matchup }: Omit<Props, 'game'>): ReactNode {
  const { endTypes } = useMessages();
  const endType = resultState.result?.game.endType ?? 'regulation';
  return (
    <>
      <FinalScore resultState={resultState} matchup={matchup} variant="largeScore" />
      {endType !== 'regulation' && <Badge label={endTypes[endType].short} />}
      {matchup.separator === '@' && <Separator matchup={matchup} />}
    </>
  );
}

const styles = StyleSheet.create({
  dateAndArena: { marginTop: spacing.md },
});
