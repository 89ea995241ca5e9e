import { z } from 'zod';

const MAX_MESSAGE_LENGTH = 300;

/** A failed request or an invalid response. */
export class FeedError extends Error {
  override readonly name = 'FeedError';

  constructor(
    url: string,
    reason: string,
    readonly status?: number,
  ) {
    super(`GET ${url} failed: ${reason}`);
  }
}

/** Returns one printable line. Parser errors quote the body, which can contain any character. */
export function getErrorMessage(error: unknown): string {
  return describeError(error)
    .replace(/[\s\p{C}]+/gu, ' ')
    .slice(0, MAX_MESSAGE_LENGTH);
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}
