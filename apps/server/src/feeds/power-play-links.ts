import type { GameEvent } from '@freshice/api-contract';
import { getGameSecond } from './game-clock.ts';

const MINOR_MINUTES = 2;
const MAJOR_MINUTES = 5;
const MISCONDUCT_MINUTES = 10;

/** One minor or major. A double minor has two terms, and a misconduct has none. */
interface PenaltyTerm {
  penalty: GameEvent;
  callSecond: number;
  minutes: number;
  endingGoalSecond?: number;
}

interface ScheduledTerm {
  term: PenaltyTerm;
  startSecond: number;
  endSecond: number;
}

/**
 * Sets `causedByPenaltyId` of each power-play goal to the latest opposing penalty that is still
 * running, or to null if none is. `events` must be chronological. `coincidentalPenaltyIds` is for
 * a feed that marks such penalties; the others are inferred.
 */
export function linkPowerPlayGoals(
  events: GameEvent[],
  coincidentalPenaltyIds: string[] = [],
): GameEvent[] {
  const penalties = events.filter(
    (event) => event.type === 'penalty' && !coincidentalPenaltyIds.includes(event.id),
  );
  const terms = removeCoincidentalTerms(penalties.flatMap(splitIntoTerms));

  return events.map((event) => {
    if (event.strength !== 'pp') return event;
    const goalSecond = getGameSecond(event);
    const opposingTerms = terms.filter((term) => term.penalty.teamId !== event.teamId);
    const runningTerms = scheduleTerms(opposingTerms).filter((term) => isRunning(term, goalSecond));
    if (!isPenaltyShotGoal(event, penalties)) endFirstExpiringMinor(runningTerms, goalSecond);
    return { ...event, causedByPenaltyId: runningTerms.at(-1)?.term.penalty.id ?? null };
  });
}

/** A feed can sum a player's penalties: 27 minutes are a major, a minor and a game misconduct. */
function splitIntoTerms(penalty: GameEvent): PenaltyTerm[] {
  const terms: PenaltyTerm[] = [];
  let remainingMinutes = (penalty.minutes ?? 0) % MISCONDUCT_MINUTES;
  while (remainingMinutes >= MINOR_MINUTES) {
    const minutes = remainingMinutes === MAJOR_MINUTES ? MAJOR_MINUTES : MINOR_MINUTES;
    terms.push({ penalty, callSecond: getGameSecond(penalty), minutes });
    remainingMinutes -= minutes;
  }
  return terms;
}

/** Pairs with the same infraction cancel first, so that the additional penalty remains. */
function removeCoincidentalTerms(terms: PenaltyTerm[]): PenaltyTerm[] {
  const remainingTerms = removePairs(
    terms,
    (first, second) =>
      areCoincidental(first, second) && first.penalty.infraction === second.penalty.infraction,
  );
  return removePairs(remainingTerms, areCoincidental);
}

function areCoincidental(first: PenaltyTerm, second: PenaltyTerm): boolean {
  return (
    first.penalty.teamId !== second.penalty.teamId &&
    first.callSecond === second.callSecond &&
    first.minutes === second.minutes
  );
}

function removePairs(
  terms: PenaltyTerm[],
  isPair: (first: PenaltyTerm, second: PenaltyTerm) => boolean,
): PenaltyTerm[] {
  const unpairedTerms: PenaltyTerm[] = [];
  for (const term of terms) {
    const pairIndex = unpairedTerms.findIndex((candidate) => isPair(candidate, term));
    if (pairIndex === -1) unpairedTerms.push(term);
    else unpairedTerms.splice(pairIndex, 1);
  }
  return unpairedTerms;
}

/** A team is at most two skaters short: a third player's penalty starts when one of them ends. */
function scheduleTerms(teamTerms: PenaltyTerm[]): ScheduledTerm[] {
  const scheduledTerms: ScheduledTerm[] = [];
  const slotEndSeconds: [number, number] = [0, 0];
  for (const consecutiveTerms of groupConsecutiveTerms(teamTerms)) {
    const slotIndex = slotEndSeconds[0] <= slotEndSeconds[1] ? 0 : 1;
    for (const term of consecutiveTerms) {
      const startSecond = Math.max(term.callSecond, slotEndSeconds[slotIndex]);
      const endSecond = term.endingGoalSecond ?? startSecond + term.minutes * 60;
      scheduledTerms.push({ term, startSecond, endSecond });
      slotEndSeconds[slotIndex] = endSecond;
    }
  }
  return scheduledTerms;
}

/** A player serves simultaneous penalties one after another, the major first. */
function groupConsecutiveTerms(teamTerms: PenaltyTerm[]): PenaltyTerm[][] {
  const termsByKey = new Map<string, PenaltyTerm[]>();
  for (const term of teamTerms) {
    const offender = term.penalty.playerIds[0] ?? `bench ${term.penalty.id}`;
    const key = `${term.callSecond} ${offender}`;
    termsByKey.set(key, [...(termsByKey.get(key) ?? []), term]);
  }
  return [...termsByKey.values()].map((terms) =>
    terms.toSorted((first, second) => second.minutes - first.minutes),
  );
}

/** A penalty called at the second of a goal follows that goal. One that expires then still counts. */
function isRunning({ term, startSecond, endSecond }: ScheduledTerm, goalSecond: number): boolean {
  return term.endingGoalSecond === undefined && startSecond < goalSecond && goalSecond <= endSecond;
}

function isPenaltyShotGoal(goal: GameEvent, penalties: GameEvent[]): boolean {
  return penalties.some(
    (penalty) =>
      penalty.infraction === 'penaltyShot' && getGameSecond(penalty) === getGameSecond(goal),
  );
}

function endFirstExpiringMinor(runningTerms: ScheduledTerm[], goalSecond: number): void {
  const [minor] = runningTerms
    .filter(({ term }) => term.minutes === MINOR_MINUTES)
    .sort((first, second) => first.endSecond - second.endSecond);
  if (minor) minor.term.endingGoalSecond = goalSecond;
}
