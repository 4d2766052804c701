import { randomUUID } from 'node:crypto';
import { badgeRoutes } from '@traction/core/api/badges';
import { checkInRoutes } from '@traction/core/api/checkIns';
import { expect, test } from 'vitest';
import { blockAthlete, postWorkout } from '../../../../test/support/community';
import { createAttendee, createTestEvent } from '../../../../test/support/events';
import { createValidatedRecord, revokeRecord } from '../../../../test/support/records';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { PARIS } from '../../../../test/support/testServer';

const DIAMOND_RECORD = { skillId: 'front-lever', value: 30 };

const server = setUpTestServer();

async function getBadge(athlete, code, viewer = athlete) {
  const { items } = await viewer.call(badgeRoutes.listBadges, { params: { id: athlete.id } });
  return items.find(badge => badge.code === code);
}

async function checkInAtNewParks(athlete, parkCount) {
  for (let index = 0; index < parkCount; index++) {
    const { id } = await server.insertPlace();
    await athlete.call(checkInRoutes.createCheckIn, {
      params: { id },
      body: { id: randomUUID(), ...PARIS, at: new Date().toISOString() },
    });
  }
}

test('a locked badge reports its progress', async () => {
  const athlete = await server.createAthlete();

  await checkInAtNewParks(athlete, 9);

  expect(await getBadge(athlete, 'parks_10')).toMatchObject({ progress: 9, at: null });
});

test.each([
  ['first_checkin', athlete => checkInAtNewParks(athlete, 1)],
  ['parks_10', athlete => checkInAtNewParks(athlete, 10)],
  ['first_workout', athlete => postWorkout(athlete)],
  ['first_diamond', athlete => createValidatedRecord(server, athlete, DIAMOND_RECORD)],
  ['first_organized_event', organizer => createTestEvent(server, { organizer })],
])('awards %s', async (code, earnBadge) => {
  const athlete = await server.createAthlete();

  await earnBadge(athlete);

  expect((await getBadge(athlete, code)).at).not.toBeNull();
});

test('awards first_event to an attendee', async () => {
  const attendee = await createAttendee(server, (await createTestEvent(server)).event);

  expect((await getBadge(attendee, 'first_event')).at).not.toBeNull();
});

test('revoking a record takes back the badge that it earned', async () => {
  const athlete = await server.createAthlete();

  await revokeRecord(server, await createValidatedRecord(server, athlete, DIAMOND_RECORD));

  expect((await getBadge(athlete, 'first_diamond')).at).toBeNull();
});

test("another athlete does not see a locked badge's progress", async () => {
  const athlete = await server.createAthlete();
  await checkInAtNewParks(athlete, 2);

  expect(await getBadge(athlete, 'parks_10', await server.createAthlete())).toBeUndefined();
});

test('a blocked athlete sees no badges', async () => {
  const [athlete, blocked] = await Promise.all([server.createAthlete(), server.createAthlete()]);
  await blockAthlete(athlete, blocked);

  expect((await blocked.send(badgeRoutes.listBadges, { params: { id: athlete.id } })).status).toBe(
    404,
  );
});

test('another athlete does not see the time of a check-in badge', async () => {
  const athlete = await server.createAthlete();
  await checkInAtNewParks(athlete, 1);

  const badge = await getBadge(athlete, 'first_checkin', await server.createAthlete());

  expect(badge.at).toMatch(/T12:00:00.000Z$/);
});
