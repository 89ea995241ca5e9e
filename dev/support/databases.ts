import { describeError, parseConfig } from '@freshice/server';
import { randomUUID } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 5_000;

/** Returns the URL of `databaseName` on the DATABASE_URL server. */
function buildDatabaseUrl(databaseName: string): string {
  const { databaseUrl } = parseConfig({
    DATABASE_URL: process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL,
  });
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(sql: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port}: ${describeError(error)}. Set DATABASE_URL to a running server, with a role that has CREATEDB.`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

/**
 * Creates `databaseName` unless it exists, and returns its URL. Stand-in games never go into the
 * database that DATABASE_URL names, where the production server could serve them.
 */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0)
    await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  return buildDatabaseUrl(databaseName);
}

export async function runWithTemporaryDatabase<Result>(
  action: (databaseUrl: string) => Promise<Result>,
): Promise<Result> {
  const databaseName = `freshice_temporary_${randomUUID()}`;
  const databaseUrl = await ensureDatabase(databaseName);
  try {
    return await action(databaseUrl);
  } finally {
    await runMaintenanceQuery(`DROP DATABASE ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
  }
}
