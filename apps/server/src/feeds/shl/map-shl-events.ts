import type { GameEvent } from '@freshice/api-contract';
import { getTeamId } from '../game-sides.ts';
import type { FeedGame } from '../league-feed.ts';
import { sumValues } from '../sum-values.ts';
import {
  buildGoalEvent,
  buildPenaltyEvent,
  buildTimeline,
  type SkaterStrength,
} from '../timeline.ts';
import { mapShlInfraction } from './map-shl-infraction.ts';
import { SHOOTOUT_PERIOD, type ShlEvent, type ShlEventPlayer } from './shl-gameday-schemas.ts';

/** This penalty row has no player and no minutes. It only annotates a goal row. */
const AWARDED_GOAL_OFFENCE = 'AWD-G';

export function mapShlEvents(game: FeedGame, rows: ShlEvent[]): GameEvent[] {
  return buildTimeline(
    rows
      .filter((row) => row.period !== SHOOTOUT_PERIOD)
      .filter((row) => row.type === 'goal' || row.offence !== AWARDED_GOAL_OFFENCE)
      .sort((first, second) => first.eventId - second.eventId)
      .map((row) => mapEvent(game, row)),
  );
}

/** Returns the scorer and the assistants of a goal, or the offender of a penalty. */
export function listEventPlayers(row: ShlEvent): ShlEventPlayer[] {
  const assistants = row.type === 'goal' ? [row.assists?.first, row.assists?.second] : [];
  return [row.player, ...assistants].flatMap((player) => player ?? []);
}

function mapEvent(game: FeedGame, row: ShlEvent): GameEvent {
  const base = {
    id: row.eventUuid,
    gameId: game.id,
    period: row.period,
    clock: row.time,
    teamId: getTeamId(game, row.eventTeam.place),
    playerIds: listEventPlayers(row).map((player) => player.playerId),
  };
  if (row.type === 'goal') {
    return buildGoalEvent(base, getSkaterStrength(row.goalStatus), row.isEmptyNetGoal);
  }
  const totalMinutes = sumValues(Object.values(row.variant), (minutes) => minutes);
  return buildPenaltyEvent(base, totalMinutes, mapShlInfraction(row.offence));
}

function getSkaterStrength(goalStatus: string): SkaterStrength {
  if (goalStatus.startsWith('PP')) return 'pp';
  return goalStatus.startsWith('SH') ? 'sh' : 'even';
}
