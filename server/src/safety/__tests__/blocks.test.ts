import { peopleRoutes } from '@traction/core/api/people';
import { safetyRoutes } from '@traction/core/api/safety';
import { beforeEach, expect, test } from 'vitest';
import {
  blockAthlete,
  createAthletePair,
  createAthletes,
  getIds,
  listAllItems,
} from '../../../../test/support/community';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();
let blocker, blocked;

beforeEach(async () => {
  ({ viewer: blocker, author: blocked } = await createAthletePair(server, 'mutual'));
  await blockAthlete(blocker, blocked);
});

function requestProfile(viewer, { id }) {
  return viewer.send(peopleRoutes.getAthlete, { params: { id } });
}

test('a block ends follows both ways', async () => {
  expect((await requestProfile(blocker, blocker)).body).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
});

test('a block hides each profile from the other athlete', async () => {
  expect((await requestProfile(blocker, blocked)).status).toBe(404);
  expect((await requestProfile(blocked, blocker)).status).toBe(404);
});

test('a blocked athlete cannot follow the blocker', async () => {
  const response = await blocked.send(peopleRoutes.followAthlete, { params: { id: blocker.id } });

  expect(response.status).toBe(404);
});

test('a follow sent together with a block does not outlive it', async () => {
  for (const athlete of await createAthletes(server, 5)) {
    await Promise.all([
      athlete.send(peopleRoutes.followAthlete, { params: { id: blocker.id } }),
      blockAthlete(blocker, athlete),
    ]);
  }

  expect((await requestProfile(blocker, blocker)).body.followerCount).toBe(0);
});

test('unblocking shows the profile again without restoring follows', async () => {
  await blocker.call(safetyRoutes.unblockAthlete, { params: { id: blocked.id } });

  expect((await requestProfile(blocker, blocked)).body).toMatchObject({
    isFollowee: false,
    isFollower: false,
  });
});

test('the blocked athlete cannot lift the block', async () => {
  await blocked.call(safetyRoutes.unblockAthlete, { params: { id: blocker.id } });

  expect((await requestProfile(blocked, blocker)).status).toBe(404);
});

test('lists blocked athletes newest first across pages', async () => {
  const athlete = await server.createAthlete();
  await blockAthlete(blocker, athlete);

  const items = await listAllItems(blocker, safetyRoutes.listBlockedAthletes, {
    query: { limit: 1 },
  });

  expect(getIds(items)).toEqual([athlete.id, blocked.id]);
});

test('the block list does not reveal who has blocked the caller', async () => {
  expect((await blocked.call(safetyRoutes.listBlockedAthletes)).items).toEqual([]);
});

test('refuses to block yourself', async () => {
  const response = await blocker.send(safetyRoutes.blockAthlete, { params: { id: blocker.id } });

  expect(response.body.code).toBe('self_block');
});
