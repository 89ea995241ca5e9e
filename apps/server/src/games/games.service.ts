import {
  type CoveredGameResponse,
  type GameDayResponse,
  type GameDetailsResponse,
  gameDetailsResponseSchema,
  type LeagueId,
  shiftDay,
} from '@freshice/api-contract';
import { Injectable, NotFoundException } from '@nestjs/common';
import { Clock } from '../clock.ts';
import type { GameEntity } from '../database/entities/game.entity.ts';
import { getLeagueDay } from '../feeds/league-calendar.ts';
import { CoveredGamesRepository } from './covered-games.repository.ts';
import { GameResultsRepository, type ResultParts } from './game-results.repository.ts';
import { mapCoveredGame, mapTeam } from './map-covered-game.ts';

const NO_SCORE = { homeScore: null, awayScore: null, endType: null };
const NO_RESULT_PARTS: ResultParts = { events: [], goalVideos: [], playerLines: [], teamStats: [] };

@Injectable()
export class GamesService {
  constructor(
    private readonly coveredGames: CoveredGamesRepository,
    private readonly gameResults: GameResultsRepository,
    private readonly clock: Clock,
  ) {}

  async getGameDay(leagueId: LeagueId, requestedDay?: string): Promise<GameDayResponse> {
    const day = requestedDay ?? (await this.getDefaultDay(leagueId));
    const [games, previousGameDay, nextGameDay] = await Promise.all([
      this.coveredGames.findGamesOfDay(leagueId, day),
      this.coveredGames.findPreviousGameDay(leagueId, day),
      this.coveredGames.findNextGameDay(leagueId, day),
    ]);
    const relations = await this.coveredGames.findRelations(leagueId, games);
    return {
      leagueId,
      day,
      previousGameDay,
      nextGameDay,
      teams: relations.teams.map(mapTeam),
      games: games.map((game) => mapCoveredGame(game, relations)),
    };
  }

  async getCoveredGame(leagueId: LeagueId, gameId: string): Promise<CoveredGameResponse> {
    return this.buildCoveredResponse(await this.getStoredGame(leagueId, gameId));
  }

  async getGameDetails(leagueId: LeagueId, gameId: string): Promise<GameDetailsResponse> {
    const game = await this.getStoredGame(leagueId, gameId);
    const isFinal = game.status === 'final';
    const { homeScore, awayScore, endType } = isFinal ? game : NO_SCORE;
    const [covered, resultParts] = await Promise.all([
      this.buildCoveredResponse(game),
      isFinal ? this.gameResults.findResultParts(game) : NO_RESULT_PARTS,
    ]);
    // Parsing removes the storage columns of the result parts.
    return gameDetailsResponseSchema.parse({
      teams: covered.teams,
      game: { ...covered.game, homeScore, awayScore, endType },
      ...resultParts,
    } satisfies GameDetailsResponse);
  }

  private async getDefaultDay(leagueId: LeagueId): Promise<string> {
    const today = getLeagueDay(leagueId, new Date(this.clock.now()));
    return (
      (await this.coveredGames.findLatestFinalDay(leagueId)) ??
      (await this.coveredGames.findNextGameDay(leagueId, shiftDay(today, -1))) ??
      today
    );
  }

  private async getStoredGame(leagueId: LeagueId, gameId: string): Promise<GameEntity> {
    const game = await this.coveredGames.findGame(leagueId, gameId);
    if (!game) throw new NotFoundException(`League ${leagueId} has no game with id ${gameId}`);
    return game;
  }

  private async buildCoveredResponse(game: GameEntity): Promise<CoveredGameResponse> {
    const relations = await this.coveredGames.findRelations(game.leagueId, [game]);
    return { teams: relations.teams.map(mapTeam), game: mapCoveredGame(game, relations) };
  }
}
