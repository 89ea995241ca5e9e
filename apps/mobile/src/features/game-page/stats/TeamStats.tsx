import type { TeamGameStats } from '@freshice/api-contract';
import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameResult } from '../../../api/gameResult';
import type { Messages } from '../../../i18n/en';
import { useMessages } from '../../../i18n/useMessages';
import { AppText } from '../../../ui/AppText';
import { Panel, panelStyles } from '../../../ui/Panel';
import { Section } from '../../../ui/Section';
import type { Matchup } from '../../matchup/matchup';
import { ComparisonBar } from './ComparisonBar';

interface Statistic {
  label: string;
  /** The field that the bar compares. */
  field: 'shots' | 'ppGoals' | 'pim' | 'faceoffPct';
  formatValue: (teamStats: TeamGameStats) => string;
}

function listStatistics({ stats }: Messages): Statistic[] {
  return [
    { label: stats.shots, field: 'shots', formatValue: ({ shots }) => `${shots}` },
    {
      label: stats.powerPlay,
      field: 'ppGoals',
      formatValue: ({ ppGoals, ppChances }) => `${ppGoals}/${ppChances}`,
    },
    { label: stats.penaltyMinutes, field: 'pim', formatValue: ({ pim }) => `${pim}` },
    {
      label: stats.faceoffs,
      field: 'faceoffPct',
      formatValue: ({ faceoffPct }) => stats.percentage(Math.round(faceoffPct)),
    },
  ];
}

export function TeamStats({
  result,
  matchup,
}: {
  result: GameResult;
  matchup: Matchup;
}): ReactNode {
  const messages = useMessages();
  const { first, second } = matchup;
  const firstStats = result.teamStats.find(({ teamId }) => teamId === first.id);
  const secondStats = result.teamStats.find(({ teamId }) => teamId === second.id);

  if (!firstStats || !secondStats) return null;

  return (
    <Section title={messages.stats.teamStats}>
      <Panel>
        {listStatistics(messages).map(({ label, field, formatValue }) => (
          <View
            key={field}
            accessible
            aria-label={`${label}, ${first.shortName} ${formatValue(firstStats)}, ${second.shortName} ${formatValue(secondStats)}`}
            style={styles.statistic}
          >
            <View style={styles.values}>
              <AppText variant="value" style={styles.firstValue}>
                {formatValue(firstStats)}
              </AppText>
              <AppText
                variant="label"
                color="textSecondary"
                isCentered
                style={panelStyles.mainCell}
              >
                {label}
              </AppText>
              <AppText variant="value" style={styles.secondValue}>
                {formatValue(secondStats)}
              </AppText>
            </View>
            <ComparisonBar
              matchup={matchup}
              firstValue={firstStats[field]}
              secondValue={secondStats[field]}
            />
          </View>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  statistic: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  values: { flexDirection: 'row', alignItems: 'center' },
  firstValue: { minWidth: 52 },
  secondValue: { minWidth: 52, textAlign: 'right' },
});
