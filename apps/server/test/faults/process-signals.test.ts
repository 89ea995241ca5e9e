import { describe, expect, it } from 'vitest';
import { buildNhlGame, buildNhlWeek, NHL_GAME_ID } from '../feeds/nhl-fixtures.ts';
import { OLD_START } from '../support/builders.ts';
import { holdNextCall } from '../support/fake-league-feed.ts';
import { startFeedServer } from '../support/feed-server.ts';
import { startProcess } from '../support/server-process.ts';
import { lockTable, waitForBlockedQuery } from '../support/test-database.ts';
import { DAY_URL, startSyncedServer, startTestServer } from '../support/test-server.ts';

const OLDER_GAME_ID = 2026020002;

describe('SIGKILL during an import', () => {
  it('leaves no half-written game, and the next import resumes', async () => {
    const { database, getDetails, expireCache } = await startTestServer();
    const feedServer = await startFeedServer();
    const olderGame = buildNhlGame({ id: OLDER_GAME_ID, startTimeUTC: OLD_START });
    feedServer.responses['/schedule/'] = buildNhlWeek([olderGame, buildNhlGame()]);
    const startImport = () =>
      startProcess(['src/sync-command.ts', '--league', 'nhl', '--season', '2026'], feedServer, {
        DATABASE_URL: database.url,
      });

    // Team stats are written after events and player lines, so this lock stops the second game halfway.
    let unlockTable;
    feedServer.handleRequest = async (request, response) => {
      if (request.url.includes(OLDER_GAME_ID))
        unlockTable ??= await lockTable(database, 'team_game_stats');
      feedServer.sendResponse(request, response);
    };
    const killedImport = startImport();
    await waitForBlockedQuery(database, 'relation');
    killedImport.sendSignal('SIGKILL');
    await killedImport.waitForExit();
    await unlockTable();

    expect((await getDetails(NHL_GAME_ID)).events).toHaveLength(1);
    expect(await getDetails(OLDER_GAME_ID)).toMatchObject({ events: [], playerLines: [] });

    const { exitCode, lines } = await startImport().waitForExit();
    expireCache();

    expect(exitCode).toBe(0);
    expect(lines.slice(-2)).toEqual(['details: 1/1', 'Imported games: 2']);
    expect((await getDetails(OLDER_GAME_ID)).events).toHaveLength(1);
  });
});

describe('SIGTERM', () => {
  it('lets a running request finish before the process exits', async () => {
    const { database } = await startSyncedServer();
    const environment = { DATABASE_URL: database.url, SYNC_ENABLED: 'false' };
    const server = startProcess(['src/main.ts'], await startFeedServer(), environment);
    const origin = await server.waitForOrigin();
    const isListening = () =>
      fetch(origin, { method: 'HEAD' }).then(
        () => true,
        () => false,
      );
    const unlockTable = await lockTable(database, 'game');
    const pendingResponse = fetch(origin + DAY_URL);
    await waitForBlockedQuery(database, 'relation');

    server.sendSignal('SIGTERM');
    await expect.poll(isListening).toBe(false);
    await unlockTable();

    expect(await (await pendingResponse).json()).toMatchObject({ games: [{ id: 'g1' }] });
    expect((await server.waitForExit()).exitCode).toBe(0);
  });

  it('aborts a running sync and leaves it due', async () => {
    const { database } = await startTestServer();
    const feedServer = await startFeedServer();
    feedServer.handleRequest = () => {};
    const server = startProcess(['src/main.ts'], feedServer, { DATABASE_URL: database.url });
    await server.waitForOrigin();
    await expect.poll(() => feedServer.requestUrls.length).toBeGreaterThanOrEqual(3);

    server.sendSignal('SIGTERM');

    expect(await server.waitForExit()).toEqual({
      exitCode: 0,
      lines: [expect.stringContaining('Listening')],
    });
    expect(await database.query('SELECT * FROM league_sync')).toEqual([]);
  });

  it("ends a wait for another instance's lock", async () => {
    const { database, feed, syncNow } = await startTestServer();
    const releaseFeed = holdNextCall(feed.fetchSchedule);
    const syncing = syncNow();
    await expect.poll(() => feed.fetchSchedule.mock.calls).toHaveLength(1);
    const server = startProcess(['src/main.ts'], await startFeedServer(), {
      DATABASE_URL: database.url,
    });
    await server.waitForOrigin();
    await waitForBlockedQuery(database, 'advisory');

    server.sendSignal('SIGTERM');

    expect((await server.waitForExit()).exitCode).toBe(0);
    releaseFeed();
    await syncing;
  });
});
