import { eventRoutes } from '@traction/core/api/events';
import { feedRoutes } from '@traction/core/api/feed';
import { notificationRoutes } from '@traction/core/api/notifications';
import { reviewRoutes } from '@traction/core/api/reviews';
import { safetyRoutes } from '@traction/core/api/safety';
import { userRoutes } from '@traction/core/api/users';
import { beforeEach, expect, test } from 'vitest';
import { followAthlete } from '../../../../test/support/community';
import { sendReview } from '../../../../test/support/contributions';
import { createAttendee, createTestEvent, listEventChanges } from '../../../../test/support/events';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let athlete, moderator;

beforeEach(async () => {
  athlete = await server.createAthlete();
  moderator = await server.createModerator();
});

function suspendAthlete({ id }, caller = moderator) {
  return caller.send(safetyRoutes.suspendAthlete, {
    params: { id },
    body: { reason: 'Harassment' },
  });
}

test('a suspended athlete reads the reason in their account', async () => {
  await suspendAthlete(athlete);

  expect((await athlete.call(userRoutes.getMe)).suspensionReason).toBe('Harassment');
});

test('a suspension applies to the next request', async () => {
  await athlete.call(feedRoutes.listFeed);

  await suspendAthlete(athlete);

  expect((await athlete.send(feedRoutes.listFeed)).body.code).toBe('account_suspended');
});

test("a suspension cancels the athlete's events", async () => {
  const { event } = await createTestEvent(server, { organizer: athlete });
  const attendee = await createAttendee(server, event);

  await suspendAthlete(athlete);

  expect(await listEventChanges(server, attendee)).toEqual(['cancelled']);
});

test("a suspension hides the athlete's reviews", async () => {
  const place = await server.insertPlace();
  await sendReview(athlete, place);

  await suspendAthlete(athlete);

  expect((await moderator.call(reviewRoutes.listReviews, { params: place })).items).toEqual([]);
});

test('a suspension hides the athlete among attendees', async () => {
  const { organizer, params } = await createTestEvent(server);
  await athlete.call(eventRoutes.joinEvent, { params });

  await suspendAthlete(athlete);

  expect((await organizer.call(eventRoutes.getEvent, { params })).attendeeIds).toEqual([
    organizer.id,
  ]);
});

test("a suspension hides the notices of the athlete's follows", async () => {
  await followAthlete(athlete, moderator);

  await suspendAthlete(athlete);

  expect((await moderator.call(notificationRoutes.listNotifications)).items).toEqual([]);
});

test('moderators list suspensions with their reason', async () => {
  await suspendAthlete(athlete);

  const { items } = await moderator.call(safetyRoutes.listSuspensions);

  expect(items.find(item => item.athlete.id === athlete.id).reason).toBe('Harassment');
});

test('lifting a suspension restores access', async () => {
  await suspendAthlete(athlete);

  await moderator.call(safetyRoutes.liftSuspension, { params: { id: athlete.id } });

  expect((await athlete.send(feedRoutes.listFeed)).status).toBe(200);
});

test('an athlete cannot suspend another', async () => {
  expect((await suspendAthlete(await server.createAthlete(), athlete)).status).toBe(403);
});

test('a moderator cannot be suspended', async () => {
  expect((await suspendAthlete(await server.createModerator())).body.code).toBe(
    'moderator_suspension',
  );
});
