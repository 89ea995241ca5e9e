import type { LeagueId } from '@freshice/api-contract';
import type { GameRef } from './apiClient';

/** Stored responses are found by these keys, so they are part of the storage format. */
export const queryKeys = {
  allGameDays: (leagueId: LeagueId) => ['gameDay', leagueId] as const,
  gameDay: (leagueId: LeagueId, day: string | null) =>
    ['gameDay', leagueId, day ?? 'latest'] as const,
  coveredGame: (game: GameRef) => ['coveredGame', game.leagueId, game.id] as const,
  allGameResults: () => ['gameResult'] as const,
  gameResult: (game: GameRef) => ['gameResult', game.leagueId, game.id] as const,
  standings: (leagueId: LeagueId, asOfDate: string) => ['standings', leagueId, asOfDate] as const,
};
