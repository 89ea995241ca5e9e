import { LEAGUES } from '@freshice/api-contract';
import { spacing } from '@freshice/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameRef } from '../../../api/apiClient';
import { useMessages } from '../../../i18n/useMessages';
import { usePalette } from '../../../theme/ThemeProvider';
import { IconButton } from '../../../ui/IconButton';
import { panelStyles } from '../../../ui/Panel';
import type { Matchup } from '../../matchup/matchup';
import type { GoalEntry } from './buildTimeline';
import { EventLabel } from './EventLabel';
import { GoalSummary } from './GoalSummary';
import { PenaltyLink } from './PenaltyLink';
import { PowerPlayMarker } from './PowerPlayMarker';

interface Props {
  goal: GoalEntry;
  game: GameRef;
  matchup: Matchup;
  periodTitle: string;
  isOffline: boolean;
  onPressPenalty: (penaltyId: string) => void;
}

export function GoalRow({
  goal,
  game,
  matchup,
  periodTitle,
  isOffline,
  onPressPenalty,
}: Props): ReactNode {
  const messages = useMessages();
  const navigation = useNavigation();
  const palette = usePalette();
  const { event, clip, causingPenalty, playerName: scorer = messages.timeline.goal } = goal;
  const { hasGoalClips } = LEAGUES[game.leagueId];

  function getDisabledReason(): string | undefined {
    if (!hasGoalClips) return undefined;
    if (!clip) return messages.timeline.clipNotReady;
    return isOffline ? messages.connection.offline : undefined;
  }

  function playClip(): void {
    if (!clip) return;
    navigation.navigate('VideoPlayer', {
      game: { leagueId: game.leagueId, id: game.id },
      video: clip,
      title: scorer,
      subtitle: `${periodTitle} · ${event.clock}`,
    });
  }

  const disabledReason = getDisabledReason();
  return (
    <View style={{ backgroundColor: palette.surfaceAccent }}>
      {causingPenalty && <PowerPlayMarker />}
      <View style={[panelStyles.row, styles.row]}>
        <EventLabel entry={goal} matchup={matchup} />
        <GoalSummary goal={goal} scorer={scorer} matchup={matchup} note={disabledReason} />
        {hasGoalClips && (
          <IconButton
            icon="play"
            label={[messages.timeline.playGoal(scorer, event.clock), disabledReason]
              .filter(Boolean)
              .join(', ')}
            isFramed
            isDisabled={disabledReason !== undefined}
            onPress={playClip}
          />
        )}
      </View>
      {causingPenalty && (
        <PenaltyLink
          penalty={causingPenalty}
          onPress={() => onPressPenalty(causingPenalty.event.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.sm, paddingVertical: spacing.sm },
});
