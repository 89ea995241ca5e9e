import { LEAGUE_IDS } from '@freshice/api-contract';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createLeagueFeeds } from '../../src/feeds/create-league-feeds.ts';
import { buildFeedGame } from './fake-feeds.ts';
import { buildLiigaGame, buildYoutubeFeed } from './liiga-fixtures.ts';
import { startLoopbackServer } from './start-loopback-server.ts';

const RANGE = { firstDay: '2026-10-24', lastDay: '2026-10-24' };

async function setUp(respond) {
  const { url, requests } = await startLoopbackServer(respond);
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const feedList = createLeagueFeeds({
    nhlFeedUrl: `${url}/nhl`,
    liigaFeedUrl: `${url}/liiga`,
    shlFeedUrl: `${url}/shl/`,
    youtubeFeedUrl: `${url}/videos.xml`,
    requestIntervalMs: 0,
    retryDelayMs: 0,
  });
  const feeds = Object.fromEntries(feedList.map((feed) => [feed.leagueId, feed]));
  return { url, requests, feeds, signal: controller.signal };
}

describe.each(LEAGUE_IDS)('%s feed faults', (leagueId) => {
  const invalidBodies = [
    ['HTML', '<html>\n\0<body>Bad gateway</body>\n</html>'],
    ['truncated JSON', '{"games":[{"id":'],
    ['JSON of another shape', '"Remote server error"'],
  ];

  it.each([...invalidBodies, ['zero bytes', '']])(
    'rejects a schedule of %s with one line that names the URL',
    async (_name, body) => {
      const { url, feeds, signal } = await setUp((response) => response.end(body));
      await expect(feeds[leagueId].fetchSchedule(2026, RANGE, signal)).rejects.toThrow(
        new RegExp(`^GET ${url}/${leagueId}/\\w\\S+ failed: \\P{C}+$`, 'u'),
      );
    },
  );

  it.each(invalidBodies)('rejects details of %s', async (_name, body) => {
    const { feeds, signal } = await setUp((response) => response.end(body));
    await expect(feeds[leagueId].fetchGameDetails(buildFeedGame(), signal)).rejects.toThrow(
      'invalid body',
    );
  });

  it('returns null for details of zero bytes', async () => {
    const { feeds, signal } = await setUp((response) => response.end());
    expect(await feeds[leagueId].fetchGameDetails(buildFeedGame(), signal)).toBeNull();
  });
});

describe('createLeagueFeeds', () => {
  it('serves one league while the request of another is pending', async () => {
    const { feeds, signal } = await setUp((response, _requestIndex, request) => {
      if (request.url.startsWith('/liiga')) response.end(JSON.stringify([buildLiigaGame()]));
    });
    const schedules = [feeds.nhl, feeds.liiga].map((feed) =>
      feed.fetchSchedule(2026, RANGE, signal),
    );
    expect((await Promise.race(schedules)).games).toMatchObject([{ leagueId: 'liiga' }]);
  });

  it("requests the Liiga channel's feed once for all games", async () => {
    const { feeds, requests, signal } = await setUp((response) =>
      response.end(buildYoutubeFeed([])),
    );
    await feeds.liiga.fetchRecaps([buildFeedGame({ id: '1' }), buildFeedGame({ id: '2' })], signal);
    expect(requests).toMatchObject([{ url: '/videos.xml?channel_id=UCGxrUE2U-ncnBf4vDww-gAQ' }]);
  });

  it('identifies itself to the SHL feed', async () => {
    const { feeds, requests, signal } = await setUp((response) => response.end());
    await feeds.shl.fetchRecaps([buildFeedGame()], signal);
    expect(requests[0].headers).toMatchObject({
      'user-agent': expect.stringContaining('FreshIce'),
      'x-s8y-instance-id': 'shl1_shl',
    });
  });
});
