import type { Video, VideoKind } from '@freshice/api-contract';

/** The development server replaces this with the origin that the phone used. */
export const PLACEHOLDER_ORIGIN = 'http://development-server.invalid';
export const PLAYER_PAGE_PATH = '/dev/player/';

/** The length of `player-page/highlight.mp4`. */
const CLIP_DURATION_SEC = 8;

export function buildStandInVideo(
  gameId: string,
  kind: VideoKind,
  eventId: string | null = null,
): Video {
  const id = `${gameId}-${eventId ?? kind}`;
  return {
    id,
    gameId,
    kind,
    eventId,
    embedUrl: `${PLACEHOLDER_ORIGIN}${PLAYER_PAGE_PATH}index.html?video=${id}`,
    durationSec: CLIP_DURATION_SEC,
  };
}
