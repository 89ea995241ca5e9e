import { shiftDay } from '@freshice/api-contract';
import { sizes, spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { useDateFormatter } from '../../time/useDateFormatter';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import { DayChip } from './DayChip';

/** The window width, at the default text size, that seven chips need. */
const SEVEN_CHIP_MIN_WIDTH = 350;

interface Props {
  day: string;
  today: string;
  latestDay: string | undefined;
  onSelectDay: (day: string) => void;
}

export function DateBar({ day, today, latestDay, onSelectDay }: Props): ReactNode {
  const messages = useMessages();
  const { formatDay } = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const dayOffsets =
    width / fontScale >= SEVEN_CHIP_MIN_WIDTH ? [-3, -2, -1, 0, 1, 2, 3] : [-2, -1, 0, 1, 2];
  const chipDays = dayOffsets.map((dayOffset) => shiftDay(day, dayOffset));

  const title = (
    <AppText role="heading" aria-live="polite" variant="teamName" isSlanted isCentered>
      {formatDay(day, 'long')}
    </AppText>
  );

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={messages.games.previousDay}
          onPress={() => onSelectDay(shiftDay(day, -1))}
        />
        {latestDay === undefined || chipDays.includes(latestDay) ? (
          <View style={styles.title}>{title}</View>
        ) : (
          <Touchable
            aria-label={messages.games.latestGames}
            onPress={() => onSelectDay(latestDay)}
            style={styles.title}
          >
            {title}
            <AppText variant="label" color="accent" isCentered>
              {messages.games.latestGames}
            </AppText>
          </Touchable>
        )}
        <IconButton
          icon="chevron-right"
          label={messages.games.nextDay}
          onPress={() => onSelectDay(shiftDay(day, 1))}
        />
      </View>
      <View style={styles.row}>
        {chipDays.map((chipDay) => (
          <DayChip
            key={chipDay}
            day={chipDay}
            isSelected={chipDay === day}
            isToday={chipDay === today}
            onPress={() => onSelectDay(chipDay)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: sizes.screenGutter - spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row' },
  title: { flex: 1, justifyContent: 'center' },
});
