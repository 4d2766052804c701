import { prepareDatabase } from '../database/prepare';
import { runImportCommand } from '../placeImport/importCommand';
import { readDatabaseUrl } from '../settings';
import { runCommand } from './runCommand';
import { runWithPool } from './withPool';

async function prepareOperatorDatabase(): Promise<string> {
  const databaseUrl = readDatabaseUrl(process.env);
  await runWithPool(databaseUrl, prepareDatabase);
  return databaseUrl;
}

await runCommand(() => runImportCommand(prepareOperatorDatabase));
