import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import {
  HttpTransport,
  MAX_BODY_BYTES,
  parseRetryAfterMs,
} from '../../src/feeds/http/http-transport.ts';
import { setCurrentTime } from './set-current-time.ts';
import { startLoopbackServer } from './start-loopback-server.ts';

async function setUp(respond, options = {}) {
  const { url, requests } = await startLoopbackServer(respond);
  const transport = new HttpTransport({ requestIntervalMs: 0, retryDelayMs: 0, ...options });
  const fetchBody = (signal = new AbortController().signal) => transport.fetchBody(url, signal);
  return { url, requests, fetchBody };
}

describe('responses', () => {
  it('returns a compressed UTF-8 body as text', async () => {
    const { fetchBody } = await setUp((response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('"Ässät"')),
    );
    expect(await fetchBody()).toBe('"Ässät"');
  });

  it('returns null for a 404 without a retry', async () => {
    const { fetchBody, requests } = await setUp((response) =>
      response.writeHead(404).end('Not found'),
    );
    expect(await fetchBody()).toBeNull();
    expect(requests).toHaveLength(1);
  });

  it.each([
    [500, 3],
    [429, 3],
    [403, 1],
  ])('rejects status %i after %i attempts, naming the URL', async (status, expectedCount) => {
    const { fetchBody, requests, url } = await setUp((response) =>
      response.writeHead(status).end(),
    );
    await expect(fetchBody()).rejects.toThrow(`GET ${url} failed: HTTP ${status}`);
    expect(requests).toHaveLength(expectedCount);
  });

  it('retries when the connection closes within the body', async () => {
    const { fetchBody } = await setUp((response, requestIndex) => {
      if (requestIndex > 0) response.end('complete');
      else response.write('partial', () => response.destroy());
    });
    expect(await fetchBody()).toBe('complete');
  });

  it('times out a body that never ends', async () => {
    const respond = (response) => {
      const timer = setInterval(() => response.write(' '), 5);
      response.on('close', () => clearInterval(timer));
    };
    const { fetchBody } = await setUp(respond, { requestTimeoutMs: 50 });
    await expect(fetchBody()).rejects.toThrow('timeout after 50 ms');
  });

  it('rejects a body that exceeds the size limit after decompression', async () => {
    const body = gzipSync(Buffer.alloc(MAX_BODY_BYTES + 1));
    const { fetchBody } = await setUp((response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(body),
    );
    await expect(fetchBody()).rejects.toThrow(`${MAX_BODY_BYTES} exceeded`);
  });

  it("rejects with the signal's reason when it aborts during a request", async () => {
    const controller = new AbortController();
    const { fetchBody, requests } = await setUp(() => controller.abort(new Error('shutdown')));
    await expect(fetchBody(controller.signal)).rejects.toThrow('shutdown');
    expect(requests).toHaveLength(1);
  });
});

// Durations have only lower bounds, which a slow machine cannot break.
describe('rate limit', () => {
  it('sends one request at a time', async () => {
    const steps = [];
    const { fetchBody } = await setUp((response) => {
      steps.push('request');
      setTimeout(() => {
        steps.push('response');
        response.end();
      }, 20);
    });
    await Promise.all([fetchBody(), fetchBody()]);
    expect(steps).toEqual(['request', 'response', 'request', 'response']);
  });

  it('keeps the interval between requests', async () => {
    const { fetchBody, requests } = await setUp((response) => response.end(), {
      requestIntervalMs: 150,
    });
    const startTime = performance.now();
    await Promise.all([fetchBody(), fetchBody(), fetchBody()]);
    expect(requests[2].time - startTime).toBeGreaterThan(290);
  });

  it('holds back every queued request for the time in Retry-After', async () => {
    const { fetchBody, requests } = await setUp((response, requestIndex) =>
      response.writeHead(requestIndex === 0 ? 429 : 200, { 'retry-after': '1' }).end('body'),
    );
    expect(await Promise.all([fetchBody(), fetchBody()])).toEqual(['body', 'body']);
    expect(requests[1].time - requests[0].time).toBeGreaterThan(990);
  });

  it('stops waiting for Retry-After when the signal aborts', async () => {
    const { fetchBody } = await setUp((response) =>
      response.writeHead(429, { 'retry-after': '600' }).end(),
    );
    await expect(fetchBody(AbortSignal.timeout(100))).rejects.toThrow('aborted');
  });

  it.each([
    ['60', 60_000],
    ['Sat, 24 Oct 2026 12:00:30 GMT', 30_000],
    ['Sat, 24 Oct 2026 11:00:00 GMT', 0],
    ['86400', 900_000],
    ['soon', 0],
  ])('reads Retry-After "%s" as %i ms', (headerValue, expectedMs) => {
    setCurrentTime('2026-10-24T12:00:00Z');
    expect(parseRetryAfterMs(headerValue)).toBe(expectedMs);
  });
});
