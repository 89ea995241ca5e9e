import type { LeagueId, Video } from '@freshice/api-contract';
import type { CoveredVideoEntity } from '../../database/entities/video.entity.ts';

/** Returns the first recap and the first condensed game of each game. */
export function mapCoveredVideoRows(leagueId: LeagueId, videos: Video[]): CoveredVideoEntity[] {
  const rowsByKey = new Map<string, CoveredVideoEntity>();
  for (const { id, gameId, kind, embedUrl, durationSec } of videos) {
    const key = `${gameId}/${kind}`;
    if (kind === 'goal' || rowsByKey.has(key)) continue;
    // With a duration of 0, the 98% rule would reveal the result as the recap starts.
    rowsByKey.set(key, { leagueId, gameId, kind, id, embedUrl, durationSec: durationSec || null });
  }
  return [...rowsByKey.values()];
}
