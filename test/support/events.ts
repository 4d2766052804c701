import { eventRoutes } from '@traction/core/api/events';
import { DAY_MS } from '@traction/core/duration';

/** Creates an event that starts in two days, with a new place and organizer unless given. */
export async function createTestEvent(server, { organizer, placeId, ...fields } = {}) {
  const author = organizer ?? (await server.createAthlete({ displayName: 'Test Organizer' }));
  const defaultStart = { startsAt: new Date(Date.now() + 2 * DAY_MS).toISOString() };
  const event = await author.call(eventRoutes.createEvent, {
    body: {
      placeId: placeId ?? (await server.insertPlace()).id,
      title: 'Test Meetup',
      capacity: 10,
      ...(fields.localStartsAt === undefined && defaultStart),
      ...fields,
    },
  });
  return { event, organizer: author, params: { id: event.id } };
}

/** Creates an athlete who joins `event`. */
export async function createAttendee(server, event, profile = {}) {
  const attendee = await server.createAthlete(profile);
  await attendee.call(eventRoutes.joinEvent, { params: { id: event.id } });
  return attendee;
}

export const MONTREAL = { lat: 45.5088, lon: -73.5878 };

/** A two-town gazetteer, which gives places their time zone without loading the real one. */
export async function insertTestTowns(server) {
  const paris = { name: 'Paris', country: 'FR', lat: 48.8534, lon: 2.3488 };
  const montreal = { name: 'Montréal', country: 'CA', ...MONTREAL };
  await server.db
    .insertInto('towns')
    .values([
      { id: 1, ...paris, population: 2_000_000, timeZone: 'Europe/Paris' },
      { id: 2, ...montreal, population: 1_700_000, timeZone: 'America/Toronto' },
    ])
    .execute();
}

/** Returns the `change` of each event notice that `athlete` received, oldest first. */
export async function listEventChanges(server, athlete) {
  const rows = await server.db
    .selectFrom('notifications')
    .select('payload')
    .where('userId', '=', athlete.id)
    .orderBy('createdAt')
    .execute();
  return rows.map(row => row.payload.change);
}

export async function insertBlock(server, blocker, blocked) {
  await server.db
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id })
    .execute();
}
