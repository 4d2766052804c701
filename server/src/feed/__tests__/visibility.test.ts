import { randomUUID } from 'node:crypto';
import { feedRoutes } from '@traction/core/api/feed';
import { describe, expect, test } from 'vitest';
import {
  blockAthlete,
  createAthletePair,
  getIds,
  insertActivity,
  listFeedItems,
  WHEREABOUTS_CASES,
} from '../../../../test/support/community';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { upsertActivity } from '../activities';

const server = setUpTestServer();

async function insertActivityAtPlace(author, kind, placeColumns = {}) {
  const place = await server.insertPlace(placeColumns);
  return insertActivity(server, author, { kind, placeId: place.id });
}

async function listProfileItems(viewer, { id }) {
  return (await viewer.call(feedRoutes.listAthleteActivities, { params: { id } })).items;
}

describe.each(WHEREABOUTS_CASES)(
  'whereabouts=%s relation=%s',
  (whereabouts, relation, isVisible) => {
    test(`a check-in in the Friends feed has isVisible=${isVisible}`, async () => {
      const { author, viewer } = await createAthletePair(server, relation, whereabouts);
      await insertActivityAtPlace(author, 'checkin');

      expect(await listFeedItems(viewer)).toHaveLength(Number(isVisible));
    });

    test(`a check-in on the profile has isVisible=${isVisible}`, async () => {
      const { author, viewer } = await createAthletePair(server, relation, whereabouts);
      await insertActivityAtPlace(author, 'checkin');

      expect(await listProfileItems(viewer, author)).toHaveLength(Number(isVisible));
    });

    test(`the place of a workout has isVisible=${isVisible}`, async () => {
      const { author, viewer } = await createAthletePair(server, relation, whereabouts);
      const { id } = await insertActivityAtPlace(author, 'session');

      const items = await listFeedItems(viewer, 'community');

      expect(items.find(item => item.id === id).place !== null).toBe(isVisible);
    });
  },
);

test('an athlete sees their own private check-in', async () => {
  const author = await server.createAthlete({ whereabouts: 'private' });
  const { placeId } = await insertActivityAtPlace(author, 'checkin');

  expect(await listProfileItems(author, author)).toMatchObject([{ place: { id: placeId } }]);
});

test('the Community feed carries no check-in, even between mutual follows', async () => {
  const { author, viewer } = await createAthletePair(server, 'mutual');
  const { id } = await insertActivityAtPlace(author, 'checkin');

  expect(getIds(await listFeedItems(viewer, 'community'))).not.toContain(id);
});

test('the place of a record is public', async () => {
  const { author, viewer } = await createAthletePair(server, 'stranger', 'private');
  const { placeId } = await insertActivityAtPlace(author, 'record');

  expect(await listProfileItems(viewer, author)).toMatchObject([{ place: { id: placeId } }]);
});

test('a pending place is not named', async () => {
  const { author, viewer } = await createAthletePair(server, 'mutual');
  await insertActivityAtPlace(author, 'session', { status: 'pending' });

  expect(await listFeedItems(viewer)).toMatchObject([{ place: null }]);
});

test.each(['friends', 'community'])('the %s feed hides a suspended athlete', async scope => {
  const { author, viewer } = await createAthletePair(server, 'mutual');
  const { id } = await insertActivity(server, author);

  await server.updateUser(author.id, { suspensionReason: 'Spam' });

  expect(getIds(await listFeedItems(viewer, scope))).not.toContain(id);
});

test.each([
  ['viewer', 'author'],
  ['author', 'viewer'],
])('the Community feed hides the author when the %s blocks the %s', async (blocker, blocked) => {
  const pair = await createAthletePair(server, 'stranger');
  const { id } = await insertActivity(server, pair.author);

  await blockAthlete(pair[blocker], pair[blocked]);

  expect(getIds(await listFeedItems(pair.viewer, 'community'))).not.toContain(id);
});

test('an activity dated in the future cannot stay at the top of a feed', async () => {
  const { author, viewer } = await createAthletePair(server, 'follower');

  await upsertActivity(server.db, {
    userId: author.id,
    kind: 'session',
    refId: randomUUID(),
    createdAt: '2199-01-01T00:00:00Z',
  });

  const [{ createdAt }] = await listFeedItems(viewer);
  expect(Date.parse(createdAt)).toBeLessThan(Date.now() + 1000);
});
