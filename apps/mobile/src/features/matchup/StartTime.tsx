import type { CoveredGame } from '@freshice/api-contract';
import { typeScale } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../time/useDateFormatter';
import { AppText } from '../../ui/AppText';
import { FixedWidthText } from '../../ui/FixedWidthText';

export function StartTime({ game }: { game: CoveredGame }): ReactNode {
  const [digits, dayPeriod] = useDateFormatter().formatTime(game.startUtc).split(' ');
  const isPostponed = game.status === 'postponed';
  const color = isPostponed ? 'muted' : 'text';

  return (
    <FixedWidthText variant="time" color={color} style={isPostponed && styles.postponed}>
      {digits}
      {dayPeriod !== undefined && (
        <AppText variant="badge" color={color} style={styles.dayPeriod}>
          {' '}
          {dayPeriod}
        </AppText>
      )}
    </FixedWidthText>
  );
}

const styles = StyleSheet.create({
  postponed: { textDecorationLine: 'line-through' },
  dayPeriod: { lineHeight: typeScale.time.lineHeight },
});
