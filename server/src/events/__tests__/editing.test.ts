import { randomUUID } from 'node:crypto';
import { eventRoutes } from '@traction/core/api/events';
import { notificationRoutes } from '@traction/core/api/notifications';
import { describe, expect, test } from 'vitest';
import { createAttendee, createTestEvent, listEventChanges } from '../../../../test/support/events';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { cancelEventsAtPlace, cancelEventsByOrganizer, removeEvent } from '../cancellation';
import { moveEventsToPlace } from '../editing';

const server = setUpTestServer();

describe('creating', () => {
  test('makes the organizer the first attendee', async () => {
    const { event, organizer } = await createTestEvent(server);

    expect(event).toMatchObject({ organizerId: organizer.id, attendeeIds: [organizer.id] });
  });

  test.each([
    [{ capacity: 1 }, 'invalid_request'],
    [{ capacity: 101 }, 'invalid_request'],
    [{ title: '   ' }, 'invalid_request'],
    [{ title: 'x'.repeat(81) }, 'invalid_request'],
    [{ startsAt: undefined }, 'invalid_request'],
    [{ localStartsAt: '2099-02-30T10:00' }, 'invalid_request'],
    [{ startsAt: '2020-01-01T10:00:00Z' }, 'event_start_in_past'],
  ])('refuses %o', async (fields, expectedCode) => {
    await expect(createTestEvent(server, fields)).rejects.toThrow(expectedCode);
  });

  test('refuses a pending place', async () => {
    const place = await server.insertPlace({ status: 'pending' });

    await expect(createTestEvent(server, { placeId: place.id })).rejects.toThrow('not_found');
  });

  test('returns the existing event when its id is sent again', async () => {
    const { event, organizer } = await createTestEvent(server, { id: randomUUID() });

    const replay = await createTestEvent(server, { id: event.id, organizer });

    expect(replay.event).toEqual(event);
  });

  test('refuses the id of another organizer’s event', async () => {
    const { event } = await createTestEvent(server);

    await expect(createTestEvent(server, { id: event.id })).rejects.toThrow('forbidden');
  });
});

describe('updating', () => {
  test('notifies every attendee but the organizer', async () => {
    const { event, organizer, params } = await createTestEvent(server);
    const attendee = await createAttendee(server, event);

    await organizer.call(eventRoutes.updateEvent, { params, body: { title: 'Renamed' } });

    expect(await listEventChanges(server, attendee)).toEqual(['updated']);
    expect(await listEventChanges(server, organizer)).toEqual([]);
  });

  test('notifies nobody when only the capacity differs', async () => {
    const { event, organizer, params } = await createTestEvent(server);
    const attendee = await createAttendee(server, event);

    await organizer.call(eventRoutes.updateEvent, {
      params,
      body: { title: event.title, capacity: 20 },
    });

    expect(await listEventChanges(server, attendee)).toEqual([]);
  });

  test('refuses a capacity below the attendance', async () => {
    const { event, organizer, params } = await createTestEvent(server);
    await createAttendee(server, event);
    await createAttendee(server, event);

    const response = await organizer.send(eventRoutes.updateEvent, {
      params,
      body: { capacity: 2 },
    });

    expect(response.body.code).toBe('capacity_below_attendance');
  });

  test('follows a merged place', async () => {
    const { event, organizer, params } = await createTestEvent(server);
    const targetPlace = await server.insertPlace();

    await moveEventsToPlace(server.db, event.placeId, targetPlace.id);

    expect((await organizer.call(eventRoutes.getEvent, { params })).placeId).toBe(targetPlace.id);
  });
});

test.each(['updateEvent', 'cancelEvent'])('%s is refused to an attendee', async routeName => {
  const { event, params } = await createTestEvent(server);
  const attendee = await createAttendee(server, event);

  expect((await attendee.send(eventRoutes[routeName], { params, body: {} })).status).toBe(403);
});

describe('cancelling', () => {
  test('notifies attendees once when it is requested twice', async () => {
    const { event, organizer, params } = await createTestEvent(server);
    const attendee = await createAttendee(server, event);

    await organizer.call(eventRoutes.cancelEvent, { params });
    await organizer.call(eventRoutes.cancelEvent, { params });

    expect(await listEventChanges(server, attendee)).toEqual(['cancelled']);
  });

  test('by place also notifies the organizer', async () => {
    const { event, organizer } = await createTestEvent(server);

    await cancelEventsAtPlace(server.db, event.placeId);

    expect(await listEventChanges(server, organizer)).toEqual(['cancelled']);
  });

  test('by organizer leaves an event that outlives their account', async () => {
    const { event, organizer, params } = await createTestEvent(server);
    const attendee = await createAttendee(server, event);

    await cancelEventsByOrganizer(server.db, organizer.id);
    await server.db.deleteFrom('users').where('id', '=', organizer.id).execute();

    expect(await attendee.call(eventRoutes.getEvent, { params })).toMatchObject({
      status: 'cancelled',
      organizerId: null,
      attendeeCount: 1,
    });
  });

  test('by take-down leaves one notice, without the event’s title', async () => {
    const { event, organizer, params } = await createTestEvent(server);
    const attendee = await createAttendee(server, event);
    await organizer.call(eventRoutes.updateEvent, { params, body: { title: 'Offensive title' } });

    await removeEvent(server.db, event.id);

    const { items } = await attendee.call(notificationRoutes.listNotifications);
    expect(items).toMatchObject([
      {
        title: { en: 'Event cancelled' },
        body: { en: 'One of your events is no longer available.' },
      },
    ]);
  });
});
