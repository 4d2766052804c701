import { MAX_FOLLOWING_COUNT, peopleRoutes } from '@traction/core/api/people';
import { beforeEach, expect, test } from 'vitest';
import {
  createAthletes,
  followAthlete,
  getIds,
  insertActivity,
  listAllItems,
  listFeedItems,
} from '../../../../test/support/community';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let follower, followee;

beforeEach(async () => {
  [follower, followee] = await createAthletes(server, 2);
  await followAthlete(follower, followee);
});

function getProfile(viewer, { id }) {
  return viewer.call(peopleRoutes.getAthlete, { params: { id } });
}

test("a follow shows on the followee's profile", async () => {
  expect(await getProfile(follower, followee)).toMatchObject({
    isFollowee: true,
    isFollower: false,
    followerCount: 1,
    followingCount: 0,
  });
});

test("a follow shows on the follower's profile", async () => {
  expect(await getProfile(followee, follower)).toMatchObject({
    isFollowee: false,
    isFollower: true,
    followerCount: 0,
    followingCount: 1,
  });
});

test('a repeated follow counts once', async () => {
  await followAthlete(follower, followee);

  expect((await getProfile(follower, followee)).followerCount).toBe(1);
});

test('a follow notifies the followee', async () => {
  const rows = await server.db
    .selectFrom('notifications')
    .select('payload')
    .where('userId', '=', followee.id)
    .execute();

  expect(rows).toEqual([{ payload: { kind: 'follow', followerId: follower.id } }]);
});

test('unfollowing removes the athlete from the Friends feed', async () => {
  await insertActivity(server, followee);

  await follower.call(peopleRoutes.unfollowAthlete, { params: { id: followee.id } });

  expect(await listFeedItems(follower)).toEqual([]);
});

test('deleting an account updates the counts of both its followers and its followees', async () => {
  await followAthlete(followee, follower);

  await server.db.deleteFrom('users').where('id', '=', follower.id).execute();

  expect(await getProfile(followee, followee)).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
});

test('athletes who all follow each other at once get exact counts', async () => {
  const athletes = await createAthletes(server, 4);

  await Promise.all(
    athletes.flatMap(athlete =>
      athletes.filter(other => other !== athlete).map(other => followAthlete(athlete, other)),
    ),
  );

  for (const athlete of athletes) {
    expect(await getProfile(athlete, athlete)).toMatchObject({
      followerCount: 3,
      followingCount: 3,
    });
  }
});

test('refuses to follow yourself', async () => {
  const response = await follower.send(peopleRoutes.followAthlete, { params: { id: follower.id } });

  expect(response.body.code).toBe('self_follow');
});

test('refuses a follow beyond the limit', async () => {
  const { id } = await server.createAthlete();
  await server.updateUser(follower.id, { followingCount: MAX_FOLLOWING_COUNT });

  const response = await follower.send(peopleRoutes.followAthlete, { params: { id } });

  expect(response.body.code).toBe('follow_limit');
});

test('lists followers newest first across pages', async () => {
  const laterFollowers = await createAthletes(server, 2);
  for (const athlete of laterFollowers) await followAthlete(athlete, followee);

  const items = await listAllItems(follower, peopleRoutes.listFollowers, {
    params: { id: followee.id },
    query: { limit: 2 },
  });

  expect(getIds(items)).toEqual(getIds([follower, ...laterFollowers]).reverse());
});

test('a follow list hides a suspended athlete', async () => {
  await server.updateUser(followee.id, { suspensionReason: 'Spam' });

  const { items } = await follower.call(peopleRoutes.listFollowing, {
    params: { id: follower.id },
  });

  expect(items).toEqual([]);
});
