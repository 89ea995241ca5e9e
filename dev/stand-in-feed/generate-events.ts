import type { GameEvent, Infraction } from '@freshice/api-contract';
import {
  buildGoalEvent,
  buildPenaltyEvent,
  buildTimeline,
  type EventBase,
  type FeedGame,
  formatClock,
  type GamePlayer,
  getOpposingSide,
  getTeamId,
  PERIOD_SECONDS,
  type Side,
  SIDES,
} from '@freshice/server';
import type { Random } from './random.ts';

const MINOR_INFRACTIONS: Infraction[] = [
  'tripping',
  'hooking',
  'holding',
  'slashing',
  'highSticking',
  'interference',
  'roughing',
  'delayOfGame',
];

const PLAYER_COUNTS_PER_GOAL = [3, 3, 3, 3, 3, 3, 3, 2, 2, 1];

/** Regulation is split into slots. Each holds at most one goal and one penalty, so penalties never overlap. */
const SLOT_SECONDS = 240;
const SLOT_COUNT = (3 * PERIOD_SECONDS) / SLOT_SECONDS;
const MAX_KILLED_PENALTY_COUNT = 3;

/** Returns the side that scored each regulation goal, and the winner. */
function listScoringSides({ homeScore, awayScore, endType }: FeedGame): {
  regulationSides: Side[];
  winner: Side;
} {
  const scores = { home: homeScore ?? 0, away: awayScore ?? 0 };
  const winner = scores.home > scores.away ? 'home' : 'away';
  if (endType !== 'regulation') scores[winner] -= 1;
  return { regulationSides: SIDES.flatMap((side) => Array<Side>(scores[side]).fill(side)), winner };
}

/** Returns goals that add up to the game's score, and penalties. */
export function generateEvents(game: FeedGame, players: GamePlayer[], random: Random): GameEvent[] {
  function buildEventBase(gameSecond: number, side: Side, playerCount: number): EventBase {
    const teamId = getTeamId(game, side);
    const skaters = players.filter((player) => player.teamId === teamId && player.position !== 'G');
    return {
      id: String(gameSecond),
      gameId: game.id,
      period: Math.floor(gameSecond / PERIOD_SECONDS) + 1,
      clock: formatClock(gameSecond % PERIOD_SECONDS),
      teamId,
      playerIds: random
        .shuffleItems(skaters)
        .slice(0, playerCount)
        .map(({ playerId }) => playerId),
    };
  }

  function generatePenalty(gameSecond: number, side: Side): GameEvent {
    return buildPenaltyEvent(
      buildEventBase(gameSecond, side, 1),
      2,
      random.pickItem(MINOR_INFRACTIONS),
    );
  }

  function generateGoal(slotIndex: number, side: Side, isEmptyNet: boolean): GameEvent[] {
    const penaltySecond = slotIndex * SLOT_SECONDS + random.getInteger(5, 115);
    const goalBase = buildEventBase(
      penaltySecond + random.getInteger(10, 115),
      side,
      random.pickItem(PLAYER_COUNTS_PER_GOAL),
    );
    const strength = random.pickItem([
      'even',
      'even',
      'even',
      'even',
      'even',
      'even',
      'pp',
      'pp',
      'pp',
      'sh',
    ] as const);
    const goal = buildGoalEvent(goalBase, strength, isEmptyNet);
    if (strength === 'even') return [goal];
    return [generatePenalty(penaltySecond, strength === 'pp' ? getOpposingSide(side) : side), goal];
  }

  const { regulationSides, winner } = listScoringSides(game);
  const winningMargin = Math.abs((game.homeScore ?? 0) - (game.awayScore ?? 0));
  const slotIndexes = random
    .shuffleItems([...Array(SLOT_COUNT).keys()])
    .slice(0, regulationSides.length + MAX_KILLED_PENALTY_COUNT);

  const regulationEvents = slotIndexes.flatMap((slotIndex, index) => {
    const side = regulationSides[index];
    if (!side)
      return generatePenalty(
        slotIndex * SLOT_SECONDS + random.getInteger(5, 115),
        random.pickItem(SIDES),
      );
    return generateGoal(
      slotIndex,
      side,
      side === winner && winningMargin > 1 && slotIndex === SLOT_COUNT - 1,
    );
  });
  const overtimeEvents = game.endType === 'ot' ? generateGoal(SLOT_COUNT, winner, false) : [];
  return buildTimeline([...regulationEvents, ...overtimeEvents]);
}
