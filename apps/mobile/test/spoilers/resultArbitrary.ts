import * as fc from 'fast-check';
import {
  AWAY_TEAM,
  buildGoal,
  buildPenalty,
  buildPlayerLine,
  buildTeamStats,
  buildVideo,
  HOME_TEAM,
} from '../support/builders';

const teamIdArbitrary = fc.constantFrom(HOME_TEAM.id, AWAY_TEAM.id);
const eventFieldsArbitrary = fc.record({
  id: fc.uuid(),
  teamId: teamIdArbitrary,
  period: fc.integer({ min: 1, max: 6 }),
});

/** Generates every part of a game that depends on how it was played, as fields for `buildGame`. */
export const resultArbitrary = fc
  .record({
    homeScore: fc.nat(12),
    awayScore: fc.nat(12),
    endType: fc.constantFrom('regulation', 'ot', 'so'),
    goals: fc.array(eventFieldsArbitrary.map(buildGoal)),
    penalties: fc.array(eventFieldsArbitrary.map(buildPenalty)),
    playerLines: fc.array(
      fc
        .record({
          playerId: fc.uuid(),
          teamId: teamIdArbitrary,
          goals: fc.nat(4),
          seasonGoals: fc.nat(60),
          star: fc.constantFrom(null, 1, 2, 3),
        })
        .map(buildPlayerLine),
    ),
    teamStats: fc.tuple(
      ...[HOME_TEAM, AWAY_TEAM].map(({ id }) =>
        fc.nat(60).map((shots) => buildTeamStats({ teamId: id, shots })),
      ),
    ),
  })
  .map(({ goals, penalties, ...fields }) => ({
    ...fields,
    events: [...goals, ...penalties],
    goalVideos: goals.map(({ id }) => buildVideo({ id, kind: 'goal', eventId: id })),
  }));
