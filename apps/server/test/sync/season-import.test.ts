import { describe, expect, it, vi } from 'vitest';
import { buildDailyGames } from '../support/builders.ts';
import { createFakeFeed, holdNextCall, listDetailsRequests } from '../support/fake-league-feed.ts';
import { waitForBlockedQuery } from '../support/test-database.ts';
import { startTestServer } from '../support/test-server.ts';

function startWithGames(gameCount, detailsByGameId = {}) {
  return startTestServer({
    feed: createFakeFeed({ games: buildDailyGames(gameCount), detailsByGameId }),
  });
}

describe('a season import', () => {
  it('reports the games without details instead of failing', async () => {
    const server = await startWithGames(3, { day1: null, day2: new Error('invalid body') });
    expect(await server.importSeason()).toEqual({
      gameCount: 3,
      gameIdsWithoutDetails: ['day1', 'day2'],
    });
  });

  it('leaves no season totals null after a malformed game', async () => {
    const server = await startWithGames(3, { day2: new Error('invalid body') });
    await server.importSeason();
    expect((await server.getDetails('day3')).playerLines).toMatchObject([{ seasonGoals: 2 }]);
  });

  it('reports its progress', async () => {
    const server = await startWithGames(3);
    const onProgress = vi.fn();
    await server.importSeason(2026, onProgress);
    expect(onProgress).toHaveBeenLastCalledWith({
      step: 'details',
      completedCount: 3,
      totalCount: 3,
    });
  });

  it('retries only the failed games when it is repeated', async () => {
    const server = await startWithGames(3, { day2: new Error('HTTP 500') });
    await server.importSeason();
    server.feed.fetchGameDetails.mockClear();

    await server.importSeason();

    expect(listDetailsRequests(server.feed)).toEqual(['day2']);
  });

  it('fails when the feed has no games for the season', async () => {
    const server = await startWithGames(1);
    await expect(server.importSeason(2031)).rejects.toThrow(
      'The nhl feed has no games for season 2031',
    );
  });

  it('fails during a feed outage', async () => {
    const server = await startWithGames(8);
    server.feed.fetchGameDetails.mockRejectedValue(new Error('HTTP 500'));
    await expect(server.importSeason()).rejects.toThrow(
      'The details of 5 consecutive games failed to load',
    );
  });

  it('lets a running server poll between two games', async () => {
    const { feed, database, importSeason, syncIfDue } = await startWithGames(3);
    const releaseFirstGame = holdNextCall(feed.fetchGameDetails);
    const importing = importSeason();
    await expect.poll(() => listDetailsRequests(feed)).toEqual(['day3']);

    const polling = syncIfDue();
    await waitForBlockedQuery(database, 'advisory');
    releaseFirstGame();
    await Promise.all([importing, polling]);

    const pollOrder = feed.fetchSchedule.mock.invocationCallOrder[1];
    expect(pollOrder).toBeLessThan(feed.fetchGameDetails.mock.invocationCallOrder[1]);
    expect(listDetailsRequests(feed)).toEqual(['day3', 'day2', 'day1']);
  });
});
