import { feedRoutes } from '@traction/core/api/feed';
import { COMMUNITY_TOPIC } from '@traction/core/api/realtime';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  blockAthlete,
  createAthletePair,
  createAthletes,
  followAthlete,
  insertActivity,
  WHEREABOUTS_CASES,
} from '../../../../test/support/community';
import { openRealtimeClient } from '../../../../test/support/realtimeClient';
import { createValidatedRecord } from '../../../../test/support/records';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function openClient(viewer, topics = []) {
  const sentinel = await insertActivity(server, viewer, { kind: 'checkin' });
  const client = await openRealtimeClient(server, viewer, [...topics, sentinel.id]);
  return {
    ...client,
    /** Deletions are sent last, so every earlier event has arrived once the sentinel's has. */
    async drainEvents(type) {
      await server.db.deleteFrom('activities').where('id', '=', sentinel.id).execute();
      await client.waitForEvent('activityDeleted');
      return client.listEvents(type);
    },
  };
}

function addReaction(athlete, { id }) {
  return athlete.call(feedRoutes.addReaction, { params: { id, type: 'fire' } });
}

describe.each(WHEREABOUTS_CASES)(
  'whereabouts=%s relation=%s',
  (whereabouts, relation, isVisible) => {
    test(`a new check-in has isVisible=${isVisible}`, async () => {
      const { author, viewer } = await createAthletePair(server, relation, whereabouts);
      const client = await openClient(viewer);

      await insertActivity(server, author, { kind: 'checkin' });

      expect(await client.drainEvents('activityCreated')).toHaveLength(Number(isVisible));
    });

    test(`the place of an updated workout has isVisible=${isVisible}`, async () => {
      const { author, viewer } = await createAthletePair(server, relation, whereabouts);
      const activity = await insertActivity(server, author, {
        placeId: (await server.insertPlace()).id,
      });
      const client = await openClient(viewer, [activity.id]);
      await openClient(author, [activity.id]);

      await addReaction(author, activity);

      const events = await client.drainEvents('activityUpdated');
      expect(events.map(event => event.activity.place !== null)).toEqual([isVisible]);
    });
  },
);

test('a follower receives a new activity as HTTP serves it', async () => {
  const { author, viewer } = await createAthletePair(server, 'follower');
  const client = await openClient(viewer);

  await insertActivity(server, author, { placeId: (await server.insertPlace()).id });

  const { activity } = await client.waitForEvent('activityCreated');
  expect([{ ...activity, myReactions: [] }]).toEqual(
    (await viewer.call(feedRoutes.listFeed)).items,
  );
});

test('a subscriber receives the new reaction counts', async () => {
  const { author, viewer } = await createAthletePair(server, 'stranger');
  const activity = await insertActivity(server, author);
  const client = await openClient(author, [activity.id]);

  await addReaction(viewer, activity);

  expect((await client.waitForEvent('activityUpdated')).activity.reactionCounts.fire).toBe(1);
});

test('a block ends the updates of an existing subscription', async () => {
  const { author, viewer } = await createAthletePair(server, 'stranger');
  const activity = await insertActivity(server, author);
  const client = await openClient(viewer, [activity.id]);
  await blockAthlete(author, viewer);

  await addReaction(author, activity);

  expect(await client.drainEvents('activityUpdated')).toEqual([]);
});

test('one query serves every follower of a new activity', async () => {
  const [author, ...followers] = await createAthletes(server, 6);
  for (const follower of followers) await followAthlete(follower, author);
  const clients = await Promise.all(
    followers.map(follower => openRealtimeClient(server, follower)),
  );
  await (await openClient(author)).drainEvents();
  const querySpy = vi.spyOn(server.context.pool, 'query');
  onTestFinished(() => querySpy.mockRestore());

  await insertActivity(server, author);
  await Promise.all(clients.map(client => client.waitForEvent('activityCreated')));

  expect(querySpy).toHaveBeenCalledTimes(1);
});

test('a Community subscriber is told once for any number of activities', async () => {
  const { author, viewer } = await createAthletePair(server, 'stranger');
  const client = await openClient(viewer, [COMMUNITY_TOPIC]);
  await insertActivity(server, author);
  await client.waitForEvent('communityUpdated');

  await insertActivity(server, author);

  expect(await client.drainEvents('communityUpdated')).toHaveLength(1);
});

test('a Community subscriber is not told of a check-in', async () => {
  const { author, viewer } = await createAthletePair(server, 'mutual');
  const client = await openClient(viewer, [COMMUNITY_TOPIC]);

  await insertActivity(server, author, { kind: 'checkin' });

  expect(await client.drainEvents('communityUpdated')).toEqual([]);
});

test("a Community subscriber is not told of a blocked athlete's activity", async () => {
  const { author, viewer } = await createAthletePair(server, 'stranger');
  await blockAthlete(viewer, author);
  const client = await openClient(viewer, [COMMUNITY_TOPIC]);

  await insertActivity(server, author);

  expect(await client.drainEvents('communityUpdated')).toEqual([]);
});

test('an athlete is told of a new follower', async () => {
  const { author, viewer } = await createAthletePair(server, 'stranger');
  const client = await openClient(author);

  await followAthlete(viewer, author);

  expect(await client.drainEvents('followersChanged')).toHaveLength(1);
});

test('an athlete is told of a decision on their record', async () => {
  const athlete = await server.createAthlete();
  const client = await openClient(athlete);

  await createValidatedRecord(server, athlete);

  expect(await client.drainEvents('notification')).toEqual([
    { type: 'notification', kind: 'record' },
  ]);
});
