import { describe, expect, it } from 'vitest';
import { captureWarnings } from './capture-warnings.ts';
import { buildFeedGame, createFakeFeed, NO_RESULT } from './fake-feeds.ts';
import { setCurrentTime } from './set-current-time.ts';
import { buildShlFilter, buildShlGame, FROLUNDA_ID, LULEA_ID } from './shl-fixtures.ts';

const UNSTARTED_GAME = buildShlGame({ state: 'pre-game', homeScore: 'N/A', awayScore: 'N/A' });

function createFeed(gameInfo, responses = {}) {
  return createFakeFeed('shl', {
    'types-filter': buildShlFilter(),
    'seasonUuid=season-2026&seriesUuid=shl-uuid&gameTypeUuid=regular-uuid': { gameInfo },
    ...responses,
  });
}

async function fetchGames(gameInfo, responses = {}) {
  return (await createFeed(gameInfo, responses).fetchSchedule()).games;
}

describe('SHL games', () => {
  it('maps a shootout game, which has no overtime flag', async () => {
    expect(await fetchGames([buildShlGame({ shootout: true })])).toEqual([
      buildFeedGame({
        id: 'game-1',
        leagueId: 'shl',
        startUtc: '2026-10-24T13:15:00.000Z',
        homeTeamId: FROLUNDA_ID,
        awayTeamId: LULEA_ID,
        arena: 'Scandinavium',
        endType: 'so',
      }),
    ]);
  });

  it.each([{ homeScore: 0 }, { homeScore: 'N/A' }, { state: 'live' }, { state: 'live-game' }])(
    'maps a game with %j to live, without a result',
    async (overrides) => {
      setCurrentTime('2026-10-24T15:00:00Z');
      expect(await fetchGames([buildShlGame(overrides)])).toMatchObject([
        { status: 'live', ...NO_RESULT },
      ]);
    },
  );

  it.each([
    ['2026-10-24T13:14:00Z', [{ type: 'goalkeeper' }], 'scheduled'],
    ['2026-10-24T13:20:00Z', [{ type: 'shot' }], 'live'],
    ['2026-10-24T13:20:00Z', '', 'scheduled'],
    ['2026-10-24T13:20:00Z', 500, 'scheduled'],
    ['2026-10-25T01:15:00Z', '', 'postponed'],
  ])(
    'at %s maps a 13:15 pre-game with the play-by-play %j to %s',
    async (now, playByPlay, status) => {
      captureWarnings();
      setCurrentTime(now);
      expect(await fetchGames([UNSTARTED_GAME], { 'play-by-play': playByPlay })).toMatchObject([
        { status },
      ]);
    },
  );

  it('keeps a started game live when its play-by-play becomes empty', async () => {
    setCurrentTime('2026-10-24T13:20:00Z');
    const feed = createFeed([UNSTARTED_GAME], { 'play-by-play': [{ type: 'shot' }] });
    await feed.fetchSchedule();
    feed.responses['play-by-play'] = '';
    expect((await feed.fetchSchedule()).games).toMatchObject([{ status: 'live' }]);
  });

  it('logs and skips only a malformed game', async () => {
    const warnings = captureWarnings();
    expect(await fetchGames([buildShlGame({ uuid: 'a/b' }), buildShlGame()])).toMatchObject([
      { id: 'game-1' },
    ]);
    expect(warnings).toEqual([expect.stringContaining('Skipped SHL game with uuid "a/b"')]);
  });
});

describe('SHL season discovery', () => {
  it('loads each listed game type, and tolerates one without a schedule', async () => {
    captureWarnings();
    const games = await fetchGames([buildShlGame()], {
      'types-filter': buildShlFilter(['regular', 'qualdown', 'playoff']),
      'playoff-uuid': { gameInfo: [buildShlGame({ uuid: 'game-2' })] },
    });
    expect(games.map((game) => game.phase)).toEqual(['regular', 'playoffs']);
  });

  it('keeps the regular season while every playoff pairing is undecided', async () => {
    captureWarnings();
    const undecidedGame = buildShlGame({ homeTeamInfo: {} });
    const games = await fetchGames([buildShlGame()], {
      'types-filter': buildShlFilter(['regular', 'playoff']),
      'playoff-uuid': { gameInfo: [undecidedGame, undecidedGame] },
    });
    expect(games).toMatchObject([{ phase: 'regular' }]);
  });

  it('loads the regular season when the filter lists no game type', async () => {
    const responses = {
      'types-filter': buildShlFilter([]),
      'qQ9-af37Ti40B': { gameInfo: [buildShlGame()] },
    };
    expect(await fetchGames([], responses)).toMatchObject([{ phase: 'regular' }]);
  });

  it('requests only the schedule on the next refresh', async () => {
    const feed = createFeed([buildShlGame()]);
    await feed.fetchSchedule();
    const firstRequestCount = feed.requestedUrls.length;
    await feed.fetchSchedule();
    expect(feed.requestedUrls.slice(firstRequestCount)).toEqual([
      expect.stringContaining('/game-schedule?'),
    ]);
  });

  it('repeats a discovery that failed', async () => {
    const feed = createFeed([buildShlGame()], { 'types-filter': 500 });
    await expect(feed.fetchSchedule()).rejects.toThrow('HTTP 500');
    feed.responses['types-filter'] = buildShlFilter();
    expect((await feed.fetchSchedule()).games).toHaveLength(1);
  });

  it('returns no games for a season that the feed lacks', async () => {
    expect((await createFeed([buildShlGame()]).fetchSchedule(2030)).games).toEqual([]);
  });
});
