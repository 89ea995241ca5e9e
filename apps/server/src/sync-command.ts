import { createApplication } from './application.ts';
import { parseConfig } from './config/server-config.ts';
import { createLeagueFeeds } from './feeds/create-league-feeds.ts';
import { runMain } from './run-main.ts';
import { parseSyncArguments } from './sync/parse-sync-arguments.ts';
import { SeasonImportService, type ImportReport } from './sync/season-import.service.ts';
import type { SyncProgress } from './sync/sync-run.ts';

const ITEMS_PER_PROGRESS_LINE = 20;

function printProgress({ step, completedCount, totalCount }: SyncProgress): void {
  if (completedCount % ITEMS_PER_PROGRESS_LINE === 0 || completedCount === totalCount) {
    console.log(`${step}: ${completedCount}/${totalCount}`);
  }
}

function printReport({ gameCount, gameIdsWithoutDetails: gameIds }: ImportReport): void {
  if (gameIds.length > 0) {
    console.log(`Final games without details (${gameIds.length}): ${gameIds.join(' ')}`);
  }
  console.log(`Imported games: ${gameCount}`);
}

await runMain(async () => {
  const { league, season } = parseSyncArguments(process.argv.slice(2));
  const config = { ...parseConfig(process.env), isSyncEnabled: false };
  const app = await createApplication({ config, leagueFeeds: createLeagueFeeds(config.feeds) });
  try {
    console.log(`Loading the ${league} schedule of ${season}-${season + 1}`);
    printReport(await app.get(SeasonImportService).importSeason(league, season, printProgress));
  } finally {
    await app.close();
  }
});
