import { accountRoutes } from '@traction/core/api/accounts';
import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createPersonalData, PRIVATE_MARKER } from './personalData';

// Credentials, tombstones, derived rows and the moderators' own log.
const UNEXPORTED_TABLES = [
  'authTokens',
  'boardEntries',
  'deletedPlans',
  'deletedSessionImports',
  'deletedSessions',
  'moderationLog',
  'reviewDeletions',
  'sessionRevisions',
];

const server = setUpTestServer();

let exportedData;

beforeAll(async () => {
  exportedData = await (await createPersonalData(server)).call(accountRoutes.exportAccount);
});

test('holds every table that references an athlete', async () => {
  const { rows } = await server.context.pool.query(
    `select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`,
  );
  const tables = rows.map(({ name }) =>
    name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()),
  );

  expect(tables.filter(table => !exportedData[table]?.length).sort()).toEqual(UNEXPORTED_TABLES);
});

test("holds the athlete's own exercises and plans", () => {
  expect(exportedData).toMatchObject({
    customExercises: [{ name: `${PRIVATE_MARKER} exercise` }],
    customPlans: [{ name: `${PRIVATE_MARKER} plan` }],
  });
});

test('holds no Apple refresh token and no purchase token', () => {
  expect(JSON.stringify(exportedData)).not.toMatch(/refresh-code|purchase-token/);
});

test('does not name the author of reported content, since a photo shows none', () => {
  expect(exportedData.contentReports[0]).not.toHaveProperty('authorId');
});
