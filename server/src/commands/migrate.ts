import { prepareDatabase } from '../database/prepare';
import { readDatabaseUrl } from '../settings';
import { runCommand } from './runCommand';
import { runWithPool } from './withPool';

await runCommand(async () => {
  await runWithPool(readDatabaseUrl(process.env), prepareDatabase);
  console.log('The database is up to date.');
});
