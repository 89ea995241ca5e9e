import { standingsResponseSchema, type StandingsResponse } from '@freshice/api-contract';
import { Controller, Get, Header, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { PUBLIC_CACHE_CONTROL } from '../http/cache-policy.ts';
import { CachedJson } from '../http/cached-json.decorator.ts';
import { standingsQuerySchema, type StandingsQuery } from '../http/request-schemas.ts';
import { StandingsService } from './standings.service.ts';

@Controller('standings')
export class StandingsController {
  constructor(private readonly standingsService: StandingsService) {}

  @Get()
  @Header('cache-control', PUBLIC_CACHE_CONTROL)
  @ApiOperation({ summary: 'Get the league table after the games of a date' })
  @CachedJson(standingsResponseSchema)
  getStandings(
    @Query({ schema: standingsQuerySchema }) query: StandingsQuery,
  ): Promise<StandingsResponse> {
    return this.standingsService.getStandings(query.league, query.asOf);
  }
}
