import type { LeagueId, Video } from '@freshice/api-contract';
import type { CoveredVideoEntity } from '../../database/entities/video.entity.ts';
import { removeDuplicates } from '../../feeds/remove-duplicates.ts';

/** Returns the first recap and the first condensed game of each game. */
export function mapCoveredVideoRows(leagueId: LeagueId, videos: Video[]): CoveredVideoEntity[] {
  const uniqueVideos = removeDuplicates(videos, ({ gameId, kind }) => `${gameId}/${kind}`);
  return uniqueVideos.flatMap(({ id, gameId, kind, embedUrl, durationSec }) =>
    kind === 'goal' ? [] : { leagueId, gameId, kind, id, embedUrl, durationSec },
  );
}
