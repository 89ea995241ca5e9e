import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import type { TimelineEntry } from './buildTimeline';
import { TeamBadge } from './TeamBadge';

/** In a narrower window, at the default text size, the clock goes above the badge to leave room for names. */
const SINGLE_LINE_MIN_WIDTH = 370;

/** The clock and the team at the start of a timeline row. The row's own label repeats both. */
export function EventLabel({ entry: { event, team } }: { entry: TimelineEntry }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View
      aria-hidden
      style={[styles.label, width / fontScale >= SINGLE_LINE_MIN_WIDTH && styles.singleLine]}
    >
      <AppText
        variant="teamName"
        color={event.type === 'goal' ? 'text' : 'textSecondary'}
        isCentered
        style={styles.clock}
      >
        {event.clock}
      </AppText>
      <TeamBadge team={team} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', columnGap: spacing.sm },
  singleLine: { flexDirection: 'row' },
  clock: { minWidth: 36, letterSpacing: 0 },
});
