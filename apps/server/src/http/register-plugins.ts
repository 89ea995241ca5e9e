import fastifyCompress from '@fastify/compress';
import fastifyEtag from '@fastify/etag';
import fastifyHelmet from '@fastify/helmet';
import fastifyRateLimit from '@fastify/rate-limit';
import { HttpException, HttpStatus } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';
import type { ResponseCache } from './response-cache.ts';

/**
 * Hooks run in registration order. A cache hit counts against the rate limit, but skips helmet and
 * Nest, which cost more than the rest of the request. It replays the headers that helmet set.
 */
export async function registerPlugins(
  fastify: FastifyInstance,
  responseCache: ResponseCache,
  rateLimitPerMinute: number,
): Promise<void> {
  await registerRateLimit(fastify, rateLimitPerMinute);
  fastify.addHook('onRequest', (request, reply, done) =>
    responseCache.sendCachedResponse(request, reply, done),
  );
  await fastify.register(fastifyHelmet, {
    // The pages load only their own assets, and an upgrade would break them on plain HTTP.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await fastify.register(fastifyEtag, { weak: true });
  await fastify.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
}

async function registerRateLimit(fastify: FastifyInstance, limitPerMinute: number): Promise<void> {
  await fastify.register(fastifyRateLimit, {
    // `global` would add the limit to each route, where it runs after the cache hook.
    global: false,
    max: limitPerMinute,
    timeWindow: '1 minute',
    allowList: (request) => request.url === '/health',
    // A shared cache would serve one client's counters to all.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () =>
      new HttpException(
        `The rate limit of ${limitPerMinute} requests per minute is exceeded`,
        HttpStatus.TOO_MANY_REQUESTS,
      ),
  });
  fastify.addHook('onRequest', fastify.rateLimit());
}
