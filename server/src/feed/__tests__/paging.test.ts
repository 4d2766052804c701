import { FEED_SCOPES, feedRoutes } from '@traction/core/api/feed';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import {
  blockAthlete,
  getIds,
  insertActivity,
  listAllItems,
  listFeedItems,
} from '../../../../test/support/community';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { listFeed } from '../feed';

const server = setUpTestServer();

// 400 authors with every whereabouts setting, a few very active, and many equal timestamps.
beforeAll(() =>
  sql`
    insert into users (id, auth_id, display_name, terms_version, whereabouts, suspension_reason)
    select md5(n::text)::uuid, 'test', 'Author', '1',
      (enum_range(null::whereabouts_audience))[1 + n % 3], case when n % 17 = 0 then 'Spam' end
    from generate_series(1, 400) as n;

    insert into activities (id, user_id, kind, ref_id, created_at)
    select md5('activity' || n)::uuid,
      md5((case when n % 5 = 0 then 1 + n % 3 else 1 + n % 397 end)::text)::uuid,
      (enum_range(null::activity_kind))[1 + n % 4], gen_random_uuid(),
      timestamptz '2026-01-01' + (n * 31 % 211) * interval '1 hour'
    from generate_series(1, 1500) as n`.execute(server.db),
);

/** The viewer follows the first `followeeCount` authors, and every second one follows back. */
async function createViewer(followeeCount: number) {
  const viewer = await server.createAthlete();
  await sql`
    insert into follows (follower_id, followee_id)
    select ${viewer.id}::uuid, md5(n::text)::uuid from generate_series(1, ${followeeCount}) as n
    union all
    select md5(n::text)::uuid, ${viewer.id} from generate_series(1, ${followeeCount}, 2) as n`.execute(
    server.db,
  );
  return viewer;
}

async function listExpectedFriendsIds(viewer): Promise<string[]> {
  const { rows } = await sql`
    select activities.id from activities
    join users on users.id = activities.user_id
    join follows on follows.followee_id = users.id and follows.follower_id = ${viewer.id}
    left join follows as back on back.follower_id = users.id and back.followee_id = ${viewer.id}
    where suspension_reason is null and (
      kind <> 'checkin' or whereabouts = 'followers'
      or (whereabouts = 'mutual' and back.follower_id is not null)
    )
    order by activities.created_at desc, activities.id desc`.execute(server.db);
  return getIds(rows);
}

test.each([
  [0, 25],
  [2, 7],
  [30, 1],
  [30, 25],
  [200, 100],
  [350, 25],
])(
  'the Friends feed of %i follows in pages of %i equals the plain query',
  async (followeeCount, limit) => {
    const viewer = await createViewer(followeeCount);

    const items = await listAllItems(viewer, feedRoutes.listFeed, {
      query: { scope: 'friends', limit },
    });

    expect(getIds(items)).toEqual(await listExpectedFriendsIds(viewer));
  },
);

test('the pages of the Community feed equal the plain query', async () => {
  const { rows: expectedRows } = await sql`
    select activities.id from activities join users on users.id = activities.user_id
    where suspension_reason is null and kind <> 'checkin'
    order by activities.created_at desc, activities.id desc`.execute(server.db);

  const items = await listAllItems(await createViewer(0), feedRoutes.listFeed, {
    query: { scope: 'community', limit: 100 },
  });

  expect(getIds(items)).toEqual(getIds(expectedRows));
});

test('an activity posted between two pages causes no gap or repeat', async () => {
  const viewer = await createViewer(30);
  const expectedIds = (await listExpectedFriendsIds(viewer)).slice(25, 50);
  const firstPage = await viewer.call(feedRoutes.listFeed);
  await insertActivity(server, firstPage.items[0].athlete);

  const secondPage = await viewer.call(feedRoutes.listFeed, {
    query: { cursor: firstPage.nextCursor },
  });

  expect(getIds(secondPage.items)).toEqual(expectedIds);
});

test.each(FEED_SCOPES)('viewers in one batch each get their own %s feed', async scope => {
  const viewers = [];
  for (const count of [30, 30, 2, 0, 350, 350, 200]) viewers.push(await createViewer(count));
  const readFeed = viewer => listFeed(server.context, { userId: viewer.id }, { scope, limit: 25 });
  for (const blocker of [viewers[1], viewers[5]]) {
    await blockAthlete(blocker, (await readFeed(blocker)).items[0].athlete);
  }
  const expectedPages = [];
  for (const viewer of viewers) expectedPages.push(await readFeed(viewer));

  expect(await Promise.all(viewers.map(readFeed))).toEqual(expectedPages);
});

test('dates a card in UTC with milliseconds', async () => {
  const [card] = await listFeedItems(await createViewer(30));

  expect(card.createdAt).toBe(new Date(card.createdAt).toISOString());
});

test('refuses a malformed cursor', async () => {
  const viewer = await createViewer(0);

  const response = await viewer.send(feedRoutes.listFeed, { query: { cursor: 'not-a-cursor' } });

  expect(response.status).toBe(400);
});
