import { execFileSync } from 'node:child_process';
import { userInfo } from 'node:os';
import { runCommand } from '../server/src/commands/runCommand';
import { migrateDatabase } from '../server/src/database/migrate';
import { createTemporaryDatabase } from './server/temporaryDatabase';

const OUTPUT_FILE = 'server/src/database/schema.ts';

// Matches the type parsers in server/src/database/connection.ts.
const TYPE_MAPPING = { timestamptz: 'string', date: 'string', int8: 'number' };

await runCommand(async () => {
  const database = await createTemporaryDatabase(migrateDatabase);
  try {
    const codegenArguments = [
      '--dialect=postgres',
      '--camel-case',
      `--url=${database.url}`,
      `--out-file=${OUTPUT_FILE}`,
      `--type-mapping=${JSON.stringify(TYPE_MAPPING)}`,
      '--include-pattern=public.*',
      '--exclude-pattern=public.(spatial_ref_sys|geography_columns|geometry_columns)',
    ];
    const env = { PGUSER: userInfo().username, ...process.env };
    execFileSync('kysely-codegen', codegenArguments, { stdio: 'inherit', env });
    execFileSync('prettier', ['--write', OUTPUT_FILE]);
  } finally {
    await database.drop();
  }
});
