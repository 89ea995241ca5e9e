import { z } from 'zod';
import { MESSAGE_SENDER } from './page-script/protocol';

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['loaded', 'waiting', 'advertisement', 'playing', 'paused', 'ended', 'error']),
  }),
  z.object({
    type: z.literal('position'),
    positionSec: z.number().nonnegative(),
    durationSec: z.number().positive(),
  }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;

const envelopeSchema = z.object({ sender: z.literal(MESSAGE_SENDER), message: pageMessageSchema });

/** Returns undefined unless `data` is a valid message of the page script. */
export function parsePageMessage(data: string): PageMessage | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(data)).message;
  } catch {
    return undefined;
  }
}
