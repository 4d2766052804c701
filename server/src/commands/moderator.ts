import { createDatabase } from '../database/connection';
import { runModeratorCommand } from '../moderation/moderators';
import { readDatabaseUrl } from '../settings';
import { runCommand } from './runCommand';
import { runWithPool } from './withPool';

await runCommand(async () => {
  const output = await runWithPool(readDatabaseUrl(process.env), pool =>
    runModeratorCommand(createDatabase(pool), process.argv.slice(2)),
  );
  console.log(output);
});
