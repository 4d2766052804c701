import pg from 'pg';
import { runWithPool } from '../../server/src/commands/withPool';
import { prepareDatabase } from '../../server/src/database/prepare';

const DEV_DATABASE_NAME = 'traction_dev';

/** Takes only the server's address from DATABASE_URL, so its database is never touched. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function runAsAdmin<Result>(operation: (pool: pg.Pool) => Promise<Result>): Promise<Result> {
  return runWithPool(buildDatabaseUrl('postgres'), operation);
}

export async function hasDatabase(admin: pg.Pool, databaseName: string): Promise<boolean> {
  const { rowCount } = await admin.query('select from pg_database where datname = $1', [
    databaseName,
  ]);
  return rowCount === 1;
}

export async function dropDatabase(admin: pg.Pool, databaseName: string): Promise<void> {
  await admin.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}

/** Creates and migrates the dev database, and returns its URL. */
export async function prepareDevDatabase(): Promise<string> {
  await runAsAdmin(async admin => {
    if (await hasDatabase(admin, DEV_DATABASE_NAME)) return;
    await admin.query(`create database ${DEV_DATABASE_NAME}`);
  });
  const databaseUrl = buildDatabaseUrl(DEV_DATABASE_NAME);
  await runWithPool(databaseUrl, prepareDatabase);
  return databaseUrl;
}
