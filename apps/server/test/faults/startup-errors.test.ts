import { describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { startFeedServer } from '../support/feed-server.ts';
import { startProcess } from '../support/server-process.ts';
import { createTestDatabase } from '../support/test-database.ts';

async function getStartupError(environment) {
  const server = startProcess(['src/main.ts'], await startFeedServer(), environment);
  const { exitCode, lines } = await server.waitForExit();
  expect({ exitCode, lines }).toEqual({ exitCode: 1, lines: [expect.any(String)] });
  return lines[0];
}

describe('startup exits with one line that names', () => {
  it('a missing variable', async () => {
    expect(await getStartupError({})).toContain('Invalid configuration: DATABASE_URL must be set');
  });

  it('an unreachable database, without its password', async () => {
    const proxy = await startDatabaseProxy(await createTestDatabase());
    proxy.stop();
    const { host } = new URL(proxy.url);

    expect(await getStartupError({ DATABASE_URL: `postgres://app:secret@${host}/games` })).toBe(
      `Cannot open the database at DATABASE_URL (${host}/games): connect ECONNREFUSED ${host}`,
    );
  });

  it('a port in use', async () => {
    const { url } = await createTestDatabase();
    const { port } = await startFeedServer();
    expect(await getStartupError({ DATABASE_URL: url, PORT: port })).toContain(
      `Cannot listen on HOST 127.0.0.1, PORT ${port}: listen EADDRINUSE`,
    );
  });
});
