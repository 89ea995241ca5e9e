import { gunzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { GamesService } from '../../src/games/games.service.ts';
import { DAY_URL, startSyncedServer, startTestServer } from '../support/test-server.ts';

const PUBLIC_URLS = [
  DAY_URL,
  '/games/nhl/g1/covered',
  '/standings?league=nhl&asOf=2026-10-24',
  '/game/nhl/g1',
];

describe('HTTP caching', () => {
  it.each(PUBLIC_URLS)('lets caches keep and revalidate %s', async (url) => {
    const server = await startSyncedServer();
    const { headers } = await server.get(url);

    expect(headers['cache-control']).toBe('public, max-age=30');
    expect(await server.get(url, { 'if-none-match': headers.etag })).toMatchObject({
      statusCode: 304,
      body: '',
    });
  });

  it("lets a CDN keep a result, but not the phone's HTTP cache", async () => {
    const server = await startSyncedServer();
    expect((await server.get('/games/nhl/g1')).headers).toMatchObject({
      'cache-control': 'no-store',
      'cdn-cache-control': 'public, max-age=30',
    });
  });

  it.each(['/games/nhl/g1', '/games/nhl/g1/covered'])(
    'lets no cache keep a 404 of %s',
    async (url) => {
      const server = await startTestServer();
      const { headers } = await server.get(url);

      expect(headers['cache-control']).toBe('no-store');
      expect(headers).not.toHaveProperty('cdn-cache-control');
    },
  );
});

describe('the response cache', () => {
  it('loads a URL once for concurrent and repeated requests', async () => {
    const server = await startSyncedServer();
    const getGameDay = vi.spyOn(server.app.get(GamesService), 'getGameDay');

    await Promise.all([server.get(DAY_URL), server.get(DAY_URL)]);
    await server.get(DAY_URL);

    expect(getGameDay).toHaveBeenCalledOnce();
  });

  it('sends the security headers on a hit too', async () => {
    const server = await startSyncedServer();
    const miss = await server.get(DAY_URL);
    const hit = await server.get(DAY_URL);

    expect(miss.headers['x-content-type-options']).toBe('nosniff');
    expect(hit.headers).toEqual({ ...miss.headers, date: hit.headers.date });
  });

  it('does not answer another method', async () => {
    const server = await startSyncedServer();
    await server.get(DAY_URL);
    expect((await server.app.inject({ method: 'POST', url: DAY_URL })).statusCode).toBe(404);
  });
});

describe('compression', () => {
  it.each([DAY_URL, '/game/nhl/g1'])(
    'compresses %s only for a client that accepts gzip',
    async (url) => {
      const server = await startSyncedServer();
      const compressed = await server.get(url, { 'accept-encoding': 'br, gzip' });
      const uncompressed = await server.get(url, { 'accept-encoding': 'identity' });

      expect(compressed.headers).toMatchObject({
        'content-encoding': 'gzip',
        vary: 'accept-encoding',
      });
      expect(gunzipSync(compressed.rawPayload).toString()).toBe(uncompressed.body);
    },
  );
});

describe('GET /health', () => {
  it("reports each league's last successful sync", async () => {
    const server = await startSyncedServer();
    server.feed.fetchSchedule.mockRejectedValue(new Error('HTTP 500'));
    await expect(server.syncNow()).rejects.toThrow('HTTP 500');

    expect(await server.getJson('/health')).toMatchObject({
      status: 'ok',
      info: { sync: { lastSyncedAt: { nhl: '2026-10-25T12:00:00Z', liiga: null, shl: null } } },
    });
  });
});

describe('GET /docs', () => {
  it('serves the documentation page', async () => {
    const server = await startTestServer();
    expect((await server.get('/docs')).body).toContain('<title>Fresh Ice API</title>');
  });

  it('describes every endpoint', async () => {
    const server = await startTestServer();
    const { paths } = await server.getJson('/docs-json');
    expect(Object.keys(paths).sort()).toEqual([
      '/game/{league}/{id}',
      '/games',
      '/games/{league}/{id}',
      '/games/{league}/{id}/covered',
      '/health',
      '/standings',
    ]);
  });
});
