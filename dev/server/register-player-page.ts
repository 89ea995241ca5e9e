import type { FastifyInstance } from 'fastify';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { PLACEHOLDER_ORIGIN, PLAYER_PAGE_PATH } from '../stand-in-feed/videos.ts';
import { serveDirectory } from './serve-directory.ts';

/** Serves the stand-in player page, and points each `embedUrl` at the address that the phone used. */
export async function registerPlayerPage(fastify: FastifyInstance): Promise<void> {
  await serveDirectory(
    fastify,
    PLAYER_PAGE_PATH,
    fileURLToPath(new URL('../player-page', import.meta.url)),
  );

  fastify.addHook('onSend', async (request, reply, payload) => {
    if (!request.url.startsWith('/games') || !Buffer.isBuffer(payload)) return payload;
    const isCompressed = reply.getHeader('content-encoding') === 'gzip';
    const { origin } = new URL(`${request.protocol}://${request.host}`);
    const json = (isCompressed ? gunzipSync(payload) : payload)
      .toString()
      .replaceAll(PLACEHOLDER_ORIGIN, origin);
    return isCompressed ? gzipSync(json) : json;
  });
}
