import { eventRoutes } from '@traction/core/api/events';
import { getLocalStartTime } from '@traction/core/events';
import { afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  createAttendee,
  createTestEvent,
  insertTestTowns,
  listEventChanges,
  MONTREAL,
} from '../../../../test/support/events';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { deletePastEventsJob, sendEventRemindersJob } from '../jobs';

const server = setUpTestServer();

beforeAll(() => insertTestTowns(server));
beforeEach(
  () => void vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-03-20T12:00:00Z') }),
);
afterEach(() => void vi.useRealTimers());

function createAprilEvent() {
  return createTestEvent(server, { localStartsAt: '2027-04-03T10:00' });
}

describe('time zone', () => {
  test('a Paris event set on 20 March for 3 April at 10:00 is stored as 08:00Z and shown as 10:00', async () => {
    const { event } = await createAprilEvent();

    expect(event.startsAt).toBe('2027-04-03T08:00:00.000Z');
    expect(getLocalStartTime(event)).toBe('2027-04-03T10:00');
  });

  test('an ISO start gets the offset of the place, not its own', async () => {
    const place = await server.insertPlace(MONTREAL);

    const { event } = await createTestEvent(server, {
      placeId: place.id,
      startsAt: '2027-04-03T16:00:00+02:00',
    });

    expect(event).toMatchObject({ startsAt: '2027-04-03T14:00:00.000Z', utcOffsetMin: -240 });
  });

  test('rescheduling across a clock change updates the offset', async () => {
    const { organizer, params } = await createAprilEvent();

    const event = await organizer.call(eventRoutes.updateEvent, {
      params,
      body: { localStartsAt: '2027-03-27T10:00' },
    });

    expect(event).toMatchObject({ startsAt: '2027-03-27T09:00:00.000Z', utcOffsetMin: 60 });
  });

  test('a time that the clock change skips is refused', async () => {
    await expect(createTestEvent(server, { localStartsAt: '2027-03-28T02:30' })).rejects.toThrow(
      'nonexistent_local_time',
    );
  });
});

describe('a started event', () => {
  let fixture;
  beforeEach(async () => {
    fixture = await createAprilEvent();
    vi.setSystemTime('2027-04-03T10:00:00+02:00');
  });

  test('is absent from the list of its place', async () => {
    const page = await fixture.organizer.call(eventRoutes.listPlaceEvents, {
      params: { id: fixture.event.placeId },
    });

    expect(page.items).toEqual([]);
  });

  test('cannot be joined', async () => {
    await expect(createAttendee(server, fixture.event)).rejects.toThrow('event_started');
  });

  test('is hidden from an athlete who does not attend', async () => {
    const athlete = await server.createAthlete();

    expect((await athlete.send(eventRoutes.getEvent, { params: fixture.params })).status).toBe(404);
  });

  test.each([
    ['2027-04-03T23:59:00+02:00', 200, 1],
    ['2027-04-04T00:00:00+02:00', 404, 0],
  ])('at %s answers %i to an attendee', async (now, expectedStatus, expectedItemCount) => {
    const { organizer, params } = fixture;
    vi.setSystemTime(now);

    expect((await organizer.send(eventRoutes.getEvent, { params })).status).toBe(expectedStatus);
    expect((await organizer.call(eventRoutes.listJoinedEvents)).items).toHaveLength(
      expectedItemCount,
    );
  });

  test('is deleted after 90 days', async () => {
    vi.setSystemTime('2027-07-03T00:00:00Z');

    await deletePastEventsJob.run(server.context);

    expect(
      await server.db
        .selectFrom('events')
        .select('id')
        .where('id', '=', fixture.event.id)
        .execute(),
    ).toEqual([]);
  });
});

describe('the reminder', () => {
  async function runReminderJob(now) {
    vi.setSystemTime(now);
    await sendEventRemindersJob.run(server.context);
  }

  test.each([
    ['2027-04-03T07:59:00+02:00', []],
    ['2027-04-03T08:00:00+02:00', ['reminder']],
    ['2027-04-03T10:01:00+02:00', []],
  ])('job at %s sends %j', async (now, expectedChanges) => {
    const { organizer } = await createAprilEvent();

    await runReminderJob(now);

    expect(await listEventChanges(server, organizer)).toEqual(expectedChanges);
  });

  test('is sent once by concurrent workers', async () => {
    const { organizer } = await createAprilEvent();

    await Promise.all([
      runReminderJob('2027-04-03T06:00:00Z'),
      runReminderJob('2027-04-03T06:00:00Z'),
    ]);

    expect(await listEventChanges(server, organizer)).toEqual(['reminder']);
  });

  test('is sent again after a postponement', async () => {
    const { organizer, params } = await createAprilEvent();
    await runReminderJob('2027-04-03T06:00:00Z');

    await organizer.call(eventRoutes.updateEvent, {
      params,
      body: { localStartsAt: '2027-04-04T10:00' },
    });
    await runReminderJob('2027-04-04T06:00:00Z');

    expect(await listEventChanges(server, organizer)).toEqual(['reminder', 'reminder']);
  });

  test('is not sent for a cancelled event', async () => {
    const { organizer, params } = await createAprilEvent();

    await organizer.call(eventRoutes.cancelEvent, { params });
    await runReminderJob('2027-04-03T06:00:00Z');

    expect(await listEventChanges(server, organizer)).toEqual([]);
  });
});
