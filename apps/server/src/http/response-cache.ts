import { hash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { Injectable } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { Clock } from '../clock.ts';
import { RESPONSE_CACHE_TTL_MS } from './cache-policy.ts';

const MAX_RESPONSE_COUNT = 1000;

interface CachedResponse {
  headers: ReturnType<FastifyReply['getHeaders']>;
  body: Buffer;
  gzipBody: Buffer;
}

/** Keeps successful JSON responses by URL, serialized and compressed, with their headers. */
@Injectable()
export class ResponseCache {
  private readonly responses: LRUCache<string, CachedResponse, () => Promise<CachedResponse>>;

  constructor(clock: Clock) {
    this.responses = new LRUCache({
      max: MAX_RESPONSE_COUNT,
      ttl: RESPONSE_CACHE_TTL_MS,
      ttlResolution: 0,
      perf: clock,
      // An entry that is evicted while it loads must still answer its requests.
      ignoreFetchAbort: true,
      fetchMethod: (_url, _staleResponse, { context: loadResponse }) => loadResponse(),
    });
  }

  /** Sets the headers of `reply` and returns its body. Concurrent misses share one `loadValue`. */
  async fetchBody(reply: FastifyReply, loadValue: () => Promise<unknown>): Promise<Buffer> {
    const response = await this.responses.forceFetch(reply.request.url, {
      context: async () => serializeResponse(await loadValue(), reply),
    });
    return prepareReply(reply, response);
  }

  sendCachedResponse(request: FastifyRequest, reply: FastifyReply, onMiss: () => void): void {
    const response = request.method === 'GET' && this.responses.get(request.url);
    if (response) reply.send(prepareReply(reply, response));
    else onMiss();
  }
}

function serializeResponse(value: unknown, reply: FastifyReply): CachedResponse {
  const body = Buffer.from(JSON.stringify(value));
  const headers = {
    ...reply.getHeaders(),
    'content-type': 'application/json; charset=utf-8',
    etag: `W/"${hash('sha1', body, 'base64url')}"`,
    vary: 'accept-encoding',
  };
  return { headers, body, gzipBody: gzipSync(body, { level: constants.Z_BEST_COMPRESSION }) };
}

/** Sets the headers and returns the body in the encoding that the client accepts. */
function prepareReply(reply: FastifyReply, response: CachedResponse): Buffer {
  reply.headers(response.headers);
  if (!negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) return response.body;
  reply.header('content-encoding', 'gzip');
  return response.gzipBody;
}
