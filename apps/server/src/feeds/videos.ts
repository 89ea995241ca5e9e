import type { LeagueId, Video } from '@freshice/api-contract';

interface LeaguePlayer {
  videoIdPattern: RegExp;
  buildEmbedUrl: (videoId: string) => string;
}

const YOUTUBE_PARAMETERS =
  'enablejsapi=1&autoplay=1&playsinline=1&controls=0&rel=0&fs=0&disablekb=1&iv_load_policy=3';

const PLAYER_BY_LEAGUE: Record<LeagueId, LeaguePlayer> = {
  nhl: {
    videoIdPattern: /^[1-9]\d{5,19}$/,
    buildEmbedUrl: (videoId) =>
      `https://players.brightcove.net/6415718365001/D3UCGynRWU_default/index.html?videoId=${videoId}`,
  },
  liiga: {
    videoIdPattern: /^[\w-]{11}$/,
    buildEmbedUrl: (videoId) => `https://www.youtube.com/embed/${videoId}?${YOUTUBE_PARAMETERS}`,
  },
  shl: {
    videoIdPattern: /^\d{1,20}$/,
    buildEmbedUrl: (videoId) => `https://embed.staylive.tv/video/${videoId}?autoplay=1`,
  },
};

export interface VideoReference extends Pick<Video, 'gameId' | 'kind'> {
  /** The id in the league's player. Undefined until the video is published. */
  videoId: string | undefined;
  eventId?: string;
  durationSec?: number;
}

/**
 * Returns the videos whose id is valid for the league's player. No URL of a feed is forwarded,
 * because it could point to another host or contain the score.
 */
export function buildVideos(leagueId: LeagueId, references: VideoReference[]): Video[] {
  const { videoIdPattern, buildEmbedUrl } = PLAYER_BY_LEAGUE[leagueId];
  return references.flatMap(({ videoId, gameId, kind, eventId = null, durationSec = 0 }) => {
    if (videoId === undefined || !videoIdPattern.test(videoId)) return [];
    return {
      id: videoId,
      gameId,
      kind,
      eventId,
      embedUrl: buildEmbedUrl(videoId),
      // With a duration of 0, the 98% rule would reveal the result when playback starts.
      durationSec: durationSec > 0 ? durationSec : null,
    };
  });
}
