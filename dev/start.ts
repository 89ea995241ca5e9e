import { parseConfig, runMain } from '@freshice/server';
import { startDevelopmentServer } from './server/start-development-server.ts';
import { ensureDatabase } from './support/databases.ts';
import { spawnExpo } from './support/expo-cli.ts';

await runMain(async () => {
  const config = parseConfig({
    ...process.env,
    DATABASE_URL: await ensureDatabase('freshice_stand_in'),
  });
  const app = await startDevelopmentServer({ config, clock: Date });

  const expo = spawnExpo(['start', '--go', ...process.argv.slice(2)], {
    EXPO_PUBLIC_DEV_SERVER_PORT: new URL(await app.getUrl()).port,
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => expo.kill());
});
