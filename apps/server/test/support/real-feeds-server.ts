import { LEAGUE_IDS } from '@freshice/api-contract';
import { createLeagueFeeds } from '../../src/feeds/create-league-feeds.ts';
import { parseConfig } from '../../src/index.ts';
import { startFeedServer } from './feed-server.ts';
import { createTestDatabase } from './test-database.ts';
import { startTestServer } from './test-server.ts';

/** Starts a test server whose real feed adapters request a loopback feed server. */
export async function startServerWithRealFeeds() {
  const feedServer = await startFeedServer();
  const database = await createTestDatabase();
  const { environment } = feedServer;
  const { feeds } = parseConfig({ DATABASE_URL: database.url, ...environment });
  const leagueFeeds = createLeagueFeeds({ ...feeds, requestTimeoutMs: 1000, retryDelayMs: 1 });
  const server = await startTestServer({ leagueFeeds, database, environment });
  const syncAllLeagues = () =>
    Promise.allSettled(LEAGUE_IDS.map((leagueId) => server.syncNow(leagueId)));
  return { ...server, feedServer, syncAllLeagues };
}
