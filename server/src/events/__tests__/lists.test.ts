import { eventRoutes } from '@traction/core/api/events';
import { offsetNorth } from '@traction/core/geo';
import { beforeEach, expect, test } from 'vitest';
import { createAttendee, createTestEvent, insertBlock } from '../../../../test/support/events';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { PARIS } from '../../../../test/support/testServer';

const server = setUpTestServer();

beforeEach(async () => {
  await server.db.deleteFrom('events').execute();
});

async function listNearbyTitles(athlete, query = PARIS) {
  const { items } = await athlete.call(eventRoutes.listNearbyEvents, { query });
  return items.map(event => event.title);
}

async function createEventAt(position, title) {
  return createTestEvent(server, { title, placeId: (await server.insertPlace(position)).id });
}

test('lists the events within 50 km', async () => {
  const { organizer } = await createEventAt(offsetNorth(PARIS, 49_000), 'Inside');
  await createEventAt(offsetNorth(PARIS, 51_000), 'Outside');

  expect(await listNearbyTitles(organizer)).toEqual(['Inside']);
});

test('finds an event at the new position of a place that was moved', async () => {
  const place = await server.insertPlace(offsetNorth(PARIS, 90_000));
  const { organizer } = await createTestEvent(server, { title: 'Moved', placeId: place.id });

  await server.db.updateTable('places').set(PARIS).where('id', '=', place.id).execute();

  expect(await listNearbyTitles(organizer)).toEqual(['Moved']);
});

test('finds an event across the antimeridian', async () => {
  const { organizer } = await createEventAt({ lat: -16.8, lon: -179.95 }, 'Taveuni');

  expect(await listNearbyTitles(organizer, { lat: -16.8, lon: 179.95 })).toEqual(['Taveuni']);
});

test('pages in start order without skipping events that start together', async () => {
  const starts = [
    '2099-01-02T10:00:00.000Z',
    '2099-01-01T10:00:00.000Z',
    '2099-01-02T10:00:00.000Z',
  ];
  for (const startsAt of starts) await createTestEvent(server, { startsAt });
  const athlete = await server.createAthlete();

  const firstPage = await athlete.call(eventRoutes.listNearbyEvents, {
    query: { ...PARIS, limit: 2 },
  });
  const secondPage = await athlete.call(eventRoutes.listNearbyEvents, {
    query: { ...PARIS, cursor: firstPage.nextCursor },
  });

  const events = [...firstPage.items, ...secondPage.items];
  expect(events.map(event => event.startsAt)).toEqual([...starts].sort());
});

test('omits a cancelled event', async () => {
  const { organizer, params } = await createTestEvent(server);
  await organizer.call(eventRoutes.cancelEvent, { params });

  expect(await listNearbyTitles(organizer)).toEqual([]);
});

test('omits the events of a blocked organizer', async () => {
  const { organizer } = await createTestEvent(server);
  const athlete = await server.createAthlete();
  await insertBlock(server, athlete, organizer);

  expect(await listNearbyTitles(athlete)).toEqual([]);
});

test('hides a blocked attendee and still counts their seat', async () => {
  const { event, organizer, params } = await createTestEvent(server);
  const athlete = await server.createAthlete();
  await insertBlock(server, await createAttendee(server, event), athlete);

  expect(await athlete.call(eventRoutes.getEvent, { params })).toMatchObject({
    attendeeIds: [organizer.id],
    attendeeCount: 2,
  });
});

test('lists only the events of the requested place', async () => {
  const { event, organizer } = await createTestEvent(server);
  await createTestEvent(server);

  const { items } = await organizer.call(eventRoutes.listPlaceEvents, {
    params: { id: event.placeId },
  });

  expect(items).toMatchObject([{ id: event.id }]);
});

test('lists only the events that the caller joined', async () => {
  const { event } = await createTestEvent(server);
  await createTestEvent(server);
  const attendee = await createAttendee(server, event);

  expect((await attendee.call(eventRoutes.listJoinedEvents)).items).toMatchObject([
    { id: event.id },
  ]);
});

test('asks a guest to sign in', async () => {
  const guest = await server.createGuest();

  expect((await guest.send(eventRoutes.listNearbyEvents, { query: PARIS })).body.code).toBe(
    'sign_in_required',
  );
});
