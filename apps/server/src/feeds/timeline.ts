import type { GameEvent, Infraction } from '@freshice/api-contract';
import { getGameSecond } from './game-clock.ts';
import { linkPowerPlayGoals } from './power-play-links.ts';
import { removeDuplicates } from './remove-duplicates.ts';

export type EventBase = Pick<
  GameEvent,
  'id' | 'gameId' | 'period' | 'clock' | 'teamId' | 'playerIds'
>;

export type SkaterStrength = 'even' | 'pp' | 'sh';

export function buildGoalEvent(
  base: EventBase,
  skaterStrength: SkaterStrength,
  isEmptyNet: boolean,
): GameEvent {
  return {
    ...base,
    type: 'goal',
    strength: skaterStrength === 'even' && isEmptyNet ? 'en' : skaterStrength,
    isEmptyNet,
    minutes: null,
    infraction: null,
    causedByPenaltyId: null,
  };
}

export function buildPenaltyEvent(
  base: EventBase,
  minutes: number,
  infraction: Infraction,
): GameEvent {
  return {
    ...base,
    type: 'penalty',
    strength: null,
    isEmptyNet: false,
    minutes,
    infraction,
    causedByPenaltyId: null,
  };
}

/** Sorts by game time and links the power-play goals. Simultaneous events keep their order. */
export function buildTimeline(events: GameEvent[], coincidentalPenaltyIds?: string[]): GameEvent[] {
  const sortedEvents = removeDuplicates(events, (event) => event.id).sort(
    (first, second) => getGameSecond(first) - getGameSecond(second),
  );
  return linkPowerPlayGoals(sortedEvents, coincidentalPenaltyIds);
}
