import { DataSource } from 'typeorm';
import { describe, expect, it } from 'vitest';
import { createFakeFeed, holdNextCall } from '../support/fake-league-feed.ts';
import { startFeedServer } from '../support/feed-server.ts';
import { startProcess } from '../support/server-process.ts';
import { createTestDatabase, waitForBlockedQuery } from '../support/test-database.ts';
import { startSyncedServer, startTestServer } from '../support/test-server.ts';

describe('instances that share a database', () => {
  it('run each migration once when they start together', async () => {
    const database = await createTestDatabase();
    const [server] = await Promise.all([
      startTestServer({ database }),
      startTestServer({ database }),
    ]);

    const { migrations } = server.app.get(DataSource);
    expect(await database.query('SELECT name FROM migrations')).toHaveLength(migrations.length);
  });

  it('poll a due league once', async () => {
    const { feed, clock, database, syncIfDue } = await startSyncedServer();
    const secondServer = await startTestServer({ feed: createFakeFeed(), clock, database });
    clock.advance({ minutes: 15 });
    const releaseFeed = holdNextCall(feed.fetchSchedule.mockClear());

    const firstSync = syncIfDue();
    await expect.poll(() => feed.fetchSchedule.mock.calls).toHaveLength(1);
    const secondSync = secondServer.syncIfDue();
    await waitForBlockedQuery(database, 'advisory');
    releaseFeed();
    await Promise.all([firstSync, secondSync]);

    expect(secondServer.feed.fetchSchedule).not.toHaveBeenCalled();
  });

  it('leave each league to one process while the other waits', async () => {
    const database = await createTestDatabase();
    const feedServer = await startFeedServer();
    feedServer.handleRequest = () => {};
    const startInstance = () =>
      startProcess(['src/main.ts'], feedServer, { DATABASE_URL: database.url }).waitForOrigin();

    await Promise.all([startInstance(), startInstance()]);

    const lockCountsSql = `
      SELECT granted, count(*)::integer FROM pg_locks JOIN pg_database ON oid = database
      WHERE locktype = 'advisory' AND datname = current_database() GROUP BY granted ORDER BY granted`;
    await expect
      .poll(() => database.query(lockCountsSql))
      .toEqual([
        { granted: false, count: 3 },
        { granted: true, count: 3 },
      ]);
  });
});
