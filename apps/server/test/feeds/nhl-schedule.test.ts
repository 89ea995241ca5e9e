import { describe, expect, it } from 'vitest';
import { captureWarnings } from './capture-warnings.ts';
import { buildFeedGame, createFakeFeed, NO_RESULT } from './fake-feeds.ts';
import { buildNhlGame, buildNhlStandings, buildNhlTeam, buildNhlWeek } from './nhl-fixtures.ts';

function fetchSchedule(...gameOverrides) {
  const week = buildNhlWeek(gameOverrides.map((overrides) => buildNhlGame(overrides)));
  const range = { firstDay: '2026-10-24', lastDay: '2026-10-24' };
  return createFakeFeed('nhl', { '/schedule/': week }).fetchSchedule(2026, range);
}

describe('NHL games', () => {
  it('maps a final game', async () => {
    expect((await fetchSchedule({})).games).toEqual([buildFeedGame()]);
  });

  it.each([
    ['OT', 'ot'],
    ['SO', 'so'],
  ])('maps the last period type %s', async (lastPeriodType, endType) => {
    const { games } = await fetchSchedule({ gameOutcome: { lastPeriodType } });
    expect(games).toMatchObject([{ endType }]);
  });

  it.each([
    [{ gameState: 'PRE' }, 'scheduled'],
    [{ gameState: 'CRIT' }, 'live'],
    [{ gameState: 'OVER' }, 'live'],
    [{ gameState: 'FINAL', gameOutcome: undefined }, 'live'],
    [{ gameState: 'FUT', gameScheduleState: 'PPD' }, 'postponed'],
    [{ gameState: 'FUT', gameScheduleState: 'CNCL' }, 'postponed'],
  ])('maps %j to %s, without result or videos', async (overrides, status) => {
    expect(await fetchSchedule(overrides)).toMatchObject({
      games: [{ status, ...NO_RESULT }],
      videos: [],
    });
  });

  it.each([{ gameType: 19 }, { season: 20252026 }])('omits a game with %j', async (overrides) => {
    expect(await fetchSchedule(overrides)).toMatchObject({ games: [], teams: [], videos: [] });
  });

  it('accepts a week of international games with undecided teams', async () => {
    const game = { gameType: 9, homeTeam: {} };
    expect((await fetchSchedule(game, game)).games).toEqual([]);
  });

  it('takes the later listing of a rescheduled game', async () => {
    const { games } = await fetchSchedule(
      { gameScheduleState: 'PPD' },
      { startTimeUTC: '2026-10-27T02:00:00Z' },
    );
    expect(games).toMatchObject([{ status: 'final', gameDay: '2026-10-26' }]);
  });

  it.each([
    { startTimeUTC: 'tonight' },
    { homeTeam: null },
    { venue: { default: 'Are\0na' } },
    { venue: { default: 'Arena \ud83c' } },
  ])('logs and skips only the game with %j', async (overrides) => {
    const warnings = captureWarnings();
    const { games } = await fetchSchedule({ id: 7, ...overrides }, { id: 8 });
    expect(games).toMatchObject([{ id: '8' }]);
    expect(warnings).toEqual([expect.stringContaining('Skipped NHL game with id 7')]);
  });

  it('rejects a week in which every game is malformed', async () => {
    captureWarnings();
    await expect(fetchSchedule({ id: 'a' }, { id: 'b' })).rejects.toThrow('all 2 NHL game rows');
  });

  it('discards a logo that is not https', async () => {
    const homeTeam = buildNhlTeam('TOR', { logo: 'http://cdn.example/TOR.svg' });
    expect((await fetchSchedule({ homeTeam })).teams[0]).toMatchObject({
      id: 'TOR',
      logoUrl: null,
    });
  });

  it('keeps only the id of a video path that contains the score', async () => {
    const { videos } = await fetchSchedule({
      threeMinRecap: '/video/recap-chi-4-vgk-3-f-so-6400000001112',
    });
    expect(videos[0]).toEqual({
      id: '6400000001112',
      gameId: '2026020001',
      kind: 'recap',
      eventId: null,
      embedUrl:
        'https://players.brightcove.net/6415718365001/D3UCGynRWU_default/index.html?videoId=6400000001112',
      durationSec: null,
    });
  });
});

describe('NHL broadcasts', () => {
  it.each([
    ['CA', 'SN', 'Sportsnet', 'tv'],
    ['CA', 'TVAS-D', 'TVA Sports Direct', 'stream'],
    ['US', 'NHLN', 'NHL Network', 'tv'],
    ['US', 'ESPN+', 'ESPN+', 'stream'],
    ['US', 'FOXLA+', 'FOXLA+', 'tv'],
    ['US', 'ABTV ', 'ABTV', 'tv'],
  ])('names the %s network "%s"', async (region, network, name, kind) => {
    const { broadcasts } = await fetchSchedule({
      tvBroadcasts: [{ countryCode: region, network }],
    });
    expect(broadcasts).toEqual([{ gameId: '2026020001', region, name, kind }]);
  });

  it("lists each network once, in the feed's sequence", async () => {
    const tvBroadcasts = ['TNT', 'TNT', 'ABC'].map((network, index) => ({
      countryCode: 'US',
      network,
      sequenceNumber: 9 - index,
    }));
    const { broadcasts } = await fetchSchedule({ tvBroadcasts });
    expect(broadcasts.map((broadcast) => broadcast.name)).toEqual(['ABC', 'TNT']);
  });
});

describe('NHL schedule requests', () => {
  it.each([
    ['2026-10-20', '2026-10-26', {}, ['2026-10-20']],
    ['2026-10-20', '2026-10-27', {}, ['2026-10-20', '2026-10-27']],
    ['2026-10-20', '2026-10-27', { nextStartDate: '2026-10-20' }, ['2026-10-20', '2026-10-27']],
    ['2026-07-01', '2026-09-25', { nextStartDate: '2026-09-19' }, ['2026-07-01', '2026-09-19']],
    [
      '2026-07-01',
      '2026-09-25',
      { preSeasonStartDate: '2026-09-19' },
      ['2026-07-01', '2026-09-19'],
    ],
  ])('from %s to %s with %j load the weeks %j', async (firstDay, lastDay, dates, expectedDays) => {
    const feed = createFakeFeed('nhl', { '/schedule/': buildNhlWeek([], dates) });
    await feed.fetchSchedule(2026, { firstDay, lastDay });
    expect(feed.requestedUrls).toEqual(expectedDays.map((day) => `/schedule/${day}`));
  });
});

describe('NHL standings', () => {
  it('maps the table of the requested day', async () => {
    const feed = createFakeFeed('nhl', { '/standings/2026-10-30': buildNhlStandings() });
    expect(await feed.getStandings('2026-10-30', [buildFeedGame()])).toEqual([
      { teamId: 'TOR', rank: 1, points: 2, gamesPlayed: 1 },
      { teamId: 'MTL', rank: 2, points: 0, gamesPlayed: 1 },
    ]);
  });

  it.each([{ seasonId: 20252026 }, { gamesPlayed: 0 }])(
    'is empty for rows with %j',
    async (row) => {
      const feed = createFakeFeed('nhl', { '/standings/': buildNhlStandings(['TOR', 'MTL'], row) });
      expect(await feed.getStandings('2026-09-20')).toEqual([]);
    },
  );
});
