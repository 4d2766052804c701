import { recordRoutes } from '@traction/core/api/records';
import { userRoutes } from '@traction/core/api/users';
import { DAY_MS } from '@traction/core/duration';
import { expect, test } from 'vitest';
import {
  createPendingRecord,
  createValidatedRecord,
  decideRecord,
  revokeRecord,
} from '../../../../test/support/records';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { deleteRejectedVideosJob } from '../cleanup';

const server = setUpTestServer();

const getXp = async athlete => (await athlete.call(userRoutes.getMe)).xp;

async function listBests(athlete) {
  return (await athlete.call(recordRoutes.listBests, { params: { id: athlete.id } })).items;
}

function listActivities(record) {
  return server.db
    .selectFrom('activities')
    .select('details')
    .where('refId', '=', record.id)
    .execute();
}

async function setUpPendingRecord() {
  const athlete = await server.createAthlete();
  return { athlete, record: await createPendingRecord(server, athlete, { value: 12 }) };
}

test('an approved front lever of 12 s earns Silver', async () => {
  const { athlete, record } = await setUpPendingRecord();

  await decideRecord(server, record);

  expect(await listBests(athlete)).toMatchObject([
    { skillId: 'front-lever', value: 12, tier: 'Silver' },
  ]);
});

test('two simultaneous approvals pay 50 XP once', async () => {
  const { athlete, record } = await setUpPendingRecord();

  const results = await Promise.allSettled([
    decideRecord(server, record),
    decideRecord(server, record),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await getXp(athlete)).toBe(50);
});

test('a lowered record counts and posts its lower value', async () => {
  const { athlete, record } = await setUpPendingRecord();

  await decideRecord(server, record, { decision: 'approve', value: 9 });

  expect(await listBests(athlete)).toMatchObject([{ value: 9, tier: 'Bronze' }]);
  expect(await listActivities(record)).toMatchObject([
    { details: { record: { value: 9, tier: 'Bronze' } } },
  ]);
});

test('hides the reason for a lowering from other athletes', async () => {
  const { record } = await setUpPendingRecord();
  const stranger = await server.createAthlete();

  await decideRecord(server, record, { decision: 'approve', value: 9, reason: 'Hips dropped' });

  expect(await stranger.call(recordRoutes.getRecord, { params: { id: record.id } })).toMatchObject({
    loweringReason: null,
  });
});

test('refuses a value above the claim', async () => {
  const { record } = await setUpPendingRecord();

  await expect(decideRecord(server, record, { decision: 'approve', value: 13 })).rejects.toThrow(
    'value_above_claim',
  );
});

test('a rejected record earns nothing', async () => {
  const { athlete, record } = await setUpPendingRecord();

  await decideRecord(server, record, { decision: 'reject' });

  expect([await getXp(athlete), await listBests(athlete)]).toEqual([0, []]);
});

test.each([
  { body: { decision: 'approve' }, expected: { outcome: 'validated', tier: 'Silver' } },
  {
    body: { decision: 'approve', value: 9, reason: 'Short' },
    expected: { outcome: 'lowered', value: 9, reason: 'Short' },
  },
  {
    body: { decision: 'reject', reason: 'Bent arms' },
    expected: { outcome: 'rejected', reason: 'Bent arms' },
  },
])('notifies the athlete of a $expected.outcome record', async ({ body, expected }) => {
  const { athlete, record } = await setUpPendingRecord();

  await decideRecord(server, record, body);

  const notifications = await server.db
    .selectFrom('notifications')
    .select('payload')
    .where('userId', '=', athlete.id)
    .execute();
  expect(notifications).toMatchObject([{ payload: expected }]);
});

test('a moderator cannot decide on their own record', async () => {
  const moderator = await server.createModerator();
  const { id } = await createPendingRecord(server, moderator);

  const { body } = await moderator.send(recordRoutes.decideRecord, {
    params: { id },
    body: { decision: 'approve' },
  });

  expect(body.code).toBe('own_submission');
});

test('the queue omits the moderator’s own records', async () => {
  const moderator = await server.createModerator();
  const { record } = await setUpPendingRecord();
  await createPendingRecord(server, moderator);

  const { items } = await moderator.call(recordRoutes.listPendingRecords, { query: {} });

  expect(items.at(-1).id).toBe(record.id);
});

test('a revocation restores the previous best', async () => {
  const athlete = await server.createAthlete();
  await createValidatedRecord(server, athlete, { value: 6 });

  await revokeRecord(server, await createValidatedRecord(server, athlete, { value: 30 }));

  expect(await listBests(athlete)).toMatchObject([{ value: 6, tier: 'Bronze' }]);
});

test('a revocation takes back the XP and the feed card', async () => {
  const athlete = await server.createAthlete();
  const record = await createValidatedRecord(server, athlete);

  await revokeRecord(server, record);

  expect([await getXp(athlete), await listActivities(record)]).toEqual([0, []]);
});

test('an approval awards badges, and its revocation takes them back', async () => {
  const athlete = await server.createAthlete();
  const badgesQuery = server.db
    .selectFrom('badges')
    .select('code')
    .where('earnedBy', '=', athlete.id);
  const record = await createValidatedRecord(server, athlete, { value: 30 });
  expect(await badgesQuery.execute()).not.toEqual([]);

  await revokeRecord(server, record);

  expect(await badgesQuery.execute()).toEqual([]);
});

test('the owner reads the reason for a revocation', async () => {
  const athlete = await server.createAthlete();
  const record = await createValidatedRecord(server, athlete);

  await revokeRecord(server, record, 'Edited video');

  expect(await athlete.call(recordRoutes.getRecord, { params: { id: record.id } })).toMatchObject({
    status: 'rejected',
    isRevoked: true,
    rejectReason: 'Edited video',
  });
});

test('refuses to revoke a pending record', async () => {
  const { record } = await setUpPendingRecord();

  await expect(revokeRecord(server, record)).rejects.toThrow('record_not_validated');
});

test.each([
  { decision: 'reject', ageDays: 31, expectedStatus: 'deleted' },
  { decision: 'reject', ageDays: 29, expectedStatus: 'ready' },
  { decision: 'approve', ageDays: 31, expectedStatus: 'ready' },
])(
  'a video is $expectedStatus $ageDays days after decision $decision',
  async ({ decision, ageDays, expectedStatus }) => {
    const { athlete, record } = await setUpPendingRecord();
    await decideRecord(server, record, { decision });
    const decidedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
    await server.db.updateTable('records').set({ decidedAt }).where('id', '=', record.id).execute();

    await deleteRejectedVideosJob.run(server.context, {});

    const { videoStatus } = await athlete.call(recordRoutes.getRecord, {
      params: { id: record.id },
    });
    expect(videoStatus).toBe(expectedStatus);
  },
);
