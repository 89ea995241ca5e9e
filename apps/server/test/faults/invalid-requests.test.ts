import { describe, expect, it } from 'vitest';
import { DAY_URL, startSyncedServer, startTestServer } from '../support/test-server.ts';

describe('request validation', () => {
  it.each([
    ['a date that does not exist', '/games?league=nhl&day=2026-02-30', 'day'],
    ['the year 0', '/games?league=nhl&day=0000-01-01', 'day'],
    ['a repeated date', `${DAY_URL}&day=2026-10-25`, 'day'],
    ['a NUL byte in a date', `${DAY_URL}%00`, 'day'],
    ['a missing league', '/games', 'league'],
    ['an unknown league', '/games?league=khl', 'league'],
    ['a repeated league', '/games?league=nhl&league=shl', 'league'],
    ['an unknown league in the path', '/games/khl/g1/covered', 'league'],
    ['a NUL byte in an id', '/games/nhl/g1%00', 'id'],
    ['a very long id', `/games/nhl/${'9'.repeat(8000)}`, 'id'],
    ['a missing standings date', '/standings?league=nhl', 'asOf'],
  ])('answers 400 and names the parameter for %s', async (_description, url, parameterName) => {
    const server = await startTestServer();
    const response = await server.get(url);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toEqual([expect.stringMatching(`^${parameterName}: must be`)]);
  });

  it('answers 400 for invalid percent-encoding', async () => {
    const server = await startTestServer();
    expect(await server.getJson('/games/nhl/%E0%A4%A')).toMatchObject({
      statusCode: 400,
      code: 'FST_ERR_BAD_URL',
    });
  });

  it.each(['/games/nhl/G1', '/games/nhl/G1/covered'])(
    'answers 404 for %s, since ids are case-sensitive',
    async (url) => {
      const server = await startSyncedServer();
      expect(await server.getJson(url)).toMatchObject({
        statusCode: 404,
        message: 'League nhl has no game with id G1',
      });
    },
  );

  it.each(['/games/?league=%20NHL%20', '/games/Nhl/g1/covered/'])(
    'tolerates the case, spaces and trailing slash of %s',
    async (url) => {
      const server = await startSyncedServer();
      expect((await server.getJson(url)).teams).toHaveLength(2);
    },
  );
});

describe('the rate limit', () => {
  async function startAtLimit(environment) {
    const server = await startTestServer({
      environment: { RATE_LIMIT_PER_MINUTE: '1', ...environment },
    });
    await server.get(DAY_URL, { 'x-forwarded-for': '192.0.2.1' });
    return server;
  }

  it('answers 429 with Retry-After, also for a cached URL', async () => {
    const server = await startAtLimit();
    const response = await server.get(DAY_URL);

    expect(response.statusCode).toBe(429);
    expect(response.headers['retry-after']).toMatch(/^\d+$/);
    expect(response.json().message).toContain('rate limit');
  });

  it('does not apply to health checks', async () => {
    const server = await startAtLimit();
    expect((await server.get('/health')).statusCode).toBe(200);
  });

  it.each([
    ['counts each forwarded address behind a trusted proxy', '127.0.0.0/8', 200],
    ['ignores a forwarded address by default', '', 429],
  ])('%s', async (_description, trustProxy, expectedStatus) => {
    const server = await startAtLimit({ TRUST_PROXY: trustProxy });
    const response = await server.get(DAY_URL, { 'x-forwarded-for': '192.0.2.2' });
    expect(response.statusCode).toBe(expectedStatus);
  });
});
