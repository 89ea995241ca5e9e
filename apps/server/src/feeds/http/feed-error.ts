const MAX_REASON_LENGTH = 300;

/** A failed request or an invalid response. The message is one printable line. */
export class FeedError extends Error {
  override readonly name = 'FeedError';

  constructor(
    url: string,
    reason: string,
    readonly status?: number,
  ) {
    // A parser's error quotes the body, which can contain any character.
    super(`GET ${url} failed: ${reason.slice(0, MAX_REASON_LENGTH).replace(/\p{C}+/gu, ' ')}`);
  }
}
