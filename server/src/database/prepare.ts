import type { Pool } from 'pg';
import { MODULES } from '../modules';
import { migrateDatabase } from './migrate';

/** Brings a database to the state that this release expects: schema, then reference data. */
export async function prepareDatabase(pool: Pool): Promise<void> {
  await migrateDatabase(pool);
  for (const module of MODULES) await module.loadReferenceData?.(pool);
}
