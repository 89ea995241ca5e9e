import { standingsResponseSchema, type StandingsResponse } from '@freshice/api-contract';
import { Controller, Get, Header, Query, UseInterceptors } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { PUBLIC_CACHE_CONTROL } from '../http/cache-policy.ts';
import { standingsQuerySchema, type StandingsQuery } from '../http/request-schemas.ts';
import { ResponseCacheInterceptor } from '../http/response-cache.interceptor.ts';
import { StandingsService } from './standings.service.ts';

@Controller('standings')
@UseInterceptors(ResponseCacheInterceptor)
export class StandingsController {
  constructor(private readonly standingsService: StandingsService) {}

  @Get()
  @Header('cache-control', PUBLIC_CACHE_CONTROL)
  @ApiOperation({ summary: 'Get the league table after the games of a date' })
  @ApiOkResponse({ standardSchema: standingsResponseSchema })
  getStandings(
    @Query({ schema: standingsQuerySchema }) query: StandingsQuery,
  ): Promise<StandingsResponse> {
    return this.standingsService.getStandings(query.league, query.asOf);
  }
}
