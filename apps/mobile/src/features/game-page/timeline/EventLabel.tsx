import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import type { Matchup } from '../../matchup/matchup';
import type { TimelineEntry } from './buildTimeline';
import { TEAM_BADGE_WIDTH, TeamBadge } from './TeamBadge';

const CLOCK_WIDTH = 36;
/** In a narrower window, at the default text size, the clock goes above the badge. */
const SINGLE_LINE_MIN_WIDTH = 370;

export function useEventLabelLayout(): { flexDirection: 'row' | 'column'; minWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= SINGLE_LINE_MIN_WIDTH
    ? { flexDirection: 'row', minWidth: CLOCK_WIDTH + spacing.sm + TEAM_BADGE_WIDTH }
    : { flexDirection: 'column', minWidth: TEAM_BADGE_WIDTH };
}

interface Props {
  entry: TimelineEntry;
  matchup: Matchup;
}

/** The clock and the team at the start of a timeline row. The row's own label repeats both. */
export function EventLabel({ entry: { event, team }, matchup }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.label, useEventLabelLayout()]}>
      <AppText
        variant="teamName"
        color={event.type === 'goal' ? 'text' : 'textSecondary'}
        isCentered
        style={styles.clock}
      >
        {event.clock}
      </AppText>
      <TeamBadge team={team} matchup={matchup} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', columnGap: spacing.sm },
  clock: { minWidth: CLOCK_WIDTH, letterSpacing: 0 },
});
