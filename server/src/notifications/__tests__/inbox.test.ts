import { notificationRoutes } from '@traction/core/api/notifications';
import { expect, test } from 'vitest';
import { insertBlock } from '../../../../test/support/events';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { deleteOldNotificationsJob } from '../inbox';
import { notifyUser } from '../notify';

const server = setUpTestServer();

async function notifyFollow(athlete, displayName = 'Test Follower') {
  const follower = await server.createAthlete({ displayName });
  await notifyUser(server.db, athlete.id, { kind: 'follow', followerId: follower.id });
  return follower;
}

async function listItems(athlete) {
  return (await athlete.call(notificationRoutes.listNotifications)).items;
}

async function getUnreadCount(athlete) {
  return (await athlete.call(notificationRoutes.getUnreadCount)).count;
}

test('returns a notice with its text in both languages and its link', async () => {
  const athlete = await server.createAthlete();
  const follower = await notifyFollow(athlete, 'Awa');

  expect(await listItems(athlete)).toMatchObject([
    {
      body: { en: 'Awa now follows you.', fr: 'Awa te suit.' },
      link: `traction://athletes/${follower.id}`,
      follower: { id: follower.id },
      isRead: false,
    },
  ]);
});

test('pages from the newest notice to the oldest', async () => {
  const athlete = await server.createAthlete();
  for (const name of ['First', 'Second', 'Third']) await notifyFollow(athlete, name);

  const firstPage = await athlete.call(notificationRoutes.listNotifications, {
    query: { limit: 2 },
  });
  const secondPage = await athlete.call(notificationRoutes.listNotifications, {
    query: { cursor: firstPage.nextCursor },
  });

  const items = [...firstPage.items, ...secondPage.items];
  expect(items.map(item => item.follower.displayName)).toEqual(['Third', 'Second', 'First']);
});

test('leaves unread a notice that is newer than the read time', async () => {
  const athlete = await server.createAthlete();
  await notifyFollow(athlete);
  const [displayedItem] = await listItems(athlete);
  await notifyFollow(athlete);

  await athlete.call(notificationRoutes.markRead, { body: { until: displayedItem.createdAt } });

  expect(await getUnreadCount(athlete)).toBe(1);
});

test('marks only the caller’s notices as read', async () => {
  const athlete = await server.createAthlete();
  const follower = await notifyFollow(athlete);

  await follower.call(notificationRoutes.markRead, { body: { until: '2099-01-01T00:00:00Z' } });

  expect(await getUnreadCount(athlete)).toBe(1);
});

test('keeps one notice for a repeated follow', async () => {
  const athlete = await server.createAthlete();
  const follower = await notifyFollow(athlete);

  await notifyUser(server.db, athlete.id, { kind: 'follow', followerId: follower.id });

  expect(await listItems(athlete)).toHaveLength(1);
});

test('neither lists nor counts the notice of a blocked follower', async () => {
  const athlete = await server.createAthlete();

  await insertBlock(server, athlete, await notifyFollow(athlete));

  expect(await listItems(athlete)).toEqual([]);
  expect(await getUnreadCount(athlete)).toBe(0);
});

test('deletes a follow notice with the follower’s account', async () => {
  const athlete = await server.createAthlete();
  const follower = await notifyFollow(athlete);

  await server.db.deleteFrom('users').where('id', '=', follower.id).execute();

  expect(await listItems(athlete)).toEqual([]);
});

test('deletes only the notices past the retention period', async () => {
  const athlete = await server.createAthlete();
  await notifyFollow(athlete, 'Old');
  await server.db.updateTable('notifications').set({ createdAt: '2020-01-01T00:00:00Z' }).execute();
  await notifyFollow(athlete, 'Recent');

  await deleteOldNotificationsJob.run(server.context);

  expect(await listItems(athlete)).toMatchObject([{ follower: { displayName: 'Recent' } }]);
});
