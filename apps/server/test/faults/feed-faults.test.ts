import { LEAGUE_IDS } from '@freshice/api-contract';
import { describe, expect, it } from 'vitest';
import { MAX_BODY_BYTES } from '../../src/feeds/http/http-transport.ts';
import { buildLiigaDetail, buildLiigaGoal } from '../feeds/liiga-fixtures.ts';
import { buildNhlGoalPlay, buildNhlPlayByPlay, buildNhlWeek } from '../feeds/nhl-fixtures.ts';
import { buildShlGoal } from '../feeds/shl-fixtures.ts';
import { GAME_DAY } from '../support/builders.ts';
import { startServerWithRealFeeds } from '../support/real-feeds-server.ts';

const SCHEDULE_URL_PATTERN = /schedule|tournament=/;

const FAULTS = [
  ['times out', () => {}],
  ['returns 429', (response) => response.writeHead(429, { 'retry-after': '0' }).end()],
  ['returns 500', (response) => response.writeHead(500).end()],
  ['returns HTML', (response) => response.end('<!doctype html><h1>Maintenance</h1>')],
  ['returns zero bytes', (response) => response.end()],
  ['returns truncated JSON', (response) => response.end('{"gameWeek":[{"games":[{"id":20')],
  ['returns an oversized body', (response) => response.end(Buffer.alloc(MAX_BODY_BYTES + 1, ' '))],
];

/** Returns everything that the API serves about each league's game, apart from the sync time. */
function getServedData(server) {
  return Promise.all(
    LEAGUE_IDS.map(async (leagueId) => {
      const { games } = await server.getJson(`/games?league=${leagueId}&day=${GAME_DAY}`);
      const details = await server.getJson(`/games/${leagueId}/${games[0].id}`);
      const { standings } = await server.getJson(`/standings?league=${leagueId}&asOf=${GAME_DAY}`);
      return { ...details, game: { ...details.game, updatedAt: undefined }, standings };
    }),
  );
}

/** Stores one complete game per league, then advances the clock until all corrections are due. */
async function startWithStoredGames() {
  const server = await startServerWithRealFeeds();
  await server.syncAllLeagues();
  const storedData = await getServedData(server);
  for (const { game, events, playerLines, teamStats, standings } of storedData) {
    expect([game.videos, events, playerLines, teamStats, standings]).not.toContainEqual([]);
  }
  server.clock.advance({ days: 1 });
  return { server, storedData };
}

async function expectRecovery(server) {
  const { feedServer } = server;
  feedServer.handleRequest = feedServer.sendResponse;
  Object.assign(feedServer.responses, {
    '/play-by-play': buildNhlPlayByPlay({ plays: [buildNhlGoalPlay({ timeInPeriod: '07:00' })] }),
    '/games/2027/': buildLiigaDetail({ home: { goalEvents: [buildLiigaGoal({ gameTime: 420 })] } }),
    '/gameday/play-by-play/': [buildShlGoal({ time: '07:00' })],
  });
  server.clock.advance({ minutes: 15 });
  await server.syncAllLeagues();

  const goalClocks = (await getServedData(server)).map(({ events }) => events[0].clock);
  expect(goalClocks).toEqual(['07:00', '07:00', '07:00']);
}

describe.each([
  ['every endpoint', () => true],
  ['every endpoint but the schedule', (url) => !SCHEDULE_URL_PATTERN.test(url)],
])('when %s', (_scope, isAffected) => {
  it.each(FAULTS)(
    '%s, nothing is lost and the next good response applies',
    async (_fault, sendFault) => {
      const { server, storedData } = await startWithStoredGames();
      const affectedFeeds = new Set();
      server.feedServer.handleRequest = (request, response) => {
        if (!isAffected(request.url)) return server.feedServer.sendResponse(request, response);
        affectedFeeds.add(request.url.split('/')[1]);
        sendFault(response);
      };

      await server.syncAllLeagues();

      expect(affectedFeeds).toEqual(new Set(LEAGUE_IDS));
      expect(await getServedData(server)).toEqual(storedData);
      await expectRecovery(server);
    },
  );
});

it('loses nothing when the schedules are empty', async () => {
  const { server, storedData } = await startWithStoredGames();
  Object.assign(server.feedServer.responses, {
    '/schedule/': buildNhlWeek([]),
    'tournament=runkosarja': [],
    '/game-schedule': { gameInfo: [] },
  });

  await server.syncAllLeagues();

  expect(await getServedData(server)).toEqual(storedData);
});
