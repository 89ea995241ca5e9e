import type { GameEvent } from '@freshice/api-contract';
import { formatClock, PERIOD_SECONDS } from '../game-clock.ts';
import { getTeamId, SIDES, type Side } from '../game-sides.ts';
import type { FeedGame } from '../league-feed.ts';
import { buildGoalEvent, buildPenaltyEvent, buildTimeline, type EventBase } from '../timeline.ts';
import type { LiigaEvent, LiigaGameDetail, LiigaGoal } from './liiga-detail-schemas.ts';
import { getSkaterStrength, isEmptyNetGoal, isGoal, listGoalPlayerIds } from './liiga-goals.ts';
import { mapLiigaInfraction } from './map-liiga-infraction.ts';
import { resolvePenalizedSides, type ResolvedPenalty } from './resolve-penalized-sides.ts';

const COINCIDENTAL_PENALTY_INFO = 'K';

export function mapLiigaEvents(game: FeedGame, detail: LiigaGameDetail): GameEvent[] {
  const goals = SIDES.flatMap((side) =>
    detail[side].goalEvents.filter(isGoal).map((goal) => mapGoal(game, goal, side)),
  );
  const resolvedPenalties = resolvePenalizedSides(detail);
  const penalties = resolvedPenalties.map((penalty) => mapPenalty(game, penalty));
  const coincidentalPenaltyIds = resolvedPenalties
    .filter(({ penalty }) => penalty.penaltyInfo === COINCIDENTAL_PENALTY_INFO)
    .map(({ penalty }) => String(penalty.eventId));
  // Ordering simultaneous events by id makes them independent of the side that lists them.
  const events = [...goals, ...penalties].sort(
    (first, second) => Number(first.id) - Number(second.id),
  );
  return buildTimeline(events, coincidentalPenaltyIds);
}

function mapGoal(game: FeedGame, goal: LiigaGoal, side: Side): GameEvent {
  const base = { ...mapEventBase(game, goal, side), playerIds: listGoalPlayerIds(goal) };
  return buildGoalEvent(base, getSkaterStrength(goal), isEmptyNetGoal(goal));
}

function mapPenalty(game: FeedGame, { penalty, side }: ResolvedPenalty): GameEvent {
  const playerIds = penalty.playerId === null ? [] : [penalty.playerId];
  const base = { ...mapEventBase(game, penalty, side), playerIds };
  return buildPenaltyEvent(base, penalty.penaltyMinutes, mapLiigaInfraction(penalty));
}

function mapEventBase(game: FeedGame, row: LiigaEvent, side: Side): Omit<EventBase, 'playerIds'> {
  const elapsedSeconds = row.gameTime - (row.period - 1) * PERIOD_SECONDS;
  return {
    id: String(row.eventId),
    gameId: game.id,
    period: row.period,
    clock: formatClock(Math.min(Math.max(elapsedSeconds, 0), PERIOD_SECONDS)),
    teamId: getTeamId(game, side),
  };
}
