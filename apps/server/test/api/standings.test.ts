import { describe, expect, it } from 'vitest';
import { buildGame } from '../support/builders.ts';
import { startSyncedServer, syncAfter } from '../support/test-server.ts';

const FIRST_GAME = buildGame({ id: 'first', startUtc: '2026-10-22T23:00:00Z' });
const TWO_GAMES = [FIRST_GAME, buildGame()];
const LIVE_GAME = buildGame({ id: 'live', status: 'live' });

async function getTable(server, asOf) {
  return (await server.getJson(`/standings?league=nhl&asOf=${asOf}`)).standings;
}

async function getLeader(server, asOf) {
  return (await getTable(server, asOf))[0];
}

describe('GET /standings', () => {
  it("returns the table after a date's games, with each team's last counted game", async () => {
    const server = await startSyncedServer({ games: TWO_GAMES });
    const sharedFields = {
      asOfDate: '2026-10-22',
      gamesPlayed: 1,
      lastCountedGame: { id: 'first', startUtc: '2026-10-22T23:00:00Z' },
    };

    expect(await server.getJson('/standings?league=nhl&asOf=2026-10-22')).toEqual({
      leagueId: 'nhl',
      standings: [
        { teamId: 'TOR', rank: 1, points: 2, ...sharedFields },
        { teamId: 'MTL', rank: 2, points: 1, ...sharedFields },
      ],
    });
  });

  it('has a table for a date without games', async () => {
    const server = await startSyncedServer({ games: TWO_GAMES });
    expect(await getLeader(server, '2026-10-23')).toMatchObject({
      gamesPlayed: 1,
      lastCountedGame: { id: 'first' },
    });
  });

  it('returns the last regular table during the playoffs', async () => {
    const server = await startSyncedServer({
      games: [FIRST_GAME, buildGame({ phase: 'playoffs' })],
    });
    expect(await getLeader(server, '2026-10-24')).toMatchObject({
      asOfDate: '2026-10-24',
      gamesPlayed: 1,
      lastCountedGame: { id: 'first' },
    });
  });

  it.each([
    ['before the first game', '2026-10-21'],
    ['in the next season', '2027-09-01'],
  ])('is empty %s', async (_description, asOf) => {
    const server = await startSyncedServer({ games: TWO_GAMES });
    expect(await getTable(server, asOf)).toEqual([]);
  });

  it("is empty while one of the date's games is unfinished", async () => {
    const server = await startSyncedServer({ games: [...TWO_GAMES, LIVE_GAME] });
    expect(await getTable(server, '2026-10-24')).toEqual([]);
  });

  it('becomes empty when an unfinished game moves to the date', async () => {
    const server = await startSyncedServer({ games: TWO_GAMES });
    server.feed.games = [...TWO_GAMES, LIVE_GAME];
    await server.syncNow();
    expect(await getTable(server, '2026-10-24')).toEqual([]);
  });

  it.each([
    ['has no table', async () => []],
    ['fails', () => Promise.reject(new Error('HTTP 500'))],
    [
      'has not counted the last game',
      async () => [{ teamId: 'TOR', rank: 1, points: 2, gamesPlayed: 1 }],
    ],
  ])('is empty while the feed %s, and recovers', async (_description, getFaultyTable) => {
    const server = await startSyncedServer({ games: [FIRST_GAME, buildGame({ status: 'live' })] });
    server.feed.games = TWO_GAMES;
    server.feed.getStandings.mockImplementationOnce(getFaultyTable);

    await server.syncNow();
    expect(await getTable(server, '2026-10-24')).toEqual([]);

    await syncAfter(server, { minutes: 15 });
    expect(await getLeader(server, '2026-10-24')).toMatchObject({ gamesPlayed: 2 });
  });

  it('refreshes later tables when a result is corrected', async () => {
    const server = await startSyncedServer({ games: TWO_GAMES });
    server.feed.games = [{ ...FIRST_GAME, homeScore: 0, endType: 'regulation' }, buildGame()];
    await server.syncNow();
    expect(await getLeader(server, '2026-10-24')).toMatchObject({ teamId: 'MTL', points: 3 });
  });

  it('requests only the tables that a corrected result affects', async () => {
    const server = await startSyncedServer({ games: TWO_GAMES });
    server.feed.games = [FIRST_GAME, buildGame({ endType: 'regulation' })];
    server.feed.getStandings.mockClear();

    await server.syncNow();

    expect(server.feed.getStandings.mock.calls.map(([asOf]) => asOf)).toEqual(['2026-10-24']);
  });
});
