import { eventRoutes } from '@traction/core/api/events';
import {
  createAttendee,
  createTestEvent,
  insertTestTowns,
  listEventChanges,
} from '../support/events';
import { expect, test } from '../support/journey';

const NEXT_YEAR = new Date().getFullYear() + 1;

async function openEventList(phone) {
  await phone.openTab('Feed');
  await phone.openTab('Events');
}

async function fillNewEventForm(phone) {
  await openEventList(phone);
  await phone.tapButton('Create an event');
  await phone.page.getByLabel('Title').fill('Morning dips');
  await phone.tapButton('Choose a place');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /Test Park/ })
    .click();
}

test('Acceptance 12: Full event', async ({ server, openPhone }) => {
  const { event, organizer, params } = await createTestEvent(server, { capacity: 2 });
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.openLink(`events/${event.id}`);
  await expect(phone.getButton('Join')).toBeVisible();
  const secondAttendee = await createAttendee(server, event);

  await phone.tapButton('Join');

  await expect(phone.getText('This event is full.')).toBeVisible();
  await expect(phone.getButton('Tell me when a seat opens')).toBeVisible();
  const { attendeeIds } = await organizer.call(eventRoutes.getEvent, { params });
  expect(attendeeIds).toEqual([organizer.id, secondAttendee.id]);
});

test('An athlete is notified of a free seat and takes it', async ({ server, openPhone }) => {
  const { event, params } = await createTestEvent(server, { capacity: 2 });
  const attendee = await createAttendee(server, event);
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.openLink(`events/${event.id}`);
  await phone.tapButton('Tell me when a seat opens');
  await expect(phone.getButton('Turn off the alert')).toBeVisible();

  await attendee.call(eventRoutes.leaveEvent, { params });

  await expect(phone.getText('A seat has opened')).toBeVisible();
  await phone.tapButton('Join');
  await expect(phone.getText('You are going')).toBeVisible();
});

test('An athlete joins from the list, then leaves', async ({ server, openPhone }) => {
  await createTestEvent(server);
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await openEventList(phone);

  await phone.tapButton('Join Test Meetup');
  await expect(phone.getText('You are going')).toBeVisible();
  await phone.getText('Test Meetup').click();
  await phone.tapButton('Leave event');
  await phone.tapButton('Leave event');
  await phone.tapButton('Back');

  await expect(phone.getText('9 seats left')).toBeVisible();
});

test('An organizer in Montréal creates, edits and cancels a Paris event', async ({
  server,
  openPhone,
}) => {
  await insertTestTowns(server);
  await server.insertPlace();
  const organizer = await server.createAthlete();
  const phone = await openPhone({ athlete: organizer, timezoneId: 'America/Toronto' });

  await fillNewEventForm(phone);
  await phone.page.getByLabel('Date', { exact: true }).fill(`${NEXT_YEAR}-04-03`);
  await phone.page.getByLabel('Time', { exact: true }).fill('10:00');
  await phone.tapButton('Publish event');
  await expect(phone.getText(/10:00 local time/)).toBeVisible();
  const [event] = (await organizer.call(eventRoutes.listJoinedEvents)).items;
  expect(event.startsAt).toBe(`${NEXT_YEAR}-04-03T08:00:00.000Z`);
  const attendee = await createAttendee(server, event);

  await phone.tapButton('Edit event');
  await expect(phone.page.getByLabel('Time', { exact: true })).toHaveValue('10:00');
  await phone.page.getByLabel('Time', { exact: true }).fill('11:30');
  await phone.tapButton('Save');
  await expect(phone.getText(/11:30 local time/)).toBeVisible();

  await phone.tapButton('Cancel event');
  await phone.tapButton('Cancel event');
  await expect(phone.getText('This event was cancelled.')).toBeVisible();
  expect(await listEventChanges(server, attendee)).toEqual(['updated', 'cancelled']);
});

test('Publishing again after a lost response creates one event', async ({ server, openPhone }) => {
  await server.insertPlace();
  const organizer = await server.createAthlete();
  const phone = await openPhone({ athlete: organizer });
  await fillNewEventForm(phone);
  const dropResponse = route => route.fetch().then(() => route.abort());
  await phone.page.route('**/api/events', dropResponse, { times: 1 });

  await phone.tapButton('Publish event');
  await expect(phone.getText(/cannot be reached/)).toBeVisible();
  await phone.tapButton('Publish event');

  await expect(phone.getButton('Edit event')).toBeVisible();
  expect((await organizer.call(eventRoutes.listJoinedEvents)).items).toHaveLength(1);
});

test('An event created from a place is listed on that place', async ({ server, openPhone }) => {
  const place = await server.insertPlace();
  const phone = await openPhone({ athlete: await server.createAthlete() });
  await phone.openLink(`places/${place.id}`);
  await phone.openTab('Events');

  await phone.tapButton('Create an event');
  await phone.page.getByLabel('Title').fill('Morning dips');
  await phone.tapButton('Publish event');
  await expect(phone.getButton('Edit event')).toBeVisible();
  await phone.tapButton('Back');

  await expect(phone.page.getByRole('button', { name: /Morning dips/ })).toBeVisible();
});
