import { XMLParser } from 'fast-xml-parser';
import type { z } from 'zod';
import { describeError } from '../../describe-error.ts';
import { FeedError } from './feed-error.ts';
import type { FeedTransport } from './http-transport.ts';

export type FeedResponse<Body> = { status: 'ok'; body: Body } | { status: 'notFound' | 'empty' };

const xmlParser = new XMLParser({ parseTagValue: false });

const DECODER_BY_FORMAT = {
  json: (text: string): unknown => JSON.parse(text),
  xml: (text: string): unknown => xmlParser.parse(text),
};

/** Decodes and validates the responses of one feed. An invalid body rejects with `FeedError`. */
export class FeedClient {
  constructor(
    private readonly baseUrl: string,
    private readonly transport: FeedTransport,
    private readonly format: keyof typeof DECODER_BY_FORMAT = 'json',
  ) {}

  /** Rejects for status 404 and for an empty body. */
  async fetchRequired<Body>(
    path: string,
    schema: z.ZodType<Body>,
    signal: AbortSignal,
  ): Promise<Body> {
    const response = await this.fetchResponse(path, schema, signal);
    if (response.status === 'ok') return response.body;
    const reason = response.status === 'notFound' ? 'HTTP 404' : 'empty body';
    throw new FeedError(this.buildUrl(path), reason);
  }

  /** Returns null for status 404 and for an empty body. */
  async fetchOptional<Body>(
    path: string,
    schema: z.ZodType<Body>,
    signal: AbortSignal,
  ): Promise<Body | null> {
    const response = await this.fetchResponse(path, schema, signal);
    return response.status === 'ok' ? response.body : null;
  }

  async fetchResponse<Body>(
    path: string,
    schema: z.ZodType<Body>,
    signal: AbortSignal,
  ): Promise<FeedResponse<Body>> {
    const url = this.buildUrl(path);
    const text = await this.transport.fetchBody(url, signal);
    if (text === null) return { status: 'notFound' };
    if (text === '') return { status: 'empty' };
    try {
      return { status: 'ok', body: schema.parse(DECODER_BY_FORMAT[this.format](text)) };
    } catch (error) {
      throw new FeedError(url, `invalid body: ${describeError(error)}`);
    }
  }

  private buildUrl(path: string): string {
    return this.baseUrl.replace(/\/$/, '') + path;
  }
}
