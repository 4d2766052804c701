import { recordRoutes } from '@traction/core/api/records';
import { safetyRoutes } from '@traction/core/api/safety';
import { expect, test } from 'vitest';
import { createJpeg } from '../../../../test/support/photos';
import {
  buildRecordInput,
  createPendingRecord,
  createValidatedRecord,
  decideRecord,
} from '../../../../test/support/records';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function sendRecord(athlete, fields) {
  return athlete.send(recordRoutes.submitRecord, {
    body: await buildRecordInput(server, athlete, fields),
  });
}

async function createAthleteAtPendingLimit() {
  const athlete = await server.createAthlete();
  const records = [];
  for (const value of [1, 2, 3])
    records.push(await createPendingRecord(server, athlete, { value }));
  return { athlete, records };
}

test('saves a new record as pending', async () => {
  const athlete = await server.createAthlete();
  const place = await server.insertPlace();

  const record = await createPendingRecord(server, athlete, { placeId: place.id });

  expect(record).toMatchObject({
    status: 'pending',
    userId: athlete.id,
    value: 12,
    place: { name: place.name },
  });
});

test('returns the same record for a repeated request', async () => {
  const athlete = await server.createAthlete();
  const body = await buildRecordInput(server, athlete);
  const { id } = await athlete.call(recordRoutes.submitRecord, { body });

  expect(await athlete.call(recordRoutes.submitRecord, { body })).toMatchObject({ id });
});

test('refuses a video that another record uses', async () => {
  const athlete = await server.createAthlete();
  const body = await buildRecordInput(server, athlete);
  await athlete.call(recordRoutes.submitRecord, { body });

  expect((await sendRecord(athlete, { ...body, skillId: 'planche' })).body.code).toBe(
    'upload_missing',
  );
});

test('refuses a fourth pending record', async () => {
  const { athlete } = await createAthleteAtPendingLimit();

  expect(await sendRecord(athlete)).toMatchObject({
    status: 409,
    body: { code: 'too_many_pending_records' },
  });
});

test('accepts three of eight simultaneous submissions', async () => {
  const athlete = await server.createAthlete();

  const responses = await Promise.all(Array.from({ length: 8 }, () => sendRecord(athlete)));

  expect(responses.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 409, 409, 409, 409, 409,
  ]);
});

test('accepts a new record after a rejection', async () => {
  const { athlete, records } = await createAthleteAtPendingLimit();

  await decideRecord(server, records[0], { decision: 'reject' });

  expect((await sendRecord(athlete)).status).toBe(200);
});

test('accepts a new record after a withdrawal', async () => {
  const { athlete, records } = await createAthleteAtPendingLimit();

  await athlete.call(recordRoutes.withdrawRecord, { params: { id: records[0].id } });

  expect((await sendRecord(athlete)).status).toBe(200);
});

test.each([
  { fields: { value: 13, durationSec: 12.5 }, expectedCode: 'hold_exceeds_video' },
  { fields: { value: 0 }, expectedCode: 'invalid_request' },
  { fields: { value: 1.5 }, expectedCode: 'invalid_request' },
  { fields: { skillId: 'unknown' }, expectedCode: 'not_found' },
])('refuses $fields with $expectedCode', async ({ fields, expectedCode }) => {
  expect((await sendRecord(await server.createAthlete(), fields)).body.code).toBe(expectedCode);
});

test('refuses the video of another athlete', async () => {
  const { mediaId } = await buildRecordInput(server, await server.createAthlete());

  expect((await sendRecord(await server.createAthlete(), { mediaId })).body.code).toBe(
    'upload_missing',
  );
});

test('refuses a photo as the video', async () => {
  const athlete = await server.createAthlete();
  const mediaId = await athlete.upload(await createJpeg());

  expect((await sendRecord(athlete, { mediaId })).body.code).toBe('upload_missing');
});

test('refuses a place that is not approved', async () => {
  const place = await server.insertPlace({ status: 'pending' });

  expect((await sendRecord(await server.createAthlete(), { placeId: place.id })).status).toBe(404);
});

test('refuses to withdraw a validated record', async () => {
  const athlete = await server.createAthlete();
  const { id } = await createValidatedRecord(server, athlete);

  expect((await athlete.send(recordRoutes.withdrawRecord, { params: { id } })).body.code).toBe(
    'record_not_pending',
  );
});

test.each(['getRecord', 'withdrawRecord'])(
  '%s answers 404 for the pending record of another athlete',
  async routeName => {
    const { id } = await createPendingRecord(server, await server.createAthlete());
    const stranger = await server.createAthlete();

    expect((await stranger.send(recordRoutes[routeName], { params: { id } })).status).toBe(404);
  },
);

test('hides a validated record and the bests from a blocked athlete', async () => {
  const [owner, blocked] = [await server.createAthlete(), await server.createAthlete()];
  const { id } = await createValidatedRecord(server, owner);

  await owner.call(safetyRoutes.blockAthlete, { params: { id: blocked.id } });

  expect((await blocked.send(recordRoutes.getRecord, { params: { id } })).status).toBe(404);
  expect((await blocked.send(recordRoutes.listBests, { params: { id: owner.id } })).status).toBe(
    404,
  );
});

test('pages own records, newest first', async () => {
  const { athlete } = await createAthleteAtPendingLimit();

  const firstPage = await athlete.call(recordRoutes.listOwnRecords, { query: { limit: 2 } });
  const secondPage = await athlete.call(recordRoutes.listOwnRecords, {
    query: { cursor: firstPage.nextCursor },
  });

  expect([...firstPage.items, ...secondPage.items].map(({ value }) => value)).toEqual([3, 2, 1]);
});
