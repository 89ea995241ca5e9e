import { describe, expect, it } from 'vitest';
import { planAfterFailure, planAfterLoad } from '../../src/sync/details/plan-details-sync.ts';
import { buildDetails } from '../support/builders.ts';

const HOUR_MS = 3_600_000;

/** Returns the hours after a game's start at which it is requested, beginning at `firstHour`. */
function listRequestHours(planNextRequest, { leagueId = 'nhl', firstHour = 2.5 } = {}) {
  const hours = [];
  let game = {
    leagueId,
    startUtc: new Date(0),
    detailsDueAt: new Date(firstHour * HOUR_MS),
    detailsFailureCount: 0,
  };
  while (game.detailsDueAt) {
    const nowMs = game.detailsDueAt.getTime();
    hours.push(nowMs / HOUR_MS);
    game = { ...game, ...planNextRequest(game, nowMs) };
  }
  return hours;
}

function listReloadHours(details, options) {
  return listRequestHours((game, nowMs) => planAfterLoad(game, details, nowMs), options);
}

describe('the details of a final game', () => {
  it('are reloaded at doubling intervals for three days', () => {
    expect(listReloadHours(buildDetails())).toEqual([
      2.5, 3, 3.5, 4.5, 6.5, 10.5, 18.5, 34.5, 66.5, 72,
    ]);
  });

  it('are loaded once for an older game', () => {
    expect(listReloadHours(buildDetails(), { firstHour: 100 })).toEqual([100]);
  });

  it.each(['videos', 'events', 'playerLines', 'teamStats'])(
    'are reloaded sooner without %s',
    (part) => {
      expect(listReloadHours(buildDetails({ [part]: [] }))[1]).toBeLessThan(2.6);
    },
  );

  it('are complete without clips in a league that has none', () => {
    expect(listReloadHours(buildDetails({ videos: [] }), { leagueId: 'liiga' })[1]).toBe(3);
  });

  it.each([
    ['empty', 3],
    ['error', 13],
  ])('of an old game with the outcome %s are requested %i times', (failure, expectedCount) => {
    const hours = listRequestHours((game, nowMs) => planAfterFailure(game, failure, nowMs), {
      firstHour: 100,
    });
    expect(hours).toHaveLength(expectedCount);
  });
});
