import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import type { DB } from './schema';
import { toIsoTime } from './timestamps';

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

export const CONNECTION_TIMEOUT_MS = 5000;

// pg takes its default role from $USER, which services and containers often leave unset.
pg.defaults.user ??= userInfo().username;

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toIsoTime);
typeParsers.setTypeParser(pg.types.builtins.DATE, text => text);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, logger: Logger, maxConnections = 4): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    options: '-c jit=off -c timezone=UTC',
    types: typeParsers,
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
