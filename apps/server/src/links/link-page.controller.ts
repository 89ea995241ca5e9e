import { Controller, Get, Header, Inject, Param, UseFilters } from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.ts';
import { GamesService } from '../games/games.service.ts';
import { PUBLIC_CACHE_CONTROL } from '../http/cache-policy.ts';
import { gamePathSchema, type GamePath } from '../http/request-schemas.ts';
import { HTML_CONTENT_TYPE, LinkPageExceptionFilter } from './link-page-exception.filter.ts';
import { renderLinkPage } from './render-link-page.ts';

@Controller('game')
@UseFilters(LinkPageExceptionFilter)
export class LinkPageController {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly gamesService: GamesService,
  ) {}

  @Get(':league/:id')
  @Header('content-type', HTML_CONTENT_TYPE)
  @Header('cache-control', PUBLIC_CACHE_CONTROL)
  @ApiOperation({ summary: 'Show the page behind a shared link' })
  @ApiProduces('text/html')
  async getLinkPage(@Param({ schema: gamePathSchema }) { league, id }: GamePath): Promise<string> {
    return renderLinkPage(
      await this.gamesService.getCoveredGame(league, id),
      this.config.publicUrl,
    );
  }
}
