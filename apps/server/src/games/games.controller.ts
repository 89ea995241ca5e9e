import {
  coveredGameResponseSchema,
  gameDayResponseSchema,
  gameDetailsResponseSchema,
  type CoveredGameResponse,
  type GameDayResponse,
  type GameDetailsResponse,
} from '@freshice/api-contract';
import { Controller, Get, Header, Param, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { PUBLIC_CACHE_CONTROL } from '../http/cache-policy.ts';
import { CachedJson } from '../http/cached-json.decorator.ts';
import {
  gameDayQuerySchema,
  gamePathSchema,
  type GameDayQuery,
  type GamePath,
} from '../http/request-schemas.ts';
import { GamesService } from './games.service.ts';

@Controller('games')
export class GamesController {
  constructor(private readonly gamesService: GamesService) {}

  @Get()
  @Header('cache-control', PUBLIC_CACHE_CONTROL)
  @ApiOperation({ summary: 'List the games of a league day, without results' })
  @CachedJson(gameDayResponseSchema)
  getGameDay(@Query({ schema: gameDayQuerySchema }) query: GameDayQuery): Promise<GameDayResponse> {
    return this.gamesService.getGameDay(query.league, query.day);
  }

  @Get(':league/:id/covered')
  @Header('cache-control', PUBLIC_CACHE_CONTROL)
  @ApiOperation({ summary: 'Get one game without its result' })
  @CachedJson(coveredGameResponseSchema)
  getCoveredGame(@Param({ schema: gamePathSchema }) path: GamePath): Promise<CoveredGameResponse> {
    return this.gamesService.getCoveredGame(path.league, path.id);
  }

  /** A CDN may keep the result. The phone's HTTP cache must not, as it would outlive "Cover again". */
  @Get(':league/:id')
  @Header('cache-control', 'no-store')
  @Header('cdn-cache-control', PUBLIC_CACHE_CONTROL)
  @ApiOperation({ summary: 'Get one game with its result' })
  @CachedJson(gameDetailsResponseSchema)
  getGameDetails(@Param({ schema: gamePathSchema }) path: GamePath): Promise<GameDetailsResponse> {
    return this.gamesService.getGameDetails(path.league, path.id);
  }
}
