import type { GameEvent } from '@freshice/api-contract';
import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Messages } from '../../../i18n/en';
import { useMessages } from '../../../i18n/useMessages';
import { AppText } from '../../../ui/AppText';
import { Badge } from '../../../ui/Badge';
import { panelStyles } from '../../../ui/Panel';
import { type Matchup, orderScore } from '../../matchup/matchup';
import type { GoalEntry } from './buildTimeline';

interface Props {
  goal: GoalEntry;
  scorer: string;
  matchup: Matchup;
  note: string | undefined;
}

function listGoalTags({ strength, isEmptyNet }: GameEvent): (keyof Messages['goalTags'])[] {
  const strengthTags = strength === 'pp' || strength === 'sh' ? [strength] : [];
  return isEmptyNet ? [...strengthTags, 'en'] : strengthTags;
}

/** The scorer, tags, assists and running score of a goal, as one screen reader element. */
export function GoalSummary({ goal, scorer, matchup, note }: Props): ReactNode {
  const { timeline, goalTags, stats } = useMessages();
  const { event, team, assistNames, runningScore } = goal;
  const tags = listGoalTags(event);
  // No-break spaces keep each name on one line.
  const assists = assistNames.map((name) => name.replace(' ', '\u00a0')).join(', ');
  const score = runningScore && orderScore(runningScore, matchup).join('–');
  const label = [
    event.clock,
    tags.map((tag) => goalTags[tag].long).join(', ') || timeline.goal,
    team.shortName,
    scorer,
    assists ? `${stats.assists.long}: ${assists}` : timeline.unassisted,
    score,
  ];

  return (
    <View accessible aria-label={label.filter(Boolean).join(', ')} style={styles.summary}>
      <View style={panelStyles.mainCell}>
        <View style={styles.scorerLine}>
          <AppText variant="rowTitle" style={styles.scorer}>
            {scorer}
          </AppText>
          {tags.map((tag) => (
            <Badge
              key={tag}
              label={goalTags[tag].short}
              {...(tag === 'pp' && { color: 'onGoldFill', fill: 'goldFill' })}
            />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary">
          {assists || timeline.unassisted}
        </AppText>
        {note !== undefined && (
          <AppText variant="badge" color="muted" style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
      <AppText variant="smallScore">{score}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  scorerLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  scorer: { flexShrink: 1 },
  note: { marginTop: 2 },
});
