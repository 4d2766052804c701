import { readdirSync, readFileSync } from 'node:fs';
import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Pool } from 'pg';
import { createDatabase } from './connection';

const MIGRATIONS_DIRECTORY = new URL('../migrations/', import.meta.url);

interface MigrationFile {
  name: string;
  text: string;
}

export function readMigrationFiles(): MigrationFile[] {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter(name => name.endsWith('.sql'))
    .sort()
    .map(name => ({ name, text: readFileSync(new URL(name, MIGRATIONS_DIRECTORY), 'utf8') }));
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const { name, text } of readMigrationFiles()) {
    migrations[name] = { up: async db => void (await sql.raw(text).execute(db)) };
  }
  return migrations;
}

export async function migrateDatabase(pool: Pool): Promise<void> {
  await runMigrations({ pgPool: pool });
  const migrator = new Migrator({
    db: createDatabase(pool).withoutPlugins(),
    provider: { getMigrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
