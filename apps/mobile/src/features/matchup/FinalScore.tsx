import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../../ui/AppText';
import { FixedWidthText } from '../../ui/FixedWidthText';
import type { ResultState } from '../reveal/useGameResult';
import { CENTER_COLUMN_WIDTH } from './MatchFrame';
import { type Matchup, orderScore } from './matchup';

interface Props {
  resultState: ResultState;
  matchup: Matchup;
  variant: 'score' | 'largeScore';
}

/** A revealed game's score, or the state of its request. */
export function FinalScore({
  resultState: { status, result },
  matchup,
  variant,
}: Props): ReactNode {
  const messages = useMessages();
  const palette = usePalette();

  if (result) {
    return (
      <FixedWidthText variant={variant}>
        {orderScore(result.game, matchup).join(' – ')}
      </FixedWidthText>
    );
  }
  if (status === 'failed') {
    return (
      <AppText variant="caption" color="warning" isCentered style={styles.error}>
        {messages.games.scoreUnavailable}
      </AppText>
    );
  }
  return <ActivityIndicator color={palette.muted} />;
}

const styles = StyleSheet.create({
  error: { maxWidth: CENTER_COLUMN_WIDTH },
});
