import { describe, expect, it } from 'vitest';
import { linkPowerPlayGoals } from '../../src/feeds/power-play-links.ts';
import { buildGoalEvent, buildPenaltyEvent } from '../../src/feeds/timeline.ts';

/** By default a minor of the away team, whose offender has the same id as the penalty. */
function buildPenalty(id, clock, overrides = {}) {
  const base = { id, gameId: '1', period: 1, clock, teamId: 'away', playerIds: [id] };
  return { ...buildPenaltyEvent(base, 2, 'hooking'), ...overrides };
}

/** By default a power-play goal of the home team. */
function buildGoal(clock, overrides = {}) {
  const base = { id: clock, gameId: '1', period: 1, clock, teamId: 'home', playerIds: ['scorer'] };
  return { ...buildGoalEvent(base, 'pp', false), ...overrides };
}

function listLinks(events, coincidentalPenaltyIds = []) {
  return linkPowerPlayGoals(events, coincidentalPenaltyIds)
    .filter((event) => event.type === 'goal')
    .map((goal) => goal.causedByPenaltyId);
}

describe('one penalty', () => {
  it.each([
    ['05:00', null],
    ['05:01', 'a'],
    ['07:00', 'a'],
    ['07:01', null],
  ])('links a goal at %s after a minor at 05:00 to %s', (clock, expectedLink) => {
    expect(listLinks([buildPenalty('a', '05:00'), buildGoal(clock)])).toEqual([expectedLink]);
  });

  it('runs across an intermission', () => {
    expect(listLinks([buildPenalty('a', '19:30'), buildGoal('01:00', { period: 2 })])).toEqual([
      'a',
    ]);
  });

  it('is not linked to an even-strength goal', () => {
    const events = [buildPenalty('a', '05:00'), buildGoal('06:00', { strength: 'even' })];
    expect(listLinks(events)).toEqual([null]);
  });

  it('is not linked to a goal of the penalized team', () => {
    const events = [buildPenalty('a', '05:00', { teamId: 'home' }), buildGoal('06:00')];
    expect(listLinks(events)).toEqual([null]);
  });

  it.each([
    [0, 0],
    [2, 1],
    [4, 2],
    [5, 3],
    [10, 0],
    [20, 0],
    [22, 1],
    [25, 3],
  ])('of %i minutes lasts for %i of three quick goals', (minutes, expectedCount) => {
    const goals = ['05:10', '05:20', '05:30'].map((clock) => buildGoal(clock));
    const links = listLinks([buildPenalty('a', '05:00', { minutes }), ...goals]);
    expect(links).toEqual(goals.map((_goal, index) => (index < expectedCount ? 'a' : null)));
  });

  it('starts the second half of a double minor at the first goal', () => {
    const events = [
      buildPenalty('a', '05:00', { minutes: 4 }),
      buildGoal('05:30'),
      buildGoal('07:31'),
    ];
    expect(listLinks(events)).toEqual(['a', null]);
  });

  it('serves a major before the minor that is summed with it', () => {
    const events = [
      buildPenalty('a', '05:00', { minutes: 27 }),
      buildGoal('05:30'),
      buildGoal('11:59'),
    ];
    expect(listLinks(events)).toEqual(['a', 'a']);
  });

  it('continues after a penalty-shot goal', () => {
    const penaltyShot = buildPenalty('b', '05:30', { minutes: 0, infraction: 'penaltyShot' });
    const events = [
      buildPenalty('a', '05:00'),
      penaltyShot,
      buildGoal('05:30'),
      buildGoal('06:00'),
    ];
    expect(listLinks(events)).toEqual(['a', 'a']);
  });
});

describe('several penalties', () => {
  it('links the latest minor, while the goal ends the earliest', () => {
    const penalties = [buildPenalty('a', '05:00'), buildPenalty('b', '05:30')];
    expect(listLinks([...penalties, buildGoal('06:00'), buildGoal('06:30')])).toEqual(['b', 'b']);
  });

  it('links the major after a goal has ended a later minor', () => {
    const penalties = [buildPenalty('a', '05:00', { minutes: 5 }), buildPenalty('b', '05:30')];
    expect(listLinks([...penalties, buildGoal('06:00'), buildGoal('06:30')])).toEqual(['b', 'a']);
  });

  it("runs one player's two minors consecutively", () => {
    const penalties = [
      buildPenalty('a', '05:00'),
      buildPenalty('b', '05:00', { playerIds: ['a'] }),
    ];
    expect(listLinks([...penalties, buildGoal('08:38')])).toEqual(['b']);
  });

  it('starts a third penalty when the first one ends', () => {
    const penalties = [
      buildPenalty('a', '05:00'),
      buildPenalty('b', '05:10'),
      buildPenalty('c', '05:20'),
    ];
    expect(listLinks([...penalties, buildGoal('08:50')])).toEqual(['c']);
  });

  it('ignores coincidental majors', () => {
    const events = [
      buildPenalty('a', '05:00'),
      buildPenalty('b', '05:30', { minutes: 5 }),
      buildPenalty('c', '05:30', { minutes: 5, teamId: 'home' }),
      buildGoal('06:00'),
    ];
    expect(listLinks(events)).toEqual(['a']);
  });

  it('cancels the minors with the same infraction and links the additional one', () => {
    const events = [
      buildPenalty('a', '05:00'),
      buildPenalty('b', '05:00', { infraction: 'roughing' }),
      buildPenalty('c', '05:00', { infraction: 'roughing', teamId: 'home' }),
      buildGoal('06:00'),
    ];
    expect(listLinks(events)).toEqual(['a']);
  });

  it('halves a double minor that coincides with an opposing minor', () => {
    const penalties = [
      buildPenalty('a', '05:00', { minutes: 4 }),
      buildPenalty('b', '05:00', { teamId: 'home' }),
    ];
    expect(listLinks([...penalties, buildGoal('05:30'), buildGoal('06:00')])).toEqual(['a', null]);
  });

  it('ignores a penalty that the feed marks as coincidental', () => {
    const events = [buildPenalty('a', '05:00'), buildPenalty('b', '05:00'), buildGoal('06:00')];
    expect(listLinks(events, ['b'])).toEqual(['a']);
  });
});
