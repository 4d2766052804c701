import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@traction/core/api/accounts';
import { signIdentityToken } from '../../../../dev/server/standIns/auth';
import { followAthlete, postWorkout } from '../../../../test/support/community';
import { requestEmailCode } from '../../../../test/support/emailCodes';
import { createAttendee, createTestEvent } from '../../../../test/support/events';
import { createJpeg } from '../../../../test/support/photos';
import { createValidatedRecord } from '../../../../test/support/records';

/** Appears in every private text of the athlete. */
export const PRIVATE_MARKER = 'private-marker';

/** Tables that never hold an athlete's data. Every other table needs a row from `createPersonalData`. */
export const IMPERSONAL_TABLES = [
  'imported_features',
  'kysely_migration',
  'kysely_migration_lock',
  'notices',
  'spatial_ref_sys',
  'town_names',
  'towns',
];

export async function listTables(server) {
  const { rows } = await server.context.pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  return rows.map(row => row.tablename).filter(table => !IMPERSONAL_TABLES.includes(table));
}

export async function readTableText(server, table) {
  const { rows } = await server.context.pool.query(
    `select string_agg(stored::text, '') as text from ${table} stored`,
  );
  return rows[0].text ?? '';
}

function insertRemainingRows(server, { userId, otherId, placeId, eventId, mediaId }) {
  return server.context.pool.query(`
    insert into blocks values ('${userId}', '${otherId}'), ('${otherId}', '${userId}');
    insert into check_ins values (gen_random_uuid(), '${userId}', '${placeId}', now());
    insert into content_reports (reporter_id, kind, target_id, author_id, excerpt, category) values
      ('${otherId}', 'athlete', '${userId}', '${userId}', '${PRIVATE_MARKER}', 'harassment'),
      ('${userId}', 'athlete', '${otherId}', '${otherId}', '', 'harassment');
    insert into corrections (place_id, user_id, kind, note) values ('${placeId}', '${userId}', 'gone', '${PRIVATE_MARKER}');
    insert into custom_exercises values ('${userId}', gen_random_uuid(), '${PRIVATE_MARKER} exercise', 'Static', 'reps', 0, null, '', false, now());
    insert into custom_plans values ('${userId}', gen_random_uuid(), '${PRIVATE_MARKER} plan', 'beginner', 3, '[[]]', '{}', now());
    insert into deleted_plans values ('${userId}', gen_random_uuid());
    insert into deleted_session_imports values ('${userId}', gen_random_uuid());
    insert into deleted_sessions values ('${userId}', gen_random_uuid(), 1);
    insert into devices (auth_token_hash, platform, token) select token_hash, 'ios', '${PRIVATE_MARKER}' from auth_tokens where user_id = '${userId}';
    insert into equipment_votes (place_id, user_id, equipment, present) values ('${placeId}', '${userId}', 'rings', true);
    insert into favorites values ('${userId}', '${placeId}');
    insert into moderation_log (moderator_id, queue, target_id, action, reason) values
      ('${otherId}', 'accounts', '${userId}', 'suspend', '${PRIVATE_MARKER}'),
      ('${userId}', 'places', '${placeId}', 'approve', null);
    insert into photos (place_id, user_id, media_id) values ('${placeId}', '${userId}', '${mediaId}');
    insert into plan_selections values ('${userId}', null, now());
    insert into push_settings values ('${userId}');
    insert into reactions select id, user_id, 'fire' from activities where user_id = '${userId}';
    insert into reports (place_id, user_id, kind, note) values ('${placeId}', '${userId}', 'other', '${PRIVATE_MARKER}');
    insert into review_deletions values ('${userId}', '${placeId}', now());
    insert into reviews values (gen_random_uuid(), '${placeId}', '${userId}', 4, 'Solid bars');
    insert into saved_loads values ('${userId}', 'dip', 10, now());
    insert into seat_alerts values ('${eventId}', '${userId}');
    insert into store_purchases values ('google', 'purchase-token', 'purchase-token', '${userId}', 'monthly', now(), null, false, now());
  `);
}

/** Creates an athlete who has a row in every table that can hold personal data. */
export async function createPersonalData(server) {
  const athlete = await server.createAthlete({ displayName: PRIVATE_MARKER });
  const [friend, other] = await Promise.all([server.createAthlete(), server.createAthlete()]);
  const { id: placeId } = await server.insertPlace({ createdBy: athlete.id });
  const idToken = await signIdentityToken('apple', { sub: randomUUID() });

  await athlete.call(accountRoutes.linkProvider, {
    params: { provider: 'apple' },
    body: { idToken, authorizationCode: 'code' },
  });
  await athlete.call(accountRoutes.linkEmail, {
    body: await requestEmailCode(server, `${PRIVATE_MARKER}@example.org`),
  });
  await followAthlete(athlete, friend);
  await followAthlete(friend, athlete);
  await postWorkout(athlete, { title: PRIVATE_MARKER, placeId });
  await createValidatedRecord(server, athlete, { placeId });
  const { event } = await createTestEvent(server, { organizer: athlete, placeId });
  await createAttendee(server, event);
  const mediaId = await athlete.upload(await createJpeg());
  await insertRemainingRows(server, {
    userId: athlete.id,
    otherId: other.id,
    placeId,
    eventId: event.id,
    mediaId,
  });
  await server.runJobs();
  return athlete;
}
