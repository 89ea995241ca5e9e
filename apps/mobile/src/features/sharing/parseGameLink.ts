import { gameIdSchema, leagueIdSchema } from '@freshice/api-contract';
import type { GameRef } from '../../api/apiClient';

/** `malformed` is a game link whose league or id is invalid. `unrelated` is any other URL. */
type GameLink = { kind: 'game'; game: GameRef } | { kind: 'malformed' } | { kind: 'unrelated' };

/**
 * Parses a scheme link or an https link. It ignores the query, the fragment, trailing slashes and
 * punctuation, and letter case outside the id.
 */
export function parseGameLink(url: string): GameLink {
  const [location = ''] = url.trim().split(/[?#]/);
  const segments = location
    .replace(/([.,!)]|%20)+$/, '')
    .split('/')
    .filter(Boolean);
  const gameSegmentIndex = segments.findIndex((segment) => segment.toLowerCase() === 'game');
  if (gameSegmentIndex === -1) return { kind: 'unrelated' };

  const leagueId = leagueIdSchema.safeParse(segments[gameSegmentIndex + 1]?.toLowerCase()).data;
  const id = gameIdSchema.safeParse(segments[gameSegmentIndex + 2]).data;
  return leagueId && id ? { kind: 'game', game: { leagueId, id } } : { kind: 'malformed' };
}
