import {
  gameEventSchema,
  playerLineSchema,
  teamGameStatsSchema,
  videoSchema,
} from '@freshice/api-contract';
import { expect } from 'vitest';
import { z } from 'zod';

const detailsSchema = z.object({
  isPartial: z.boolean().optional(),
  events: z.array(gameEventSchema),
  videos: z.array(videoSchema),
  playerLines: z.array(playerLineSchema.omit({ seasonGoals: true, seasonAssists: true })),
  teamStats: z.array(teamGameStatsSchema),
});

export function listGoals({ details }) {
  return details.events.filter((event) => event.type === 'goal');
}

export function listPowerPlayGoals(entry) {
  return listGoals(entry).filter((goal) => goal.strength === 'pp');
}

export function findCausingPenalty({ details }, goal) {
  return details.events.find((event) => event.id === goal.causedByPenaltyId);
}

/** The winner of a shootout has one goal that is not an event. */
export function doGoalsMatchScore(entry) {
  const { homeTeamId, awayTeamId, homeScore, awayScore, endType } = entry.game;
  const countGoals = (teamId) => listGoals(entry).filter((goal) => goal.teamId === teamId).length;
  const maxGoalCount = endType === 'so' ? Math.max(homeScore, awayScore) - 1 : Infinity;
  return (
    countGoals(homeTeamId) === Math.min(homeScore, maxGoalCount) &&
    countGoals(awayTeamId) === Math.min(awayScore, maxGoalCount)
  );
}

/** Checks the contract, the event order, the infractions and a named line for each event's players. */
export function expectValidDetails({ game, details }) {
  expect(detailsSchema.parse(details), game.id).toEqual(details);
  const times = details.events.map(({ period, clock }) => `${period} ${clock}`);
  expect(times, game.id).toEqual(times.toSorted());
  for (const event of details.events) {
    const label = `game ${game.id}, event ${event.id}`;
    expect(event.infraction, label).not.toBe('other');
    for (const playerId of event.playerIds) {
      const line = details.playerLines.find((candidate) => candidate.playerId === playerId);
      expect(line, label).toMatchObject({
        teamId: event.teamId,
        name: expect.stringMatching(/\p{Ll}/u),
      });
    }
  }
}

export function expectLinkedPowerPlayGoals(entries) {
  expect(entries.flatMap(listPowerPlayGoals)).not.toHaveLength(0);
  for (const entry of entries) {
    const { game, details } = entry;
    for (const goal of listPowerPlayGoals(entry)) {
      const label = `game ${game.id}, goal ${goal.id}`;
      const penalty = findCausingPenalty(entry, goal);
      const opponentId = goal.teamId === game.homeTeamId ? game.awayTeamId : game.homeTeamId;
      expect(penalty, label).toMatchObject({ type: 'penalty', teamId: opponentId });
      expect([0, 10, 20], label).not.toContain(penalty.minutes);
      expect(details.events.indexOf(penalty), label).toBeLessThan(details.events.indexOf(goal));
    }
  }
}
