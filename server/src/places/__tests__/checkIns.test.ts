import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@traction/core/duration';
import { offsetNorth } from '@traction/core/geo';
import { beforeEach, expect, test } from 'vitest';
import {
  getPlace,
  getTimeFromNow,
  getXp,
  sendCheckIn,
} from '../../../../test/support/contributions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let athlete, place;

beforeEach(async () => {
  [athlete, place] = await Promise.all([server.createAthlete(), server.insertPlace()]);
});

test('pays 5 XP for a check-in at exactly 200 m', async () => {
  await sendCheckIn(athlete, place, offsetNorth(place, 200));

  expect(await getXp(athlete)).toBe(5);
});

test('refuses a check-in at 201 m and stores nothing', async () => {
  const { body } = await sendCheckIn(athlete, place, offsetNorth(place, 201));

  expect(body.code).toBe('check_in_too_far');
  expect((await getPlace(athlete, place)).lastCheckInAt).toBeNull();
});

test.each([
  { offsetMs: 12 * HOUR_MS - 1, status: 409 },
  { offsetMs: -12 * HOUR_MS + 1, status: 409 },
  { offsetMs: 12 * HOUR_MS, status: 200 },
  { offsetMs: -12 * HOUR_MS, status: 200 },
])('answers $status at $offsetMs ms from another check-in', async ({ offsetMs, status }) => {
  const firstMs = Date.now() - DAY_MS;
  await sendCheckIn(athlete, place, { at: new Date(firstMs).toISOString() });

  const response = await sendCheckIn(athlete, place, {
    at: new Date(firstMs + offsetMs).toISOString(),
  });

  expect(response.status).toBe(status);
});

test.each([6 * MINUTE_MS, -31 * DAY_MS])('refuses a time %d ms from now', async offsetMs => {
  const { body } = await sendCheckIn(athlete, place, { at: getTimeFromNow(offsetMs) });

  expect(body.code).toBe('check_in_time_invalid');
});

test('accepts a replay without paying again', async () => {
  const fields = { id: randomUUID(), at: getTimeFromNow(0) };
  await sendCheckIn(athlete, place, fields);

  expect((await sendCheckIn(athlete, place, fields)).status).toBe(200);
  expect(await getXp(athlete)).toBe(5);
});

test('accepts one of several concurrent check-ins', async () => {
  const responses = await Promise.all(Array.from({ length: 4 }, () => sendCheckIn(athlete, place)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409, 409]);
});

test('posts the activity at the original time', async () => {
  const at = getTimeFromNow(-DAY_MS);
  const { body: checkIn } = await sendCheckIn(athlete, place, { at });

  const activities = await server.db
    .selectFrom('activities')
    .selectAll()
    .where('refId', '=', checkIn.id)
    .execute();

  expect(activities).toMatchObject([{ kind: 'checkin', placeId: place.id, createdAt: at }]);
});

test('does not verify a place that one athlete visited twice', async () => {
  await sendCheckIn(athlete, place, { at: getTimeFromNow(-DAY_MS) });
  await sendCheckIn(athlete, place);

  expect((await getPlace(athlete, place)).isVerified).toBe(false);
});

test('verifies a place that two athletes visited', async () => {
  await sendCheckIn(athlete, place);
  await sendCheckIn(await server.createAthlete(), place);

  expect((await getPlace(athlete, place)).isVerified).toBe(true);
});
