import { feedRoutes } from '@traction/core/api/feed';
import { beforeEach, expect, test } from 'vitest';
import {
  blockAthlete,
  createAthletePair,
  createAthletes,
  getIds,
  insertActivity,
  listAllItems,
  listFeedItems,
} from '../../../../test/support/community';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let author, viewer, activity;

beforeEach(async () => {
  ({ author, viewer } = await createAthletePair(server, 'follower'));
  activity = await insertActivity(server, author);
});

function addReaction(athlete, type = 'fire', { id } = activity) {
  return athlete.send(feedRoutes.addReaction, { params: { id, type } });
}

async function getCard() {
  return (await listFeedItems(viewer))[0];
}

function listReactions(athlete) {
  return listAllItems(athlete, feedRoutes.listReactions, {
    params: { id: activity.id },
    query: { limit: 2 },
  });
}

test('an athlete sets each type once', async () => {
  for (const type of ['fire', 'fire', 'strong']) await addReaction(viewer, type);

  expect((await getCard()).reactionCounts).toEqual({ fire: 1, clap: 0, strong: 1 });
});

test("myReactions holds only the caller's own", async () => {
  await addReaction(viewer, 'clap');
  await addReaction(author, 'fire');

  expect((await getCard()).myReactions).toEqual(['clap']);
});

test('removing a reaction leaves the other types', async () => {
  await addReaction(viewer, 'fire');
  await addReaction(viewer, 'clap');

  await viewer.call(feedRoutes.removeReaction, { params: { id: activity.id, type: 'fire' } });

  expect((await getCard()).reactionCounts).toEqual({ fire: 0, clap: 1, strong: 0 });
});

test('concurrent reactions are all counted', async () => {
  const athletes = await createAthletes(server, 6);

  await Promise.all(athletes.map(athlete => addReaction(athlete)));

  expect((await getCard()).reactionCounts.fire).toBe(6);
});

test('deleting an account removes its reactions from the counts', async () => {
  const athlete = await server.createAthlete();
  await addReaction(athlete);

  await server.db.deleteFrom('users').where('id', '=', athlete.id).execute();

  expect((await getCard()).reactionCounts.fire).toBe(0);
});

test('refuses a reaction to a hidden check-in', async () => {
  const checkIn = await insertActivity(server, author, { kind: 'checkin' });

  expect((await addReaction(viewer, 'fire', checkIn)).status).toBe(404);
});

test('refuses a reaction from a blocked athlete', async () => {
  await blockAthlete(author, viewer);

  expect((await addReaction(viewer)).status).toBe(404);
});

test('lists each athlete who reacted once', async () => {
  const athletes = await createAthletes(server, 3);
  for (const athlete of athletes) {
    await addReaction(athlete, 'strong');
    await addReaction(athlete, 'fire');
  }

  expect(await listReactions(author)).toMatchObject(
    getIds(athletes)
      .sort()
      .map(id => ({ athlete: { id }, types: ['fire', 'strong'] })),
  );
});

test('the list of reactions hides a blocked athlete', async () => {
  const athlete = await server.createAthlete();
  await addReaction(athlete);

  await blockAthlete(viewer, athlete);

  expect(await listReactions(viewer)).toEqual([]);
});

test("a block removes the blocked athlete's reactions from the blocker's cards", async () => {
  const athlete = await server.createAthlete();
  await addReaction(athlete);

  await blockAthlete(author, athlete);

  expect((await getCard()).reactionCounts.fire).toBe(0);
});
