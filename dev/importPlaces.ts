import { runCommand } from '../server/src/commands/runCommand';
import { runImportCommand } from '../server/src/placeImport/importCommand';
import { prepareDevDatabase } from './server/databases';

await runCommand(() => runImportCommand(prepareDevDatabase));
