import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { buildDatabaseUrl, dropDatabase, runAsAdmin } from '../../dev/server/databases';
import { runWithPool } from '../../server/src/commands/withPool';
import { compareRows, selectTextRows } from './check';

const DOCUMENT_URL = new URL('../../docs/backup.md', import.meta.url);

const SCHEMAS = `('public', 'graphile_worker')`;

const CATALOG_QUERIES = [
  `select sequencename, last_value from pg_sequences where schemaname in ${SCHEMAS}`,
  `select indexdef from pg_indexes where schemaname in ${SCHEMAS}`,
  'select pg_get_triggerdef(oid), tgenabled from pg_trigger where not tgisinternal',
];

async function readDocumentedScripts() {
  const document = await readFile(DOCUMENT_URL, 'utf8');
  return [...document.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => script);
}

function runScript(script, backupDirectory, { databaseUrl, mediaDirectory }) {
  const env = {
    ...process.env,
    BACKUP_DIRECTORY: backupDirectory,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
  };
  return promisify(execFile)('sh', ['-ec', script], { env });
}

function listDatabaseRows({ databaseUrl }) {
  return runWithPool(databaseUrl, async pool => {
    const tableQueries = await selectTextRows(
      pool,
      `select format('select %2$L, stored::text from %1$I.%2$I as stored', schemaname, tablename)
      from pg_tables where schemaname in ${SCHEMAS} and tablename <> 'spatial_ref_sys'`,
    );
    const rowLists = [];
    for (const query of [...tableQueries, ...CATALOG_QUERIES]) {
      rowLists.push(await selectTextRows(pool, query));
    }
    return rowLists.flat();
  });
}

async function listFileHashes({ mediaDirectory }) {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  const rows = [];
  for (const { parentPath, name } of entries.filter(entry => entry.isFile())) {
    const path = join(parentPath, name);
    rows.push(`${relative(mediaDirectory, path)},${hash('sha256', await readFile(path))}`);
  }
  return rows;
}

/** Runs the commands of docs/backup.md on `original`, then compares the restored copy with it. */
export async function checkBackup(original, workDirectory) {
  const [backupScript, restoreScript] = await readDocumentedScripts();
  const backupDirectory = join(workDirectory, 'backup');
  const databaseName = `${original.databaseName}_restored`;
  const copy = {
    databaseUrl: buildDatabaseUrl(databaseName),
    mediaDirectory: join(workDirectory, 'restored-media'),
  };

  await runScript(backupScript, backupDirectory, original);
  await runAsAdmin(admin => admin.query(`create database ${databaseName}`));
  try {
    await runScript(restoreScript, backupDirectory, copy);
    return [
      compareRows('restored rows', await listDatabaseRows(original), await listDatabaseRows(copy)),
      compareRows('restored files', await listFileHashes(original), await listFileHashes(copy)),
    ];
  } finally {
    await runAsAdmin(admin => dropDatabase(admin, databaseName));
  }
}
