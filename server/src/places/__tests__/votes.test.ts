import { placeRoutes } from '@traction/core/api/places';
import { encodeEquipmentMask } from '@traction/core/equipment';
import { beforeAll, expect, test } from 'vitest';
import { getPlace, sendVote } from '../../../../test/support/contributions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let athlete, otherAthlete;

beforeAll(async () => {
  [athlete, otherAthlete] = await Promise.all([server.createAthlete(), server.createAthlete()]);
});

async function createPlaceWithRingVotes() {
  const place = await server.insertPlace();
  await sendVote(athlete, place, 'rings');
  await sendVote(otherAthlete, place, 'rings');
  return place;
}

async function getEquipment(place) {
  return (await getPlace(athlete, place)).equipment;
}

test('shows an item from its second present vote', async () => {
  expect(await getEquipment(await createPlaceWithRingVotes())).toEqual(['rings']);
});

test('counts a repeated vote once', async () => {
  const place = await server.insertPlace();

  await sendVote(athlete, place, 'bars');
  await sendVote(athlete, place, 'bars');

  expect((await getPlace(athlete, place)).votes[0]).toMatchObject({
    presentCount: 1,
    myVote: true,
  });
});

test('hides an item when a changed vote makes a tie', async () => {
  const place = await createPlaceWithRingVotes();

  await sendVote(athlete, place, 'rings', false);

  expect(await getEquipment(place)).toEqual([]);
});

test('hides an item when a withdrawal leaves one vote', async () => {
  const place = await createPlaceWithRingVotes();

  await athlete.call(placeRoutes.withdrawVote, { params: { id: place.id, equipment: 'rings' } });

  expect(await getEquipment(place)).toEqual([]);
});

test('keeps imported equipment against one absent vote', async () => {
  const place = await server.insertPlace({ equipment: ['dips'] });

  await sendVote(athlete, place, 'dips', false);

  expect(await getEquipment(place)).toEqual(['dips']);
});

test('hides imported equipment after two absent votes', async () => {
  const place = await server.insertPlace({ equipment: ['dips'] });

  await sendVote(athlete, place, 'dips', false);
  await sendVote(otherAthlete, place, 'dips', false);

  expect(await getEquipment(place)).toEqual([]);
});

test('combines a changed import with the votes', async () => {
  const place = await createPlaceWithRingVotes();

  await server.db
    .updateTable('places')
    .set({ importedEquipmentMask: encodeEquipmentMask(['bars']) })
    .where('id', '=', place.id)
    .execute();

  expect(await getEquipment(place)).toEqual(['bars', 'rings']);
});
