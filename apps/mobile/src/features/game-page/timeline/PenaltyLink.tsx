import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/Touchable';
import type { TimelineEntry } from './buildTimeline';
import { describePenalty } from './describePenalty';
import { useEventLabelLayout } from './EventLabel';

/** The line under a power-play goal that names the penalty which caused it. */
export function PenaltyLink({
  penalty,
  onPress,
}: {
  penalty: TimelineEntry;
  onPress: () => void;
}): ReactNode {
  const messages = useMessages();
  // Aligns the line with the scorer's name.
  const paddingLeft = spacing.md + useEventLabelLayout().minWidth + spacing.sm;
  const label = [...describePenalty(penalty, messages), penalty.event.clock].join(', ');

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={messages.timeline.showPenalty}
      onPress={onPress}
      style={[styles.link, { paddingLeft }]}
    >
      <Icon name="link-variant" color="warning" size={16} />
      <AppText variant="caption" color="warning" style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.sm,
    paddingRight: spacing.md,
  },
  text: { flexShrink: 1 },
});
