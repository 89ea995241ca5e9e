import { LEAGUE_IDS } from '@freshice/api-contract';
import {
  type Clock,
  createApplication,
  LeagueSyncService,
  type ServerConfig,
  startServer,
} from '@freshice/server';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { StandInFeed } from '../stand-in-feed/stand-in-feed.ts';
import { registerPlayerPage } from './register-player-page.ts';
import { serveDirectory } from './serve-directory.ts';

interface DevelopmentServerOptions {
  config: ServerConfig;
  clock: Clock;
  /** An export of the browser preview, to serve at the root path. */
  previewDirectory?: string;
}

/** Starts the real server on the stand-in feeds. It listens once every league's games are stored. */
export async function startDevelopmentServer({
  config,
  clock,
  previewDirectory,
}: DevelopmentServerOptions): Promise<NestFastifyApplication> {
  const leagueFeeds = LEAGUE_IDS.map((leagueId) => new StandInFeed(leagueId, clock));
  const app = await createApplication({ config, clock, leagueFeeds });

  const fastify = app.getHttpAdapter().getInstance();
  // Expo serves the browser preview from another port.
  fastify.addHook('onSend', async (_request, reply) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });
  await registerPlayerPage(fastify);
  if (previewDirectory) await serveDirectory(fastify, '/', previewDirectory);

  await Promise.all(LEAGUE_IDS.map((leagueId) => app.get(LeagueSyncService).syncLeague(leagueId)));
  await startServer(app);
  return app;
}
