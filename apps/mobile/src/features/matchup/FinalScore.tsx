import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../../ui/AppText';
import type { ResultState } from '../reveal/useGameResult';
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
      <AppText variant={variant} numberOfLines={1} adjustsFontSizeToFit>
        {orderScore(result.game, matchup).join(' – ')}
      </AppText>
    );
  }
  if (status === 'failed') {
    return (
      <AppText variant="caption" color="warning" isCentered>
        {messages.games.scoreUnavailable}
      </AppText>
    );
  }
  return <ActivityIndicator color={palette.muted} />;
}
