import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Relative to the project root, because Jest has no import.meta.
const FIXTURES_DIRECTORY = 'test/fixtures';

/** The directories that `npm run fixtures:capture` has written, one for each release. */
export function listReleases() {
  return readdirSync(FIXTURES_DIRECTORY).filter(name => name.startsWith('release-'));
}

export function readDatabaseDump(release) {
  return readFileSync(join(FIXTURES_DIRECTORY, release, 'database.sql'), 'utf8');
}

export function readPhoneSample(release) {
  return JSON.parse(readFileSync(join(FIXTURES_DIRECTORY, release, 'phone.json'), 'utf8'));
}

/** Decodes the values whose key contains `keyPart`, without the app's schemas. */
export function listStoredValues({ items }, keyPart) {
  return Object.keys(items)
    .filter(key => key.includes(keyPart))
    .map(key => JSON.parse(items[key]).data);
}

export function listStoredQueueEntries(sample) {
  return listStoredValues(sample, '/queue/').sort((a, b) => a.sequence - b.sequence);
}

export function listStoredSessions(sample) {
  return listStoredValues(sample, '/history/chunk/')
    .flat()
    .flatMap(item => item.session ?? []);
}

export function sortById(items) {
  return [...items].sort((a, b) => a.id.localeCompare(b.id));
}
