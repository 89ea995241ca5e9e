import { describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { holdNextCall } from '../support/fake-league-feed.ts';
import {
  createTestDatabase,
  lockTable,
  runAdminQuery,
  waitForBlockedQuery,
} from '../support/test-database.ts';
import { DAY_URL, startSyncedServer, startTestServer } from '../support/test-server.ts';

const URLS = [
  DAY_URL,
  '/games/nhl/g1',
  '/games/nhl/g1/covered',
  '/standings?league=nhl&asOf=2026-10-24',
  '/game/nhl/g1',
  '/health',
];

function terminateConnections(database) {
  return runAdminQuery(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = '${database.name}' AND backend_type = 'client backend'`);
}

async function getDistinctStatusCodes(server) {
  const responses = await Promise.all(URLS.map((url) => server.get(url)));
  return [...new Set(responses.map((response) => response.statusCode))];
}

describe('a database outage', () => {
  it('gives 503 while PostgreSQL refuses connections, then recovers', async () => {
    const server = await startSyncedServer();
    await runAdminQuery(`ALTER DATABASE ${server.database.name} ALLOW_CONNECTIONS false`);
    await terminateConnections(server.database);
    expect(await getDistinctStatusCodes(server)).toEqual([503]);

    await runAdminQuery(`ALTER DATABASE ${server.database.name} ALLOW_CONNECTIONS true`);
    expect(await getDistinctStatusCodes(server)).toEqual([200]);
  });

  it('gives 503 while PostgreSQL is unreachable, then recovers', async () => {
    const proxy = await startDatabaseProxy(await createTestDatabase());
    const server = await startSyncedServer({}, { database: proxy });
    proxy.stop();
    expect(await getDistinctStatusCodes(server)).toEqual([503]);

    await proxy.restart();
    expect(await getDistinctStatusCodes(server)).toEqual([200]);
  });

  it('gives 503 when the connection ends during a query', async () => {
    const server = await startSyncedServer();
    const unlockTable = await lockTable(server.database, 'game');
    const pendingBody = server.getDetails();
    await waitForBlockedQuery(server.database, 'relation');

    await server.database.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event = 'relation'`);

    expect(await pendingBody).toMatchObject({
      statusCode: 503,
      message: 'The database is unavailable',
    });
    await unlockTable();
  });

  it('aborts a sync that lost its lock, and the next sync completes', async () => {
    const server = await startTestServer();
    const { fetchSchedule } = server.feed;
    const releaseFeed = holdNextCall(fetchSchedule);
    const syncing = server.syncIfDue();
    await expect.poll(() => fetchSchedule.mock.calls).toHaveLength(1);
    const signal = fetchSchedule.mock.calls[0].at(-1);

    await terminateConnections(server.database);
    await expect.poll(() => signal.aborted).toBe(true);
    releaseFeed();
    await expect(syncing).rejects.toThrow(/terminat/);

    await server.syncIfDue();
    expect((await server.getDetails()).events).toHaveLength(1);
  });
});
