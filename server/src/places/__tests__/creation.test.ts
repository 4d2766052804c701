import { randomUUID } from 'node:crypto';
import { placeRoutes } from '@traction/core/api/places';
import { MAX_PENDING_SUBMISSIONS, submissionRoutes } from '@traction/core/api/submissions';
import { offsetNorth } from '@traction/core/geo';
import { beforeEach, expect, test } from 'vitest';
import { getPlace, sendVote, submitPlace } from '../../../../test/support/contributions';
import { insertTestTowns } from '../../../../test/support/events';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let athlete;

beforeEach(async () => {
  athlete = await server.createAthlete();
});

async function listDuplicateIds(client, position, type = 'park') {
  const { items } = await client.call(placeRoutes.listDuplicates, { query: { ...position, type } });
  return items.map(place => place.id);
}

test('saves a pending place with the ticked equipment and amenities', async () => {
  const place = await submitPlace(athlete, { equipment: ['bars'], amenities: { lighting: true } });

  expect(place).toMatchObject({
    status: 'pending',
    equipment: ['bars'],
    amenities: { lighting: true, parking: false },
    createdBy: athlete.id,
  });
});

test.each(['createAthlete', 'createGuest'])('hides a pending place from %s()', async factory => {
  const { id } = await submitPlace(athlete);
  const viewer = await server[factory]();

  expect((await viewer.send(placeRoutes.getPlace, { params: { id } })).status).toBe(404);
});

test('hides an authorless pending place from guests', async () => {
  const { id } = await server.insertPlace({ status: 'pending' });
  const guest = await server.createGuest();

  expect((await guest.send(placeRoutes.getPlace, { params: { id } })).status).toBe(404);
});

test('shows a pending place to a moderator', async () => {
  const place = await submitPlace(athlete);

  expect(await getPlace(await server.createModerator(), place)).toMatchObject({ id: place.id });
});

test('refuses a vote on a pending place', async () => {
  expect((await sendVote(athlete, await submitPlace(athlete), 'rings')).status).toBe(404);
});

test('creates one place when the same id is sent twice', async () => {
  const id = randomUUID();

  await Promise.all([submitPlace(athlete, { id }), submitPlace(athlete, { id })]);

  expect((await athlete.call(submissionRoutes.listSubmissions)).items).toHaveLength(1);
});

test('refuses the id of another athlete’s place', async () => {
  const { id } = await submitPlace(await server.createAthlete());

  await expect(submitPlace(athlete, { id })).rejects.toThrow('status=403');
});

test('stores nothing when an upload is missing', async () => {
  await expect(submitPlace(athlete, { mediaIds: [randomUUID()] })).rejects.toThrow(
    'upload_missing',
  );

  expect((await athlete.call(submissionRoutes.listSubmissions)).items).toEqual([]);
});

test('keeps only the URL of a pasted map link', async () => {
  const gym = await submitPlace(athlete, {
    type: 'gym',
    mapLink: 'Ma salle https://maps.app.goo.gl/AbC !',
  });

  expect(gym.mapLink).toBe('https://maps.app.goo.gl/AbC');
});

test('refuses a map link that is not an http(s) or geo URL', async () => {
  await expect(submitPlace(athlete, { type: 'gym', mapLink: 'tel:0102030405' })).rejects.toThrow(
    'status=400',
  );
});

test('refuses a submission beyond the pending limit', async () => {
  const row = { type: 'park', name: 'Pending', lat: 1, lon: 1, createdBy: athlete.id } as const;
  await server.db.insertInto('places').values(Array(MAX_PENDING_SUBMISSIONS).fill(row)).execute();

  await expect(submitPlace(athlete)).rejects.toThrow('too_many_pending_submissions');
});

test.each([
  { meters: 29, type: 'park', isDuplicate: true },
  { meters: 31, type: 'park', isDuplicate: false },
  { meters: 5, type: 'gym', isDuplicate: false },
])(
  'a $type $meters m from a park: isDuplicate=$isDuplicate',
  async ({ meters, type, isDuplicate }) => {
    const park = await server.insertPlace();

    const duplicateIds = await listDuplicateIds(athlete, offsetNorth(park, meters), type);

    expect(duplicateIds.includes(park.id)).toBe(isDuplicate);
  },
);

test('leaves another athlete’s pending place out of the duplicate check', async () => {
  const { id, lat, lon } = await submitPlace(await server.createAthlete());

  expect(await listDuplicateIds(athlete, { lat, lon })).not.toContain(id);
});

test('accepts a place on top of an existing one', async () => {
  const { lat, lon } = await server.insertPlace();

  expect(await submitPlace(athlete, { lat, lon })).toMatchObject({ status: 'pending' });
});

test('fills in the address and the country from the gazetteer', async () => {
  await insertTestTowns(server);

  expect(await submitPlace(athlete)).toMatchObject({
    address: 'Paris, France',
    town: 'Paris',
    country: 'FR',
  });
});
