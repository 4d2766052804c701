import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { PlaceFileError, type PlaceFile } from '@traction/core/placeFiles/placeFile';
import { readPlaceFile } from '@traction/core/placeFiles/readPlaceFile';
import { OperatorError } from '../commands/runCommand';
import { runWithPool } from '../commands/withPool';
import { createDatabase } from '../database/connection';
import { getErrorCode } from '../database/errors';
import { formatReport } from './formatReport';
import { importPlaces } from './importPlaces';

const TOO_LARGE_MESSAGE = 'The file is too large. Export one country at a time.';
const READ_ERROR_MESSAGES: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a directory.',
  EACCES: 'The file is not readable.',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'The file is not UTF-8 text. Save it as UTF-8, uncompressed.',
  ERR_FS_FILE_TOO_LARGE: TOO_LARGE_MESSAGE,
  ERR_STRING_TOO_LONG: TOO_LARGE_MESSAGE,
};

export async function loadPlaceFile(path: string): Promise<PlaceFile> {
  try {
    return readPlaceFile(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
  } catch (error) {
    const message =
      error instanceof PlaceFileError ? error.message : READ_ERROR_MESSAGES[getErrorCode(error)];
    if (!message) throw error;
    throw new OperatorError(`${path}: ${message} Nothing was imported.`);
  }
}

function printProgress(matchedSiteCount: number, siteCount: number): void {
  console.log(`Located ${matchedSiteCount} of ${siteCount} places`);
  if (matchedSiteCount === siteCount) console.log('Writing…');
}

/** Imports the file named on the command line. The file is validated before any connection. */
export async function runImportCommand(getDatabaseUrl: () => Promise<string>): Promise<void> {
  const [path, ...extraArguments] = process.argv.slice(2);
  if (!path || extraArguments.length > 0) {
    throw new OperatorError('Usage: npm run places:import -- FILE (see docs/importing-parks.md)');
  }
  // npm runs a script in its package's directory, and puts the caller's directory in INIT_CWD.
  const file = await loadPlaceFile(resolve(process.env.INIT_CWD ?? '.', path));
  console.log(`Read ${path}. Preparing the database…`);
  const report = await runWithPool(await getDatabaseUrl(), pool =>
    importPlaces(createDatabase(pool), file, printProgress),
  );
  console.log(formatReport(report));
}
