import { DataSource } from 'typeorm';
import { describeError } from '../describe-error.ts';
import { CONNECT_TIMEOUT_MS, runWithAdvisoryLock } from './advisory-lock.ts';
import { BroadcastEntity } from './entities/broadcast.entity.ts';
import { GameEventEntity } from './entities/game-event.entity.ts';
import { GameEntity } from './entities/game.entity.ts';
import { PlayerLineEntity } from './entities/player-line.entity.ts';
import {
  LeagueSyncEntity,
  SeasonSyncEntity,
  StandingsSyncEntity,
} from './entities/sync-state.entity.ts';
import { TeamGameStatsEntity } from './entities/team-game-stats.entity.ts';
import { TeamStandingEntity } from './entities/team-standing.entity.ts';
import { TeamEntity } from './entities/team.entity.ts';
import { CoveredVideoEntity, GoalVideoEntity } from './entities/video.entity.ts';
import { CreateSchema1799400000000 } from './migrations/1799400000000-create-schema.ts';

/** Shorter than the app's request timeout, so that an unresponsive database gives 503. */
const QUERY_TIMEOUT_MS = 10_000;

function createDataSource(databaseUrl: string): DataSource {
  return new DataSource({
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: { query_timeout: QUERY_TIMEOUT_MS },
    entities: [
      BroadcastEntity,
      CoveredVideoEntity,
      GameEntity,
      GameEventEntity,
      GoalVideoEntity,
      LeagueSyncEntity,
      PlayerLineEntity,
      SeasonSyncEntity,
      StandingsSyncEntity,
      TeamEntity,
      TeamGameStatsEntity,
      TeamStandingEntity,
    ],
    migrations: [CreateSchema1799400000000],
    migrationsRun: true,
  });
}

/** Connects and runs pending migrations. Instances that start together migrate one at a time. */
export async function openDatabase(databaseUrl: string): Promise<DataSource> {
  try {
    return await runWithAdvisoryLock({ databaseUrl, lockName: 'migrations' }, () =>
      createDataSource(databaseUrl).initialize(),
    );
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    throw new Error(
      `Cannot open the database at DATABASE_URL (${host}${pathname}): ${describeError(error)}`,
      { cause: error },
    );
  }
}
