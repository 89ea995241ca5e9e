import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { usePalette } from '../../../theme/ThemeProvider';
import { AppText } from '../../../ui/AppText';
import { panelStyles } from '../../../ui/Panel';
import type { ViewInstance } from '../../../ui/useScrollUpTo';
import type { Matchup } from '../../matchup/matchup';
import type { TimelineEntry } from './buildTimeline';
import { describePenalty } from './describePenalty';
import { EventLabel } from './EventLabel';
import { PowerPlayMarker } from './PowerPlayMarker';

interface Props {
  ref: Ref<ViewInstance>;
  penalty: TimelineEntry;
  matchup: Matchup;
  hasCausedGoal: boolean;
  isHighlighted: boolean;
}

export function PenaltyRow({
  ref,
  penalty,
  matchup,
  hasCausedGoal,
  isHighlighted,
}: Props): ReactNode {
  const messages = useMessages();
  const palette = usePalette();
  const { event, team } = penalty;
  const description = describePenalty(penalty, messages);
  // A penalty shot has 0 minutes.
  const duration = event.minutes ? messages.timeline.minutes(event.minutes) : '';

  return (
    <View
      ref={ref}
      accessible
      aria-label={[event.clock, team.shortName, ...description, duration]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isHighlighted}
      style={[panelStyles.row, isHighlighted && { backgroundColor: palette.surfaceWarning }]}
    >
      {hasCausedGoal && <PowerPlayMarker />}
      <EventLabel entry={penalty} matchup={matchup} />
      <AppText
        variant="caption"
        color={isHighlighted ? 'warning' : 'textSecondary'}
        style={panelStyles.mainCell}
      >
        {description.join(' · ')}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {duration}
      </AppText>
    </View>
  );
}
