import { describe, expect, it } from 'vitest';
import { captureWarnings } from './capture-warnings.ts';
import { buildFeedGame, createFakeFeed } from './fake-feeds.ts';
import {
  buildShlBoxscore,
  buildShlEventPlayer,
  buildShlGoal,
  buildShlPenalty,
  buildShlTeamTotals,
  buildShlVideo,
  FROLUNDA_ID,
  LULEA_ID,
} from './shl-fixtures.ts';

const GAME = buildFeedGame({ id: 'game-1', homeTeamId: FROLUNDA_ID, awayTeamId: LULEA_ID });

function fetchDetails(playByPlay, responses = {}) {
  return createFakeFeed('shl', { 'play-by-play': playByPlay, ...responses }).fetchGameDetails(GAME);
}

describe('SHL events', () => {
  it('links a power-play goal to a penalty that was entered after it', async () => {
    const rows = [
      buildShlGoal({ goalStatus: 'PP1', isEmptyNetGoal: true }),
      buildShlPenalty({ eventId: 30 }),
    ];
    expect((await fetchDetails(rows)).events).toMatchObject([
      { id: 'event-30', teamId: LULEA_ID, minutes: 2, infraction: 'hooking' },
      { teamId: FROLUNDA_ID, strength: 'pp', isEmptyNet: true, causedByPenaltyId: 'event-30' },
    ]);
  });

  it('sums the minutes of a combined penalty', async () => {
    const variant = { shortName: 'Major + GM', majorTime: '5', gMTime: '20' };
    expect((await fetchDetails([buildShlPenalty({ variant })])).events).toMatchObject([
      { minutes: 25 },
    ]);
  });

  it('maps a team penalty with an unknown offence', async () => {
    const { events } = await fetchDetails([buildShlPenalty({ player: undefined, offence: 'NEW' })]);
    expect(events).toMatchObject([{ playerIds: [], infraction: 'other' }]);
  });

  it('keeps a goal in the third overtime', async () => {
    expect((await fetchDetails([buildShlGoal({ period: 6 })])).events).toMatchObject([
      { period: 6 },
    ]);
  });

  it.each([
    ['a shootout goal in period 99', buildShlGoal({ period: 99 })],
    ['a shootout goal in period "shootout"', buildShlGoal({ period: 'shootout' })],
    ['a deleted goal', buildShlGoal({ deleted: true })],
    [
      'the annotation of an awarded goal',
      buildShlPenalty({ eventId: 11, offence: 'AWD-G', variant: {} }),
    ],
    ['a repeated row', buildShlPenalty()],
    ['a shot', { type: 'shot' }],
  ])('omits %s', async (_name, row) => {
    expect((await fetchDetails([buildShlPenalty(), row])).events).toMatchObject([
      { id: 'event-10' },
    ]);
  });
});

describe('SHL players and stats', () => {
  it("prefers the boxscore's points to the play-by-play's", async () => {
    const boxscore = buildShlBoxscore({ skaters: [{ playerId: 1, POS: 'CE', G: 0, A: 1 }] });
    expect((await fetchDetails([buildShlGoal()], { boxscore })).playerLines).toMatchObject([
      { playerId: '1', name: 'Axel Spelare1', position: 'C', goals: 0, assists: 1, star: null },
    ]);
  });

  it("counts a goalkeeper's assist from the play-by-play", async () => {
    const boxscore = buildShlBoxscore({ goalkeepers: [{ playerId: 30, POS: 'GK' }] });
    const goal = buildShlGoal({ assists: { first: buildShlEventPlayer(30) } });
    const { playerLines } = await fetchDetails([goal], { boxscore });
    expect(playerLines[1]).toMatchObject({ position: 'G', goals: 0, assists: 1 });
  });

  it('names and credits the shootout winner of a game without a boxscore', async () => {
    const { playerLines } = await fetchDetails([buildShlGoal({ period: 'shootout' })]);
    expect(playerLines).toMatchObject([{ name: 'Axel Spelare1', position: null, goals: 1 }]);
  });

  it('keeps the players of a game without a play-by-play', async () => {
    const details = await fetchDetails('', { boxscore: buildShlBoxscore() });
    expect(details).toMatchObject({ events: [], playerLines: [{ goals: 1 }] });
  });

  it.each(['boxscore', 'play-by-play'])(
    'marks the details as partial when the %s becomes empty',
    async (endpoint) => {
      const feed = createFakeFeed('shl', {
        'play-by-play': [buildShlGoal()],
        boxscore: buildShlBoxscore(),
      });
      expect(await feed.fetchGameDetails(GAME)).toMatchObject({ isPartial: false });
      feed.responses[endpoint] = '';
      expect(await feed.fetchGameDetails(GAME)).toMatchObject({ isPartial: true });
    },
  );

  it('maps the whole-game team stats', async () => {
    const stats = {
      home: buildShlTeamTotals({ SOG: 30, PPG: 1, NumPP: 4, PIM: 2, FOW: 20 }),
      away: buildShlTeamTotals({ SOG: 25, PPG: 0, NumPP: 1, PIM: 8, FOW: 40 }),
    };
    expect((await fetchDetails([], { 'team-stats': stats })).teamStats).toMatchObject([
      { teamId: FROLUNDA_ID, shots: 30, ppGoals: 1, ppChances: 4, pim: 2, faceoffPct: 33.3 },
      { teamId: LULEA_ID, shots: 25, ppGoals: 0, ppChances: 1, pim: 8, faceoffPct: 66.7 },
    ]);
  });

  it('returns null when no response has a row', async () => {
    expect(await fetchDetails([], { boxscore: buildShlBoxscore({ skaters: [] }) })).toBeNull();
  });

  it.each(['play-by-play', 'boxscore', 'team-stats'])('rejects when %s fails', async (endpoint) => {
    await expect(fetchDetails([buildShlGoal()], { [endpoint]: 500 })).rejects.toThrow('HTTP 500');
  });
});

describe('SHL recaps', () => {
  const fetchRecaps = (...items) =>
    createFakeFeed('shl', { 'gameUuid=game-1': { items } }).fetchRecaps([GAME]);
  const games = [GAME, { ...GAME, id: 'game-2' }];

  it('maps the highlights video', async () => {
    expect(await fetchRecaps(buildShlVideo({ name: 'Frölunda won 1-0' }))).toEqual([
      {
        id: '660001',
        gameId: 'game-1',
        kind: 'recap',
        eventId: null,
        embedUrl: 'https://embed.staylive.tv/video/660001?autoplay=1',
        durationSec: 302,
      },
    ]);
  });

  it.each([{ m: 0, s: 0 }, null])('maps the duration %j to null', async (duration) => {
    expect(await fetchRecaps(buildShlVideo({ duration }))).toMatchObject([{ durationSec: null }]);
  });

  it.each([
    { tags: ['goal.1-0'] },
    { tags: null },
    { locked: true },
    { renderedMedia: { videourl: 'http://embed.staylive.tv/video/660001' } },
    { renderedMedia: { videourl: 'https://embed.staylive.tv.example/video/660001' } },
  ])('ignores a video with %j', async (overrides) => {
    expect(await fetchRecaps(buildShlVideo(overrides))).toEqual([]);
  });

  it("keeps the other recaps when one game's request fails", async () => {
    captureWarnings();
    const feed = createFakeFeed('shl', { 'game-1': 500, 'game-2': { items: [buildShlVideo()] } });
    expect(await feed.fetchRecaps(games)).toMatchObject([{ gameId: 'game-2' }]);
  });

  it("rejects when every game's request fails", async () => {
    captureWarnings();
    await expect(createFakeFeed('shl', { gameUuid: 500 }).fetchRecaps(games)).rejects.toThrow(
      'HTTP 500',
    );
  });
});
