import { notificationRoutes } from '@traction/core/api/notifications';
import { DAY_MS } from '@traction/core/duration';
import { createDevClient } from '../../dev/server/apiClient';
import { insertAthlete } from '../support/insertAthlete';
import { createJpeg } from '../support/photos';

const ATHLETE_COUNT = 80;
const MODERATOR_COUNT = 4;
const PLACE_COUNT = 40;
const EVENT_COUNT = 20;
const EVENT_CAPACITY = 8;
const UPLOADS_PER_ATHLETE = 4;

export function drawPositionInFrance(random) {
  return { lat: 43 + 7 * random.drawFraction(), lon: -1 + 8 * random.drawFraction() };
}

function createMany(count, createItem) {
  return Promise.all(Array.from({ length: count }, createItem));
}

async function createAthlete(db, serverUrl, photo) {
  const athlete = await insertAthlete(db);
  const client = createDevClient(serverUrl, athlete.token);
  // A device gives the worker one push job for each notice.
  await client.call(notificationRoutes.registerDevice, {
    body: { platform: 'ios', token: athlete.id },
  });
  const uploadIds = await createMany(UPLOADS_PER_ATHLETE, () => client.upload(photo));
  return { ...athlete, uploadIds, sessionIds: [], planIds: [] };
}

/** Few places and events are shared by many athletes, so that their writes contend. */
export async function createWorld(db, serverUrl, random) {
  const photo = await createJpeg({ width: 64, height: 48 });
  const athletes = [];
  while (athletes.length < ATHLETE_COUNT) athletes.push(await createAthlete(db, serverUrl, photo));

  const places = await createMany(PLACE_COUNT, () => ({
    id: random.drawId(),
    type: 'park',
    name: 'Test Park',
    status: 'approved',
    ...drawPositionInFrance(random),
  }));
  await db.insertInto('places').values(places).execute();

  const events = await createMany(EVENT_COUNT, () => ({
    id: random.drawId(),
    placeId: random.drawItem(places).id,
    title: 'Test Meetup',
    capacity: EVENT_CAPACITY,
    startsAt: new Date(Date.now() + DAY_MS).toISOString(),
  }));
  await db.insertInto('events').values(events).execute();

  const startMs = Date.now();
  let versionCount = 0;
  return {
    db,
    random,
    athletes,
    moderators: await createMany(MODERATOR_COUNT, () => insertAthlete(db, { role: 'moderator' })),
    places,
    events,
    startMs,
    createVersion: () => new Date(startMs + versionCount++).toISOString(),
  };
}
