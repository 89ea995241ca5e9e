import { describe, expect, it, vi } from 'vitest';
import { buildDailyGames, buildDetails, buildGame, OLD_START } from '../support/builders.ts';
import { createFakeFeed, holdNextCall, listDetailsRequests } from '../support/fake-league-feed.ts';
import { startSyncedServer, startTestServer, syncAfter } from '../support/test-server.ts';

async function countMinutesUntilNextPoll({ feed, clock, syncIfDue }) {
  feed.fetchSchedule.mockClear();
  let minuteCount = 0;
  while (feed.fetchSchedule.mock.calls.length === 0) {
    minuteCount++;
    clock.advance({ minutes: 1 });
    await syncIfDue();
  }
  return minuteCount;
}

describe('the poll interval', () => {
  it.each([
    [2, 'a game is live', { games: [buildGame({ status: 'live' })] }],
    [2, 'a game should have started', { games: [buildGame({ status: 'scheduled' })] }],
    [
      2,
      'a game starts in 10 minutes',
      { games: [buildGame({ status: 'scheduled', startUtc: '2026-10-25T12:10:00Z' })] },
    ],
    [2, 'a recap is due', { videos: [] }],
    [2, "a recent game's first details failed", { detailsByGameId: { g1: new Error('HTTP 500') } }],
    [15, 'every final game has its recap', {}],
    [
      15,
      'the next game is hours away',
      { games: [buildGame({ status: 'scheduled', startUtc: '2026-10-25T23:00:00Z' })] },
    ],
    [15, 'a game is postponed', { games: [buildGame({ status: 'postponed' })] }],
    [
      15,
      'only an old game lacks its recap',
      { games: [buildGame({ startUtc: OLD_START })], videos: [] },
    ],
  ])('is %i minutes when %s', async (expectedMinutes, _description, feedOverrides) => {
    const server = await startSyncedServer(feedOverrides);
    expect(await countMinutesUntilNextPoll(server)).toBe(expectedMinutes);
  });

  it('is 2 minutes after a failed poll', async () => {
    const server = await startSyncedServer();
    server.feed.fetchSchedule.mockRejectedValueOnce(new Error('HTTP 500'));
    await expect(server.syncNow()).rejects.toThrow('HTTP 500');
    expect(await countMinutesUntilNextPoll(server)).toBe(2);
  });
});

describe('a sync', () => {
  it('requests only the schedule when nothing is new', async () => {
    const games = [...buildDailyGames(3), buildGame()];
    const server = await startSyncedServer({ games, fetchRecaps: vi.fn(async () => []) });
    vi.clearAllMocks();

    await syncAfter(server, { minutes: 15 });

    expect(server.feed.fetchSchedule).toHaveBeenCalledOnce();
    expect(server.feed.fetchGameDetails).not.toHaveBeenCalled();
    expect(server.feed.fetchRecaps).not.toHaveBeenCalled();
    expect(server.feed.getStandings).not.toHaveBeenCalled();
  });

  it('loads recent games before the season schedule, then older games newest first', async () => {
    const { feed } = await startSyncedServer({ games: [...buildDailyGames(2), buildGame()] });

    expect(listDetailsRequests(feed)).toEqual(['g1', 'day2', 'day1']);
    expect(feed.fetchGameDetails.mock.invocationCallOrder[0]).toBeLessThan(
      feed.fetchSchedule.mock.invocationCallOrder[1],
    );
  });
});

describe('a long backfill', () => {
  async function startSlowBackfill() {
    const server = await startTestServer({ feed: createFakeFeed({ games: buildDailyGames(15) }) });
    server.feed.fetchGameDetails.mockImplementation(async () => {
      server.clock.advance({ seconds: 10 });
      return buildDetails();
    });
    return server;
  }

  it('pauses before the next poll is due', async () => {
    const { clock, syncIfDue } = await startSlowBackfill();
    const startMs = clock.now();
    await syncIfDue();
    expect(clock.now() - startMs).toBeLessThan(120_000);
  });

  it('resumes after a restart without repeating a game', async () => {
    const { app, feed, clock, database, syncIfDue } = await startSlowBackfill();
    await syncIfDue();
    await app.close();

    const restartedServer = await startTestServer({ feed, clock, database });
    clock.advance({ seconds: 30 });
    await restartedServer.syncIfDue();

    expect(listDetailsRequests(feed)).toEqual(feed.games.map((game) => game.id).reverse());
  });
});

describe('the scheduler', () => {
  it('syncs a league while another league waits for its feed', async () => {
    const nhlFeed = createFakeFeed();
    const releaseNhlFeed = holdNextCall(nhlFeed.fetchSchedule);
    const server = await startTestServer({
      leagueFeeds: [nhlFeed, createFakeFeed({ leagueId: 'shl' })],
      environment: { SYNC_ENABLED: 'true' },
    });

    await expect.poll(async () => (await server.get('/games/shl/g1')).statusCode).toBe(200);
    expect((await server.get('/games/nhl/g1')).statusCode).toBe(404);
    releaseNhlFeed();
  });
});
