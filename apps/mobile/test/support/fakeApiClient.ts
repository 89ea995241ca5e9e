import {
  coveredGameSchema,
  type GameDetailsResponse,
  type TeamStanding,
} from '@freshice/api-contract';
import { type ApiClient, NotFoundError } from '../../src/api/apiClient';

/**
 * Answers from `games` and `standings` as the server does. It ignores the abort signal on purpose,
 * so that a cancelled request still delivers a late response.
 */
export class FakeApiClient implements ApiClient {
  /** The path of each request, in order. */
  requests: string[] = [];
  /** The abort signal of each details request. */
  detailsSignals: AbortSignal[] = [];
  delayMs = 0;
  /** While true, requests fail as they do after a network error, a 5xx or a timeout. */
  isUnavailable = false;
  games: GameDetailsResponse[];
  standings: TeamStanding[];

  constructor(games: GameDetailsResponse[], standings: TeamStanding[] = []) {
    this.games = games;
    this.standings = standings;
  }

  getGameDay(leagueId, requestedDay) {
    return this.respond(
      `/games?league=${leagueId}${requestedDay ? `&day=${requestedDay}` : ''}`,
      () => {
        const records = this.games
          .filter(({ game }) => game.leagueId === leagueId)
          .sort((first, second) => first.game.startUtc.localeCompare(second.game.startUtc));
        const gameDays = records.map(({ game }) => game.gameDay);
        const latestFinalDay = records.findLast(({ game }) => game.status === 'final')?.game
          .gameDay;
        const day =
          requestedDay ?? latestFinalDay ?? gameDays[0] ?? new Date().toISOString().slice(0, 10);
        const dayRecords = records.filter(({ game }) => game.gameDay === day);
        return {
          leagueId,
          day,
          previousGameDay: gameDays.findLast((gameDay) => gameDay < day) ?? null,
          nextGameDay: gameDays.find((gameDay) => gameDay > day) ?? null,
          teams: dayRecords.flatMap(({ teams }) => teams),
          games: dayRecords.map(({ game }) => coveredGameSchema.parse(game)),
        };
      },
    );
  }

  getCoveredGame({ leagueId, id }) {
    return this.respond(`/games/${leagueId}/${id}/covered`, () => {
      const { teams, game } = this.findGame(leagueId, id);
      return { teams, game: coveredGameSchema.parse(game) };
    });
  }

  getGameDetails({ leagueId, id }, signal) {
    this.detailsSignals.push(signal);
    return this.respond(`/games/${leagueId}/${id}`, () => this.findGame(leagueId, id));
  }

  getStandings(leagueId, asOfDate) {
    return this.respond(`/standings?league=${leagueId}&asOf=${asOfDate}`, () => ({
      leagueId,
      standings: this.standings.filter((standing) => standing.asOfDate === asOfDate),
    }));
  }

  private findGame(leagueId, id) {
    const record = this.games.find(({ game }) => game.leagueId === leagueId && game.id === id);
    if (!record) throw new NotFoundError(`No game has leagueId "${leagueId}" and id "${id}"`);
    return record;
  }

  private async respond(path, buildBody) {
    this.requests.push(path);
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isUnavailable) throw new Error(`GET ${path} failed`);
    return JSON.parse(JSON.stringify(buildBody()));
  }
}
