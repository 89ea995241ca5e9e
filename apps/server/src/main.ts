import { createApplication, startServer } from './application.ts';
import { parseConfig } from './config/server-config.ts';
import { createLeagueFeeds } from './feeds/create-league-feeds.ts';
import { runMain } from './run-main.ts';

await runMain(async () => {
  const config = parseConfig(process.env);
  const app = await createApplication({ config, leagueFeeds: createLeagueFeeds(config.feeds) });
  await startServer(app);
});
