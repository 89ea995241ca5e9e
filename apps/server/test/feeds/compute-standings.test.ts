import { describe, expect, it } from 'vitest';
import { computeStandings } from '../../src/feeds/compute-standings.ts';
import { buildFeedGame, NO_RESULT } from './fake-feeds.ts';

const DAY = '2026-10-24';

/** A home game of `teamId` against team Z. */
function buildResult(teamId, homeScore, awayScore, endType = 'regulation') {
  return buildFeedGame({ homeTeamId: teamId, awayTeamId: 'Z', homeScore, awayScore, endType });
}

function listRankedTeams(leagueId, games) {
  return computeStandings(leagueId, DAY, games)
    .map((row) => row.teamId)
    .filter((teamId) => teamId !== 'Z');
}

describe('points', () => {
  it.each([
    ['liiga', 'regulation', 3, 0],
    ['liiga', 'ot', 2, 1],
    ['shl', 'regulation', 3, 0],
    ['shl', 'so', 2, 1],
    ['nhl', 'regulation', 2, 0],
    ['nhl', 'so', 2, 1],
  ])(
    '%s awards a game ended in %s %i and %i points',
    (leagueId, endType, winPoints, lossPoints) => {
      expect(computeStandings(leagueId, DAY, [buildResult('A', 1, 2, endType)])).toEqual([
        { teamId: 'Z', rank: 1, points: winPoints, gamesPlayed: 1 },
        { teamId: 'A', rank: 2, points: lossPoints, gamesPlayed: 1 },
      ]);
    },
  );

  it.each([
    ['a game of the next day', { gameDay: '2026-10-25' }],
    ['a live game', { status: 'live', ...NO_RESULT }],
    ['a playoff game', { phase: 'playoffs' }],
    ['a preseason game', { phase: 'preseason' }],
  ])('does not count %s', (_name, overrides) => {
    expect(computeStandings('liiga', DAY, [buildFeedGame(overrides)])).toEqual([]);
  });

  it('lists a team that has not played yet', () => {
    const laterGame = { ...buildResult('B', 1, 0), gameDay: '2026-10-25' };
    const standings = computeStandings('shl', DAY, [buildResult('A', 1, 0), laterGame]);
    expect(standings).toContainEqual({ teamId: 'B', rank: 2, points: 0, gamesPlayed: 0 });
  });
});

describe('tie-breakers', () => {
  // Both have 3 points. A has the better goal difference and B the regulation win.
  const games = [
    buildResult('A', 2, 1, 'ot'),
    buildResult('A', 1, 2, 'ot'),
    buildResult('B', 1, 0),
    buildResult('B', 4, 9),
  ];

  it('prefers regulation wins in Liiga', () => {
    expect(listRankedTeams('liiga', games)).toEqual(['B', 'A']);
  });

  it('prefers goal difference in the SHL', () => {
    expect(listRankedTeams('shl', games)).toEqual(['A', 'B']);
  });

  it('prefers fewer games played in the NHL', () => {
    const nhlGames = [buildResult('A', 9, 0), buildResult('A', 0, 1), buildResult('B', 1, 0, 'so')];
    expect(listRankedTeams('nhl', nhlGames)).toEqual(['B', 'A']);
  });

  it.each(['nhl', 'liiga', 'shl'])('uses goals scored last in %s', (leagueId) => {
    expect(listRankedTeams(leagueId, [buildResult('A', 1, 0), buildResult('B', 5, 4)])).toEqual([
      'B',
      'A',
    ]);
  });
});
