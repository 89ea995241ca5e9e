import type {
  CoveredGame,
  CoveredGameResponse,
  GameDayResponse,
  GameDetailsResponse,
  LeagueId,
  StandingsResponse,
} from '@freshice/api-contract';

/** Identifies a game. An id is unique only within its league. */
export type GameRef = Pick<CoveredGame, 'leagueId' | 'id'>;

/** A method rejects with `NotFoundError` for a 404. Any other rejection means the server is unavailable. */
export interface ApiClient {
  /** With `day` null, returns the latest day that has a final game. */
  getGameDay(leagueId: LeagueId, day: string | null, signal: AbortSignal): Promise<GameDayResponse>;
  getCoveredGame(game: GameRef, signal: AbortSignal): Promise<CoveredGameResponse>;
  /** Returns the result. Call it only for a revealed game. */
  getGameDetails(game: GameRef, signal: AbortSignal): Promise<GameDetailsResponse>;
  getStandings(
    leagueId: LeagueId,
    asOfDate: string,
    signal: AbortSignal,
  ): Promise<StandingsResponse>;
}

export class NotFoundError extends Error {}
