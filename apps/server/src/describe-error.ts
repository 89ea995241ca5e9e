import { z } from 'zod';

/** Returns the cause of `error` as one line. */
export function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; ');
  }
  // Node reports a failed connection to a host with several addresses without a message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return (error instanceof Error ? error.message : String(error)).replace(/\s*\n\s*/g, ' ');
}
