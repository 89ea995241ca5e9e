import { setTimeout as delay } from 'node:timers/promises';
import axios, { type AxiosResponse } from 'axios';
import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { describeError } from '../../describe-error.ts';
import { FeedError } from './feed-error.ts';

const DEFAULT_REQUEST_TIMEOUT_MS = 15_000;
const DEFAULT_RETRY_DELAY_MS = 1000;
const RETRY_COUNT = 2;
const MAX_REDIRECT_COUNT = 3;
const MAX_RETRY_AFTER_MS = 15 * 60_000;
/** Applies after decompression. The largest known body, a Liiga season list, has 3 MB. */
export const MAX_BODY_BYTES = 16 * 1024 * 1024;
const USER_AGENT = 'FreshIce/1.0 (spoiler-free hockey highlights; schedule and results sync)';

export interface HttpTransportOptions {
  /** Minimum time between the starts of two requests. */
  requestIntervalMs: number;
  /** Limit for one attempt, from connecting to the last byte. */
  requestTimeoutMs?: number;
  /** Delay before the first retry. It doubles for the next one. */
  retryDelayMs?: number;
}

export interface FeedTransport {
  /** Returns the response body, or null for status 404. */
  fetchBody(url: string, signal: AbortSignal): Promise<string | null>;
}

/** Sends the requests of one feed one at a time, within that feed's rate limit. */
export class HttpTransport implements FeedTransport {
  private readonly queue = new PQueue({ concurrency: 1 });
  private nextRequestTime = 0;

  constructor(
    private readonly options: HttpTransportOptions,
    private readonly headers: Record<string, string> = {},
  ) {}

  fetchBody(url: string, signal: AbortSignal): Promise<string | null> {
    return pRetry(() => this.queue.add(() => this.runAttempt(url, signal), { signal }), {
      retries: RETRY_COUNT,
      minTimeout: this.options.retryDelayMs ?? DEFAULT_RETRY_DELAY_MS,
      shouldRetry: ({ error }) => error instanceof FeedError && isTransient(error),
      signal,
    });
  }

  private async runAttempt(url: string, signal: AbortSignal): Promise<string | null> {
    // Waiting inside the queue's only slot also holds back every other request.
    const waitMs = this.nextRequestTime - performance.now();
    if (waitMs > 0) await delay(waitMs, undefined, { signal });
    this.postponeNextRequest(this.options.requestIntervalMs);

    const { status, headers, data } = await this.sendRequest(url, signal);
    if (status === 429) this.postponeNextRequest(parseRetryAfterMs(String(headers['retry-after'])));
    if (status === 404) return null;
    if (status >= 300) throw new FeedError(url, `HTTP ${status}`, status);
    return data;
  }

  private async sendRequest(url: string, signal: AbortSignal): Promise<AxiosResponse<string>> {
    const timeoutMs = this.options.requestTimeoutMs ?? DEFAULT_REQUEST_TIMEOUT_MS;
    // The `timeout` option of axios does not limit a body that keeps arriving slowly.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      return await axios.get<string>(url, {
        headers: { 'User-Agent': USER_AGENT, Accept: 'application/json', ...this.headers },
        responseType: 'text',
        maxContentLength: MAX_BODY_BYTES,
        maxRedirects: MAX_REDIRECT_COUNT,
        validateStatus: null,
        signal: AbortSignal.any([signal, timeoutSignal]),
      });
    } catch (error) {
      signal.throwIfAborted();
      if (timeoutSignal.aborted) throw new FeedError(url, `timeout after ${timeoutMs} ms`);
      throw new FeedError(url, describeError(error));
    }
  }

  private postponeNextRequest(delayMs: number): void {
    this.nextRequestTime = Math.max(this.nextRequestTime, performance.now() + delayMs);
  }
}

function isTransient({ status }: FeedError): boolean {
  return status === undefined || status === 429 || status >= 500;
}

/** `headerValue` is a number of seconds or an HTTP date. Any other value gives 0. */
export function parseRetryAfterMs(headerValue: string): number {
  const delayMs = /^\d+$/.test(headerValue)
    ? Number(headerValue) * 1000
    : Date.parse(headerValue) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}
