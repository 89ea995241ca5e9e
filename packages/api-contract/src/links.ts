import type { LeagueId } from './leagues.ts';

export const APP_SCHEME = 'freshice';

/** The path of a shared link. It carries only the league and the game id. */
export function buildGameLinkPath(leagueId: LeagueId, gameId: string): string {
  return `game/${leagueId}/${gameId}`;
}
