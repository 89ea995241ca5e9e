import type { Messages } from '../../../i18n/en';
import type { TimelineEntry } from './buildTimeline';

/** Returns the offender and the infraction, for the caller to join. */
export function describePenalty(
  { event, playerName }: TimelineEntry,
  messages: Messages,
): [offender: string, infraction: string] {
  return [
    playerName ?? messages.timeline.teamPenalty,
    messages.infractions[event.infraction ?? 'other'],
  ];
}
