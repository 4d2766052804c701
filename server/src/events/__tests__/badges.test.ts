import { expect, test } from 'vitest';
import { createAttendee, createTestEvent } from '../../../../test/support/events';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

function listBadges(athlete) {
  return server.db.selectFrom('badges').select('code').where('earnedBy', '=', athlete.id).execute();
}

test('creating an event awards the organizer badge', async () => {
  const { organizer } = await createTestEvent(server);

  expect(await listBadges(organizer)).toEqual([{ code: 'first_organized_event' }]);
});

test('joining an event awards the attendee badge', async () => {
  const { event } = await createTestEvent(server);

  expect(await listBadges(await createAttendee(server, event))).toEqual([{ code: 'first_event' }]);
});
