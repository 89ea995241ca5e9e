import { Module, StandardSchemaValidationPipe, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { TerminusModule } from '@nestjs/terminus';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Clock } from './clock.ts';
import { SERVER_CONFIG, type ServerConfig } from './config/server-config.ts';
import { openDatabase } from './database/data-source.ts';
import type { LeagueFeed } from './feeds/league-feed.ts';
import { CoveredGamesRepository } from './games/covered-games.repository.ts';
import { GameResultsRepository } from './games/game-results.repository.ts';
import { GamesController } from './games/games.controller.ts';
import { GamesService } from './games/games.service.ts';
import { HealthController } from './health/health.controller.ts';
import { SyncHealthIndicator } from './health/sync.health-indicator.ts';
import { ApiExceptionFilter } from './http/api-exception.filter.ts';
import { ResponseCache } from './http/response-cache.ts';
import { AppAssociationController } from './links/app-association.controller.ts';
import { LinkPageController } from './links/link-page.controller.ts';
import { StandingsController } from './standings/standings.controller.ts';
import { StandingsRepository } from './standings/standings.repository.ts';
import { StandingsService } from './standings/standings.service.ts';
import { LEAGUE_FEEDS } from './sync/league-lock.ts';
import { SYNC_PROVIDERS } from './sync/sync.providers.ts';

export interface AppOptions {
  config: ServerConfig;
  leagueFeeds: LeagueFeed[];
  /** Defaults to the system clock. */
  clock?: Clock;
}

@Module({
  imports: [ScheduleModule.forRoot(), TerminusModule],
  controllers: [
    GamesController,
    StandingsController,
    LinkPageController,
    AppAssociationController,
    HealthController,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
    { provide: APP_PIPE, useClass: StandardSchemaValidationPipe },
    CoveredGamesRepository,
    GameResultsRepository,
    GamesService,
    ResponseCache,
    StandingsRepository,
    StandingsService,
    SyncHealthIndicator,
    ...SYNC_PROVIDERS,
  ],
})
// eslint-disable-next-line @typescript-eslint/no-extraneous-class -- Nest requires a module class.
export class AppModule {
  static register({ config, leagueFeeds, clock = Date }: AppOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => ({ toRetry: () => false }),
          dataSourceFactory: () => openDatabase(config.databaseUrl),
        }),
      ],
      providers: [
        { provide: SERVER_CONFIG, useValue: config },
        { provide: LEAGUE_FEEDS, useValue: leagueFeeds },
        { provide: Clock, useValue: clock },
      ],
    };
  }
}
