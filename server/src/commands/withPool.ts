import type { Pool } from 'pg';
import { createPool } from '../database/connection';
import { createLogger } from '../logger';

/** Runs `operation` with a pool that is closed afterwards. */
export async function runWithPool<Result>(
  databaseUrl: string,
  operation: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl, createLogger('error'));
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}
