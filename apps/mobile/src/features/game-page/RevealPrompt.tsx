import type { CoveredGame } from '@freshice/api-contract';
import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Messages } from '../../i18n/en';
import { useMessages } from '../../i18n/useMessages';
import { AppText } from '../../ui/AppText';
import { SlantButton } from '../../ui/SlantButton';
import { findVideo } from '../matchup/coveredGame';
import { useRevealActions } from '../reveal/useRevealActions';

function getHint(game: CoveredGame, messages: Messages): string {
  if (game.status === 'postponed') return messages.game.postponedHint;
  if (game.status !== 'final') return messages.game.notFinalHint;
  return findVideo(game, 'recap') ? messages.game.recapHint : messages.game.noRecapHint;
}

export function RevealPrompt({ game }: { game: CoveredGame }): ReactNode {
  const messages = useMessages();
  const { revealGame } = useRevealActions();

  return (
    <View style={styles.prompt}>
      <AppText variant="caption" color="textSecondary" isCentered>
        {getHint(game, messages)}
      </AppText>
      <SlantButton
        variant="neutral"
        icon="eye-outline"
        label={messages.game.reveal}
        // A reveal during play would show the final score later, without another tap.
        isDisabled={game.status !== 'final'}
        onPress={() => revealGame(game, 'button')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.md, marginTop: -spacing.xs },
});
