import type { Pool } from 'pg';
import type { Adapters } from './adapters';
import { createCallerCache, type CallerCache } from './auth/callerCache';
import { createDatabase, createPool, type Database } from './database/connection';
import { createListener, type Listener } from './database/listener';
import { createLogger, type Logger } from './logger';
import type { Settings } from './settings';

/** Everything that a route handler or a job can reach. */
export interface Context {
  settings: Settings;
  adapters: Adapters;
  logger: Logger;
  pool: Pool;
  db: Database;
  listener: Listener;
  callers: CallerCache;
}

export interface ContextOptions {
  settings: Settings;
  adapters: Adapters;
  logger?: Logger;
}

export function createContext(options: ContextOptions): Context {
  const { settings, adapters, logger = createLogger(settings.logLevel) } = options;
  const pool = createPool(settings.databaseUrl, logger, settings.databasePoolSize);
  const db = createDatabase(pool);
  const listener = createListener(settings.databaseUrl, logger);
  return {
    settings,
    adapters,
    logger,
    pool,
    db,
    listener,
    callers: createCallerCache(pool, listener),
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.listener.stop();
  await context.pool.end();
}
