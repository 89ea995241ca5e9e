import { describe, expect, it } from 'vitest';
import { buildTeam } from '../support/builders.ts';
import { startSyncedServer, startTestServer } from '../support/test-server.ts';

describe('GET /game/{league}/{id}', () => {
  it('links to the game in the app', async () => {
    const server = await startSyncedServer();
    const response = await server.get('/game/NHL/g1/?utm_source=chat');

    expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
    expect(response.body).toContain('href="freshice://game/nhl/g1">Open in Fresh Ice</a>');
  });

  it('has only the teams and the date in its preview tags', async () => {
    const server = await startSyncedServer(
      {},
      { environment: { PUBLIC_URL: 'https://ice.example/' } },
    );
    const { body } = await server.get('/game/nhl/g1');

    const tags = [...body.matchAll(/<meta property="og:(\w+)" content="([^"]*)"/g)];
    expect(Object.fromEntries(tags.map(([, name, content]) => [name, content]))).toEqual({
      type: 'website',
      site_name: 'Fresh Ice',
      title: 'MTL name at TOR name',
      description: 'Saturday 24 October 2026',
      url: 'https://ice.example/game/nhl/g1',
    });
  });

  it('keeps markup in team fields as text', async () => {
    const markup = '"><script>alert(1)</script>';
    const team = buildTeam('TOR', {
      name: markup,
      shortName: markup,
      abbrev: markup,
      primaryColor: markup,
    });
    const server = await startSyncedServer({ teams: [team, buildTeam('MTL')] });

    const { body } = await server.get('/game/nhl/g1');

    expect(body).toContain('&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;');
    expect(body).not.toContain('<script');
  });

  it.each(['/game/nhl/unknown', '/game/khl/g1', '/game/nhl/%00'])(
    'shows a page with status 404 for %s',
    async (url) => {
      const server = await startSyncedServer();
      expect(await server.get(url)).toMatchObject({
        statusCode: 404,
        headers: { 'content-type': 'text/html; charset=utf-8' },
        body: expect.stringContaining('<h1>Game not found</h1>'),
      });
    },
  );

  it('serves the fonts that it refers to', async () => {
    const server = await startSyncedServer();
    const { body } = await server.get('/game/nhl/g1');

    const fontUrls = body.match(/\/fonts\/[\w.-]+/g);
    const responses = await Promise.all(fontUrls.map((url) => server.get(url)));
    expect(responses.map(({ body }) => body.slice(0, 4))).toEqual(['wOF2', 'wOF2']);
  });
});

describe('GET /.well-known', () => {
  it('associates game links with the iOS app', async () => {
    const server = await startTestServer({
      environment: { IOS_APP_ID: 'ABCDE12345.app.freshice' },
    });
    const { applinks } = await server.getJson('/.well-known/apple-app-site-association');
    expect(applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.freshice'], components: [{ '/': '/game/*' }] },
    ]);
  });

  it("lists the Android app's certificates", async () => {
    const fingerprint = Array(32).fill('AB').join(':');
    const server = await startTestServer({
      environment: { ANDROID_CERT_FINGERPRINTS: fingerprint },
    });
    expect(await server.getJson('/.well-known/assetlinks.json')).toMatchObject([
      { target: { namespace: 'android_app', sha256_cert_fingerprints: [fingerprint] } },
    ]);
  });

  it.each([
    ['apple-app-site-association', 'IOS_APP_ID is not set'],
    ['assetlinks.json', 'ANDROID_CERT_FINGERPRINTS is not set'],
  ])('answers 404 for %s without its variable', async (fileName, message) => {
    const server = await startTestServer();
    expect(await server.getJson(`/.well-known/${fileName}`)).toMatchObject({
      statusCode: 404,
      message,
    });
  });
});
