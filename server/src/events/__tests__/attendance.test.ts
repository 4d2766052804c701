import { eventRoutes } from '@traction/core/api/events';
import { describe, expect, test } from 'vitest';
import {
  createAttendee,
  createTestEvent,
  insertBlock,
  listEventChanges,
} from '../../../../test/support/events';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

describe('joining', () => {
  test('adds the athlete after the organizer', async () => {
    const { organizer, params } = await createTestEvent(server);
    const athlete = await server.createAthlete();

    const event = await athlete.call(eventRoutes.joinEvent, { params });

    expect(event).toMatchObject({
      attendeeIds: [organizer.id, athlete.id],
      attendeeCount: 2,
      isAttending: true,
    });
  });

  test('refuses a full event in the athlete’s language', async () => {
    const { event, params } = await createTestEvent(server, { capacity: 2 });
    await createAttendee(server, event);
    const athlete = await server.createAthlete({ locale: 'fr' });

    const response = await athlete.send(eventRoutes.joinEvent, { params });

    expect(response).toEqual({
      status: 409,
      body: { code: 'event_full', message: 'Cet événement est complet.' },
    });
  });

  test('gives the last seat to one of ten concurrent requests', async () => {
    const { organizer, params } = await createTestEvent(server, { capacity: 2 });
    const athletes = await Promise.all(Array.from({ length: 10 }, () => server.createAthlete()));

    const responses = await Promise.all(
      athletes.map(athlete => athlete.send(eventRoutes.joinEvent, { params })),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, ...Array(9).fill(409)]);
    expect((await organizer.call(eventRoutes.getEvent, { params })).attendeeIds).toHaveLength(2);
  });

  test('succeeds again for the athlete who holds the last seat', async () => {
    const { event, params } = await createTestEvent(server, { capacity: 2 });
    const attendee = await createAttendee(server, event);

    expect(await attendee.call(eventRoutes.joinEvent, { params })).toMatchObject({
      attendeeCount: 2,
    });
  });

  test('refuses a cancelled event', async () => {
    const { organizer, params } = await createTestEvent(server);
    await organizer.call(eventRoutes.cancelEvent, { params });
    const athlete = await server.createAthlete();

    expect((await athlete.send(eventRoutes.joinEvent, { params })).body.code).toBe(
      'event_cancelled',
    );
  });

  test('refuses an athlete whom the organizer blocked', async () => {
    const { organizer, params } = await createTestEvent(server);
    const athlete = await server.createAthlete();
    await insertBlock(server, organizer, athlete);

    expect((await athlete.send(eventRoutes.joinEvent, { params })).status).toBe(404);
  });
});

describe('leaving', () => {
  test('frees the seat', async () => {
    const { event, params } = await createTestEvent(server);
    const attendee = await createAttendee(server, event);

    expect(await attendee.call(eventRoutes.leaveEvent, { params })).toMatchObject({
      attendeeCount: 1,
      isAttending: false,
    });
  });

  test('is refused to the organizer', async () => {
    const { organizer, params } = await createTestEvent(server);

    expect((await organizer.send(eventRoutes.leaveEvent, { params })).body.code).toBe(
      'organizer_cannot_leave',
    );
  });
});

describe('a seat alert', () => {
  async function createFullEventWithAlert() {
    const { event, organizer, params } = await createTestEvent(server, { capacity: 2 });
    const attendee = await createAttendee(server, event);
    const subscriber = await server.createAthlete();
    await subscriber.call(eventRoutes.addSeatAlert, { params });
    return { event, organizer, params, attendee, subscriber };
  }

  test.each([
    [
      'an attendee leaves',
      ({ attendee, params }) => attendee.call(eventRoutes.leaveEvent, { params }),
    ],
    [
      'the capacity rises',
      ({ organizer, params }) =>
        organizer.call(eventRoutes.updateEvent, { params, body: { capacity: 3 } }),
    ],
    [
      'an attendee blocks the organizer',
      ({ attendee, organizer }) => insertBlock(server, attendee, organizer),
    ],
    [
      'an attendee’s account is deleted',
      ({ attendee }) => server.db.deleteFrom('users').where('id', '=', attendee.id).execute(),
    ],
  ])('is sent when %s', async (_, freeSeat) => {
    const fixture = await createFullEventWithAlert();

    await freeSeat(fixture);
    await server.runJobs();

    expect(await listEventChanges(server, fixture.subscriber)).toEqual(['seat_opened']);
  });

  test('is deleted once sent', async () => {
    const { attendee, subscriber, params } = await createFullEventWithAlert();

    await attendee.call(eventRoutes.leaveEvent, { params });
    await server.runJobs();

    expect((await subscriber.call(eventRoutes.getEvent, { params })).hasSeatAlert).toBe(false);
  });

  test('stays unsent when the seat is taken before the job runs', async () => {
    const { event, attendee, subscriber, params } = await createFullEventWithAlert();

    await attendee.call(eventRoutes.leaveEvent, { params });
    await createAttendee(server, event);
    await server.runJobs();

    expect(await listEventChanges(server, subscriber)).toEqual([]);
    expect((await subscriber.call(eventRoutes.getEvent, { params })).hasSeatAlert).toBe(true);
  });

  test('is not sent after its removal', async () => {
    const { attendee, subscriber, params } = await createFullEventWithAlert();

    await subscriber.call(eventRoutes.removeSeatAlert, { params });
    await attendee.call(eventRoutes.leaveEvent, { params });
    await server.runJobs();

    expect(await listEventChanges(server, subscriber)).toEqual([]);
  });

  test('is refused while a seat is free', async () => {
    const { params } = await createTestEvent(server);
    const athlete = await server.createAthlete();

    expect((await athlete.send(eventRoutes.addSeatAlert, { params })).body.code).toBe(
      'event_not_full',
    );
  });
});
