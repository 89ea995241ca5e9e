import type { Video } from '@freshice/api-contract';
import { z } from 'zod';
import { createRowListSchema } from '../feed-schemas.ts';
import { buildVideos, type VideoReference } from '../videos.ts';

const RECAP_TAG = 'custom.highlights';
const EMBED_URL_PATTERN = /^https:\/\/embed\.staylive\.tv\/video\/(\d+)(?:[/?]|$)/;

const durationPartSchema = z.number().min(0).max(86_400).default(0);

const videoSchema = z.object({
  tags: z.array(z.string()).catch([]),
  locked: z.boolean().nullish(),
  renderedMedia: z.object({ videourl: z.string().nullish() }).nullish(),
  duration: z
    .object({ h: durationPartSchema, m: durationPartSchema, s: durationPartSchema })
    .transform(({ h, m, s }) => Math.round(h * 3600 + m * 60 + s))
    .catch(0),
});
type ShlVideo = z.infer<typeof videoSchema>;

export const videoListSchema = z.object({
  items: createRowListSchema(videoSchema, 'SHL video', 'id'),
});

export function findShlRecap(gameId: string, items: ShlVideo[]): Video | undefined {
  const references = items.filter(isPlayableRecap).map((item): VideoReference => ({
    gameId,
    kind: 'recap',
    videoId: item.renderedMedia?.videourl?.match(EMBED_URL_PATTERN)?.[1],
    durationSec: item.duration,
  }));
  return buildVideos('shl', references)[0];
}

function isPlayableRecap({ tags, locked }: ShlVideo): boolean {
  return !locked && tags.includes(RECAP_TAG);
}
