import { MAX_QUEUE_COUNT, moderationRoutes } from '@traction/core/api/moderation';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function getSummary() {
  const moderator = await server.createAthlete();
  await server.updateUser(moderator.id, { role: 'moderator' });
  return moderator.call(moderationRoutes.getSummary);
}

test('stops counting a queue at MAX_QUEUE_COUNT', async () => {
  await sql`
    insert into places (type, name, lat, lon)
    select 'park', '', 0, 0 from generate_series(0, ${MAX_QUEUE_COUNT}::integer)`.execute(
    server.db,
  );

  expect((await getSummary()).places).toBe(MAX_QUEUE_COUNT);
});

test('counts several content reports of one target once', async () => {
  await sql`
    insert into content_reports (kind, target_id, category)
    select 'review', md5(target)::uuid, 'spam' from unnest(array['a', 'a', 'b']) target`.execute(
    server.db,
  );

  expect((await getSummary()).contentReports).toBe(2);
});
