import type { PoolConfig } from 'pg';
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

/** Both timeouts are shorter than the app's, so that an unresponsive database gives 503. */
const POOL_LIMITS: PoolConfig = {
  statement_timeout: 10_000,
  query_timeout: 12_000,
  // After a failover, a connection can stop answering without being closed. This replaces it.
  maxLifetimeSeconds: 60,
};

function createDataSource(databaseUrl: string, poolLimits: PoolConfig = {}): DataSource {
  return new DataSource({
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: poolLimits,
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
  });
}

/** Uses a pool without limits, because a migration can take minutes. */
async function runMigrations(databaseUrl: string): Promise<void> {
  const dataSource = await createDataSource(databaseUrl).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
}

/** Runs pending migrations and connects. Instances that start together migrate one at a time. */
export async function openDatabase(databaseUrl: string): Promise<DataSource> {
  try {
    const lockOptions = { databaseUrl, lockName: 'migrations' };
    await runWithAdvisoryLock(lockOptions, () => runMigrations(databaseUrl));
    return await createDataSource(databaseUrl, POOL_LIMITS).initialize();
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    throw new Error(
      `Cannot open the database at DATABASE_URL (${host}${pathname}): ${describeError(error)}`,
      { cause: error },
    );
  }
}
