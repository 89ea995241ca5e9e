import { milliseconds } from 'date-fns/milliseconds';
import { onTestFinished } from 'vitest';
import {
  createApplication,
  LeagueSyncService,
  parseConfig,
  RESPONSE_CACHE_TTL_MS,
  SeasonImportService,
} from '../../src/index.ts';
import { GAME_DAY, MORNING_AFTER } from './builders.ts';
import { createFakeFeed } from './fake-league-feed.ts';
import { createTestDatabase } from './test-database.ts';

export const DAY_URL = `/games?league=nhl&day=${GAME_DAY}`;

function createTestClock(startTime = MORNING_AFTER) {
  let nowMs = Date.parse(startTime);
  return {
    now: () => nowMs,
    advance: (duration) => (nowMs += milliseconds(duration)),
    setTime: (time) => (nowMs = Date.parse(time)),
  };
}

/** The application, its migrations and PostgreSQL are real. The feeds and the clock are arguments. */
export async function startTestServer({
  feed = createFakeFeed(),
  leagueFeeds = [feed],
  clock = createTestClock(),
  database,
  environment = {},
} = {}) {
  database ??= await createTestDatabase();
  const config = parseConfig({ DATABASE_URL: database.url, SYNC_ENABLED: 'false', ...environment });
  const app = await createApplication({ config, leagueFeeds, clock });
  onTestFinished(() => app.close());

  const logMessages = [];
  const recordMessage = (message) => logMessages.push(String(message));
  app.useLogger({ log() {}, warn: recordMessage, error: recordMessage });
  await app.init();

  const get = (url, headers) => app.inject({ url, headers });
  const getJson = async (url) => (await get(url)).json();
  const expireCache = () => clock.advance({ seconds: RESPONSE_CACHE_TTL_MS / 1000 + 1 });
  const leagueSync = app.get(LeagueSyncService);
  return {
    app,
    feed,
    clock,
    database,
    logMessages,
    get,
    getJson,
    expireCache,
    getDetails: (gameId = 'g1') => getJson(`/games/${feed.leagueId}/${gameId}`),
    syncNow: (leagueId = feed.leagueId) => leagueSync.syncLeague(leagueId).finally(expireCache),
    syncIfDue: () => leagueSync.syncLeagueIfDue(feed.leagueId),
    importSeason: (season = 2026, onProgress) =>
      app
        .get(SeasonImportService)
        .importSeason(feed.leagueId, season, onProgress)
        .finally(expireCache),
  };
}

/** Starts a server with one fake feed and syncs it once. */
export async function startSyncedServer(feedOverrides, serverOptions) {
  const server = await startTestServer({ feed: createFakeFeed(feedOverrides), ...serverOptions });
  await server.syncNow();
  return server;
}

export async function syncAfter(server, duration) {
  server.clock.advance(duration);
  await server.syncNow();
}
