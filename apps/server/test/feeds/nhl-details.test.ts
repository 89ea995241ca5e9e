import { describe, expect, it } from 'vitest';
import { mapNhlInfraction } from '../../src/feeds/nhl/map-nhl-infraction.ts';
import { buildFeedGame, createFakeFeed } from './fake-feeds.ts';
import {
  buildNhlGoalPlay,
  buildNhlLanding,
  buildNhlLandingGoal,
  buildNhlPenaltyPlay,
  buildNhlPlayByPlay,
  buildNhlRightRail,
} from './nhl-fixtures.ts';

function fetchDetails({ plays = [buildNhlGoalPlay()], goal = {}, ...responses } = {}) {
  return createFakeFeed('nhl', {
    landing: buildNhlLanding({ goals: [buildNhlLandingGoal(goal)] }),
    'play-by-play': buildNhlPlayByPlay({ plays }),
    'right-rail': buildNhlRightRail(),
    ...responses,
  }).fetchGameDetails(buildFeedGame());
}

describe('NHL events', () => {
  it('links a power-play goal to the preceding penalty', async () => {
    const plays = [buildNhlGoalPlay({ details: { assist1PlayerId: 3 } }), buildNhlPenaltyPlay()];
    const { events } = await fetchDetails({ plays, goal: { strength: 'pp' } });
    expect(events).toMatchObject([
      {
        id: '500',
        clock: '05:00',
        teamId: 'MTL',
        playerIds: ['2'],
        minutes: 2,
        infraction: 'hooking',
      },
      { id: '100', teamId: 'TOR', playerIds: ['1', '3'], strength: 'pp', causedByPenaltyId: '500' },
    ]);
  });

  it.each([
    ['ev', 'empty-net', 'en'],
    ['ev', 'awarded-empty-net', 'en'],
    ['sh', 'empty-net', 'sh'],
  ])(
    'maps an %s goal with the modifier %s to %s',
    async (strength, goalModifier, expectedStrength) => {
      const { events } = await fetchDetails({ goal: { strength, goalModifier } });
      expect(events).toMatchObject([{ strength: expectedStrength, isEmptyNet: true }]);
    },
  );

  it('counts a shootout goal neither as an event nor for its player', async () => {
    const plays = [buildNhlGoalPlay({ periodDescriptor: { number: 5, periodType: 'SO' } })];
    expect(await fetchDetails({ plays })).toMatchObject({
      events: [],
      videos: [],
      playerLines: [{ goals: 0 }, { goals: 0 }],
    });
  });

  it('keeps a goal in the third overtime', async () => {
    const plays = [buildNhlGoalPlay({ periodDescriptor: { number: 6, periodType: 'OT' } })];
    expect((await fetchDetails({ plays })).events).toMatchObject([{ period: 6 }]);
  });

  it('names no offender for a bench penalty', async () => {
    const plays = [
      buildNhlPenaltyPlay({ details: { committedByPlayerId: undefined, servedByPlayerId: 2 } }),
    ];
    expect((await fetchDetails({ plays })).events).toMatchObject([{ playerIds: [] }]);
  });

  it.each([
    ['holding-the-stick', 'holdingTheStick'],
    ['high-sticking-double-minor', 'highSticking'],
    ['ps-hooking-on-breakaway', 'penaltyShot'],
    ['a-new-rule', 'other'],
  ])('maps the penalty %s to %s', (descKey, expectedInfraction) => {
    expect(mapNhlInfraction(descKey)).toBe(expectedInfraction);
  });
});

describe('NHL videos, players and stats', () => {
  it('attaches the clip to its goal', async () => {
    expect((await fetchDetails()).videos).toMatchObject([
      { id: '6400000003112', kind: 'goal', eventId: '100' },
    ]);
  });

  it('keeps a goal whose clip is not published', async () => {
    const details = await fetchDetails({ goal: { highlightClip: undefined } });
    expect(details).toMatchObject({ events: [{ type: 'goal' }], videos: [] });
  });

  it("lists the right rail's recap", async () => {
    const rightRail = buildNhlRightRail({ gameVideo: { threeMinRecap: 6400000009112 } });
    const { videos } = await fetchDetails({ plays: [], 'right-rail': rightRail });
    expect(videos).toMatchObject([{ id: '6400000009112', kind: 'recap' }]);
  });

  it('takes the star from its number when the first star is missing', async () => {
    const landing = buildNhlLanding({ threeStars: [{ star: 2, playerId: 1 }] });
    expect((await fetchDetails({ landing })).playerLines).toMatchObject([
      { name: 'Alex Player1', teamId: 'TOR', position: 'C', goals: 1, star: 2 },
      { name: 'Alex Player2', teamId: 'MTL', star: null },
    ]);
  });

  it('maps the team stats', async () => {
    expect((await fetchDetails()).teamStats).toMatchObject([
      { teamId: 'TOR', shots: 28, ppGoals: 1, ppChances: 3, pim: 4, faceoffPct: 53.6 },
      { teamId: 'MTL', shots: 32, ppGoals: 0, ppChances: 2, pim: 6, faceoffPct: 46.4 },
    ]);
  });
});

describe('incomplete NHL details', () => {
  it.each([null, {}])('keeps the timeline when the right rail is %j', async (rightRail) => {
    const details = await fetchDetails({ 'right-rail': rightRail });
    expect(details).toMatchObject({ events: [{ type: 'goal' }], teamStats: [] });
  });

  it.each(['landing', 'play-by-play'])(
    'returns only the team stats without %s',
    async (endpoint) => {
      const details = await fetchDetails({ [endpoint]: null });
      expect(details).toMatchObject({
        events: [],
        playerLines: [],
        teamStats: [{ shots: 28 }, { shots: 32 }],
      });
    },
  );

  it.each(['landing', 'play-by-play', 'right-rail'])('rejects when %s fails', async (endpoint) => {
    await expect(fetchDetails({ [endpoint]: 500 })).rejects.toThrow(`${endpoint} failed: HTTP 500`);
  });

  it('rejects a response from before the end of the game', async () => {
    const landing = buildNhlLanding({ gameState: 'CRIT' });
    await expect(fetchDetails({ landing })).rejects.toThrow('the game is not final');
  });

  it('rejects a goal whose strength is unknown', async () => {
    await expect(fetchDetails({ goal: { eventId: 101 } })).rejects.toThrow('lacks goal 100');
  });

  it('rejects a malformed goal instead of omitting it', async () => {
    const plays = [buildNhlGoalPlay({ timeInPeriod: 'late' })];
    await expect(fetchDetails({ plays })).rejects.toThrow('timeInPeriod');
  });
});
