import { DataSource } from 'typeorm';
import { describe, expect, it } from 'vitest';
import { startTestServer } from './support/test-server.ts';

describe('migrations', () => {
  it('create the schema that the entities declare', async () => {
    const { app } = await startTestServer();
    const { upQueries } = await app.get(DataSource).driver.createSchemaBuilder().log();
    expect(upQueries.map(({ query }) => query)).toEqual([]);
  });

  it('can be reverted', async () => {
    const { app, database } = await startTestServer();
    const dataSource = app.get(DataSource);

    for (let count = 0; count < dataSource.migrations.length; count++)
      await dataSource.undoLastMigration();

    const tables = await database.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
    );
    expect(tables).toEqual([{ tablename: 'migrations' }]);
  });
});
