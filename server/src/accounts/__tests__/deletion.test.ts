import { readdir } from 'node:fs/promises';
import { accountRoutes } from '@traction/core/api/accounts';
import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createPersonalData, listTables, PRIVATE_MARKER, readTableText } from './personalData';

const server = setUpTestServer();

let athlete;
let emptyTablesBeforeDeletion;
let filesBeforeDeletion;

async function findTablesMatching(pattern) {
  const tables = await listTables(server);
  const texts = await Promise.all(tables.map(table => readTableText(server, table)));
  return tables.filter((_, index) => pattern.test(texts[index]));
}

async function listMediaFiles() {
  const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile());
}

beforeAll(async () => {
  athlete = await createPersonalData(server);
  emptyTablesBeforeDeletion = await findTablesMatching(/^$/);
  filesBeforeDeletion = await listMediaFiles();
  await athlete.call(accountRoutes.deleteAccount);
  await server.runJobs();
});

test('the fixture fills every table, so a new table must be added to it', () => {
  expect(emptyTablesBeforeDeletion).toEqual([]);
});

test("no table keeps the athlete's id, identity or private text", async () => {
  expect(
    await findTablesMatching(new RegExp([athlete.id, athlete.subject, PRIVATE_MARKER].join('|'))),
  ).toEqual([]);
});

test('the media store is emptied', async () => {
  expect(filesBeforeDeletion).not.toEqual([]);
  expect(await listMediaFiles()).toEqual([]);
});

test.each([
  ['reviews', { userId: null, text: 'Solid bars' }],
  ['equipmentVotes', { userId: null, present: true }],
  ['places', { createdBy: null, ratingCount: 1 }],
  ['events', { organizerId: null, status: 'cancelled' }],
])('%s stay without an author', async (table, expectedRow) => {
  expect(await server.db.selectFrom(table).selectAll().execute()).toMatchObject([expectedRow]);
});

test('the Apple token is revoked', () => {
  expect(server.standIns.accounts.revokedAppleTokens).toEqual(['refresh-code']);
});
