import { hash, randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import { runWithPool } from '../../server/src/commands/withPool';
import { readMigrationFiles } from '../../server/src/database/migrate';
import { buildDatabaseUrl, dropDatabase, hasDatabase, runAsAdmin } from './databases';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

type Initializer = (pool: Pool) => Promise<void>;

/** Builds the template once per set of migrations, under a lock shared by parallel test files. */
async function ensureTemplate(admin: Pool, initialize: Initializer): Promise<string> {
  const fingerprint = hash('sha256', JSON.stringify([initialize.name, readMigrationFiles()]));
  const templateName = `traction_test_template_${fingerprint.slice(0, 12)}`;
  const lockConnection = await admin.connect();
  try {
    await lockConnection.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    if (!(await hasDatabase(admin, templateName))) {
      const draftName = `${templateName}_draft`;
      await dropDatabase(admin, draftName);
      await admin.query(`create database ${draftName}`);
      await runWithPool(buildDatabaseUrl(draftName), initialize);
      await admin.query(`alter database ${draftName} rename to ${templateName}`);
    }
  } finally {
    lockConnection.release(true);
  }
  return templateName;
}

/** Creates a `traction_test_*` database, as `initialize` leaves an empty one. */
export async function createTemporaryDatabase(initialize: Initializer): Promise<TemporaryDatabase> {
  const name = `traction_test_${randomBytes(6).toString('hex')}`;
  await runAsAdmin(async admin => {
    await admin.query(
      `create database ${name} template ${await ensureTemplate(admin, initialize)}`,
    );
  });
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => runAsAdmin(admin => dropDatabase(admin, name)),
  };
}
