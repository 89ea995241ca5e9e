import { type ReactNode, useRef, useState } from 'react';
import type { GameResult } from '../../../api/gameResult';
import type { Messages } from '../../../i18n/en';
import { useMessages } from '../../../i18n/useMessages';
import { AppText } from '../../../ui/AppText';
import { Panel } from '../../../ui/Panel';
import { Section } from '../../../ui/Section';
import type { ViewInstance } from '../../../ui/useScrollUpTo';
import type { Matchup } from '../../matchup/matchup';
import { buildTimeline, hasEveryGoal, isGoalEntry, REGULATION_PERIOD_COUNT } from './buildTimeline';
import { GoalRow } from './GoalRow';
import { PenaltyRow } from './PenaltyRow';
import { ShootoutSection } from './ShootoutSection';

interface Props {
  result: GameResult;
  matchup: Matchup;
  isOffline: boolean;
  scrollUpTo: (view: ViewInstance) => void;
}

function getPeriodTitle(periodNumber: number, periodCount: number, { timeline }: Messages): string {
  const overtimeTitle =
    periodCount > REGULATION_PERIOD_COUNT + 1
      ? timeline.numberedOvertime(periodNumber - REGULATION_PERIOD_COUNT)
      : timeline.overtime;
  return timeline.periods[periodNumber - 1] ?? overtimeTitle;
}

export function Timeline({ result, matchup, isOffline, scrollUpTo }: Props): ReactNode {
  const messages = useMessages();
  const [highlightedPenaltyId, setHighlightedPenaltyId] = useState<string>();
  const penaltyRowById = useRef(new Map<string, ViewInstance | null>());

  function highlightPenalty(penaltyId: string): void {
    setHighlightedPenaltyId(penaltyId);
    const row = penaltyRowById.current.get(penaltyId);
    if (row) scrollUpTo(row);
  }

  const isComplete = hasEveryGoal(result);
  if (result.events.length === 0 && !isComplete) {
    return (
      <AppText color="textSecondary" isCentered>
        {messages.timeline.unavailable}
      </AppText>
    );
  }

  const periods = buildTimeline(result);
  // A timeline without any penalty can come from a feed that lists only the goals.
  const hasPenalties = result.events.some(({ type }) => type === 'penalty');
  const emptyPeriodText = messages.timeline[hasPenalties ? 'emptyPeriod' : 'scorelessPeriod'];

  return (
    <>
      {periods.map(({ periodNumber, entries }) => {
        const title = getPeriodTitle(periodNumber, periods.length, messages);
        const rows = entries.map((entry) =>
          isGoalEntry(entry) ? (
            <GoalRow
              key={entry.event.id}
              goal={entry}
              game={result.game}
              matchup={matchup}
              periodTitle={title}
              isOffline={isOffline}
              onPressPenalty={highlightPenalty}
            />
          ) : (
            <PenaltyRow
              key={entry.event.id}
              ref={(row) => void penaltyRowById.current.set(entry.event.id, row)}
              penalty={entry}
              matchup={matchup}
              hasCausedGoal={result.events.some(
                (event) => event.causedByPenaltyId === entry.event.id,
              )}
              isHighlighted={entry.event.id === highlightedPenaltyId}
            />
          ),
        );
        return (
          <Section key={periodNumber} title={title}>
            {rows.length > 0 ? (
              <Panel>{rows}</Panel>
            ) : (
              <AppText color="textSecondary">{emptyPeriodText}</AppText>
            )}
          </Section>
        );
      })}
      {result.game.endType === 'so' && <ShootoutSection game={result.game} matchup={matchup} />}
      {!isComplete && (
        <AppText variant="caption" color="warning">
          {messages.timeline.incomplete}
        </AppText>
      )}
    </>
  );
}
