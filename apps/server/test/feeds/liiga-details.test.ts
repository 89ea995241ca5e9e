import { describe, expect, it } from 'vitest';
import { mapLiigaInfraction } from '../../src/feeds/liiga/map-liiga-infraction.ts';
import { buildFeedGame, createFakeFeed } from './fake-feeds.ts';
import {
  ASSAT_ID,
  buildLiigaDetail,
  buildLiigaGame,
  buildLiigaGoal,
  buildLiigaPenalty,
  buildLiigaPeriodStats,
  buildLiigaPlayer,
  HPK_ID,
} from './liiga-fixtures.ts';

const GAME = buildFeedGame({ id: '2027-1', homeTeamId: HPK_ID, awayTeamId: ASSAT_ID });
const DETAIL_PATH = '/games/2027/1';

function createFeed(detail, stats = null) {
  return createFakeFeed('liiga', {
    [DETAIL_PATH]: detail,
    '/games/stats/2027/1': stats,
    runkosarja: [buildLiigaGame()],
  });
}

function fetchDetails(detailOverrides, stats = null) {
  return createFeed(buildLiigaDetail(detailOverrides), stats).fetchGameDetails(GAME);
}

const fetchGoalDetails = (goal) => fetchDetails({ home: { goalEvents: [buildLiigaGoal(goal)] } });

describe('Liiga goals', () => {
  it.each([
    [[''], 'even', false],
    [['YV2', 'IM'], 'pp', false],
    [['TM'], 'en', true],
    [['AV', 'TM'], 'sh', true],
  ])('maps the types %j to %s', async (goalTypes, strength, isEmptyNet) => {
    expect((await fetchGoalDetails({ goalTypes })).events).toMatchObject([
      { strength, isEmptyNet },
    ]);
  });

  it.each(['VT0', 'RL0', 'VL'])(
    'counts %s neither as an event nor for its player',
    async (goalType) => {
      const details = await fetchGoalDetails({ goalTypes: ['YV', goalType] });
      expect(details).toMatchObject({ events: [], playerLines: [{ goals: 0 }, { goals: 0 }] });
    },
  );

  it('keeps a goal in the second overtime', async () => {
    const { events } = await fetchGoalDetails({ period: 5, gameTime: 5450 });
    expect(events).toMatchObject([{ period: 5, clock: '10:50' }]);
  });

  it('credits no assistant with a goal whose scorer is unknown', async () => {
    const details = await fetchGoalDetails({ scorerPlayerId: 0, assistantPlayerIds: [1] });
    expect(details.playerLines[0]).toMatchObject({ playerId: '1', goals: 0 });
  });
});

describe('Liiga penalties', () => {
  it.each(['home', 'away'])(
    "gives a penalty listed under %s to the offender's team",
    async (side) => {
      const { events } = await fetchDetails({ [side]: { penaltyEvents: [buildLiigaPenalty()] } });
      expect(events[0]).toMatchObject({ type: 'penalty', teamId: ASSAT_ID, playerIds: ['2'] });
    },
  );

  it("gives a team penalty to the serving player's team", async () => {
    const penaltyEvents = [buildLiigaPenalty({ playerId: 0, suffererPlayerId: 2 })];
    const { events } = await fetchDetails({ home: { penaltyEvents } });
    expect(events[0]).toMatchObject({ teamId: ASSAT_ID, playerIds: [] });
  });

  it.each([
    ['the listing team by default', [], HPK_ID],
    ['the opponent when the other penalties are reversed', [buildLiigaPenalty()], ASSAT_ID],
  ])('gives a penalty without players to %s', async (_name, otherPenalties, teamId) => {
    const penaltyEvents = [buildLiigaPenalty({ eventId: 1, playerId: 0 }), ...otherPenalties];
    const { events } = await fetchDetails({ home: { penaltyEvents } });
    expect(events[0]).toMatchObject({ id: '1', teamId });
  });

  it('links no goal to a penalty marked as coincidental', async () => {
    const { events } = await fetchDetails({
      home: { goalEvents: [buildLiigaGoal({ goalTypes: ['YV'] })] },
      away: {
        penaltyEvents: [buildLiigaPenalty({ eventId: 9, penaltyInfo: 'K' }), buildLiigaPenalty()],
      },
    });
    expect(events.at(-1).causedByPenaltyId).toBe('10');
  });

  it.each([
    [{ penaltyFaultType: 'JR' }, 'benchMinor'],
    [{ penaltyFaultType: 'JR', penaltyFaultName: 'Liian monta pelaajaa jäällä' }, 'tooManyPlayers'],
    [{ penaltyMinutes: 0 }, 'penaltyShot'],
    [{ penaltyMinutes: 20 }, 'gameMisconduct'],
    [{ penaltyFaultType: 'NEW' }, 'other'],
  ])('maps %j to %s', (overrides, expectedInfraction) => {
    expect(mapLiigaInfraction(buildLiigaPenalty(overrides))).toBe(expectedInfraction);
  });
});

describe('Liiga players and stats', () => {
  it('omits a roster player without a line, stats or events', async () => {
    const homeTeamPlayers = [1, 3, 4].map((id) => buildLiigaPlayer(id, { line: null }));
    const stats = { homeTeam: [buildLiigaPeriodStats({ playerIds: [3] })], awayTeam: [] };
    const { playerLines } = await fetchDetails({ homeTeamPlayers }, stats);
    expect(playerLines.map((line) => line.playerId)).toEqual(['1', '3', '2']);
  });

  it('makes the Alumni award with three points the first star', async () => {
    const awards = [
      { awardName: 'Alumni 1 tähti', awardPoint: 3, playerId: 1 },
      { awardName: 'Kultainen kypärä', awardPoint: 1, playerId: 2 },
    ];
    expect((await fetchDetails({ awards })).playerLines).toMatchObject([
      { star: 1 },
      { star: null },
    ]);
  });

  it('sums the periods, with opposing saves plus goals as shots', async () => {
    const stats = {
      homeTeam: [
        buildLiigaPeriodStats({ saves: 5, faceOffWins: 3 }),
        buildLiigaPeriodStats({ saves: 6 }),
      ],
      awayTeam: [buildLiigaPeriodStats({ saves: 20, faceOffWins: 1, penaltyMinutes: 4 })],
    };
    expect(
      (await fetchDetails({ home: { powerplayInstances: 2 } }, stats)).teamStats,
    ).toMatchObject([
      { teamId: HPK_ID, shots: 21, ppChances: 2, pim: 0, faceoffPct: 75 },
      { teamId: ASSAT_ID, shots: 11, ppChances: 0, pim: 4, faceoffPct: 25 },
    ]);
  });

  it.each([500, { stats: 'Remote server error' }])(
    'rejects when the stats answer %j',
    async (stats) => {
      await expect(fetchDetails({}, stats)).rejects.toThrow('/games/stats/2027/1 failed');
    },
  );
});

describe('a Liiga game without a usable detail response', () => {
  it.each([
    ['a 404', null],
    ['a detail from before the end', buildLiigaDetail({ ended: false, home: { goalEvents: [] } })],
  ])('takes its goals and scorers from the season list after %s', async (_name, detail) => {
    expect(await createFeed(detail).fetchGameDetails(GAME)).toMatchObject({
      events: [{ type: 'goal', teamId: HPK_ID, playerIds: ['1'] }],
      playerLines: [{ name: 'Aatos Pelaaja1', position: null, goals: 1 }],
    });
  });

  it('requests the season list once for several games', async () => {
    const feed = createFeed(null);
    await feed.fetchGameDetails(GAME);
    await feed.fetchGameDetails({ ...GAME, id: '2027-2' });
    expect(feed.requestedUrls.filter((url) => url.includes('runkosarja'))).toHaveLength(1);
  });

  it('returns null when the season list lacks the game too', async () => {
    expect(await createFeed(null).fetchGameDetails({ ...GAME, id: '2027-2' })).toBeNull();
  });

  it('marks details from the season list as partial', async () => {
    expect(await createFeed(null).fetchGameDetails(GAME)).toMatchObject({ isPartial: true });
  });

  it('rejects rosters without a game, which the feed sends in an outage', async () => {
    await expect(fetchDetails({ game: undefined })).rejects.toThrow('invalid body');
  });
});
