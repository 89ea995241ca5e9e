import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { describeError } from '../../src/describe-error.ts';

const SERVER_URL =
  process.env.DATABASE_URL?.trim() || 'postgres://postgres:postgres@localhost:5432/postgres';

function buildDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function connect(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `The server tests need PostgreSQL at ${new URL(databaseUrl).host}. ` +
        `Start it or set DATABASE_URL: ${describeError(error)}`,
    );
  }
  return client;
}

async function runQuery(databaseUrl, sql) {
  const client = await connect(databaseUrl);
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Uses the maintenance database, so the database that DATABASE_URL names need not exist. */
export function runAdminQuery(sql) {
  return runQuery(buildDatabaseUrl('postgres'), sql);
}

/** Creates an empty database that is dropped after the current test. */
export async function createTestDatabase() {
  const name = `freshice_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE template0`);
  onTestFinished(() => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`));
  const url = buildDatabaseUrl(name);
  return { name, url, query: (sql) => runQuery(url, sql) };
}

/** Blocks every query on the table until the returned function is called. */
export async function lockTable(database, tableName) {
  const client = await connect(database.url);
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);
  return () => client.query('COMMIT');
}

/** `lockType` is `relation` for a table lock, or `advisory`. */
export async function waitForBlockedQuery(database, lockType) {
  const sql = `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = '${lockType}'`;
  await expect.poll(() => database.query(sql)).not.toEqual([]);
}
