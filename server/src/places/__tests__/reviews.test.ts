import { accountRoutes } from '@traction/core/api/accounts';
import { reviewRoutes } from '@traction/core/api/reviews';
import { DAY_MS, HOUR_MS } from '@traction/core/duration';
import { beforeEach, expect, test } from 'vitest';
import {
  getPlace,
  getTimeFromNow,
  getXp,
  sendReview,
} from '../../../../test/support/contributions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { removeReview } from '../removal';

const server = setUpTestServer();
let athlete, place;

beforeEach(async () => {
  [athlete, place] = await Promise.all([server.createAthlete(), server.insertPlace()]);
});

function listReviews(client, query = {}) {
  return client.call(reviewRoutes.listReviews, { params: { id: place.id }, query });
}

function deleteReview(query = {}) {
  return athlete.call(reviewRoutes.deleteReview, { params: { id: place.id }, query });
}

async function getMyReview() {
  return (await getPlace(athlete, place)).myReview;
}

test('averages the stars', async () => {
  await sendReview(athlete, place, { stars: 5 });
  await sendReview(await server.createAthlete(), place, { stars: 2 });

  expect(await getPlace(athlete, place)).toMatchObject({
    ratingAvg: 3.5,
    ratingCount: 2,
    starCounts: [0, 1, 0, 0, 1],
  });
});

test('edits the existing review when the athlete writes again', async () => {
  await sendReview(athlete, place, { stars: 5 });
  await sendReview(athlete, place, { stars: 1 });

  expect(await getPlace(athlete, place)).toMatchObject({ ratingAvg: 1, ratingCount: 1 });
});

test('ignores an older version that arrives late', async () => {
  await sendReview(athlete, place, { stars: 5 });
  await sendReview(athlete, place, { stars: 1, createdAt: getTimeFromNow(-HOUR_MS) });

  expect(await getMyReview()).toMatchObject({ stars: 5 });
});

test('accepts a replay after a deletion without restoring the review', async () => {
  const { body: review } = await sendReview(athlete, place, { createdAt: getTimeFromNow(HOUR_MS) });
  await deleteReview();

  expect((await sendReview(athlete, place, review)).status).toBe(200);
  expect(await getMyReview()).toBeNull();
});

test('does not restore a review that a moderator removed', async () => {
  const { body: review } = await sendReview(athlete, place);
  await removeReview(server.db, review.id);

  await sendReview(athlete, place, review);

  expect(await getMyReview()).toBeNull();
});

test('keeps a review that is newer than a late deletion', async () => {
  await sendReview(athlete, place);

  await deleteReview({ deletedAt: getTimeFromNow(-HOUR_MS) });

  expect(await getMyReview()).not.toBeNull();
});

test('pays 5 XP once, also after deleting and writing again', async () => {
  await sendReview(athlete, place);
  await deleteReview();
  await sendReview(athlete, place, { createdAt: getTimeFromNow(1000) });

  expect(await getMyReview()).not.toBeNull();
  expect(await getXp(athlete)).toBe(5);
});

test('refuses the id of another athlete’s review', async () => {
  const { body: review } = await sendReview(await server.createAthlete(), place);

  expect((await sendReview(athlete, place, { id: review.id })).status).toBe(403);
});

test.each([
  [1000, 200],
  [1001, 400],
])('answers a text of %d characters with %d', async (length, status) => {
  expect((await sendReview(athlete, place, { text: '💪'.repeat(length) })).status).toBe(status);
});

test('does not date a review in the future', async () => {
  await sendReview(athlete, place, { createdAt: getTimeFromNow(DAY_MS) });

  expect(Date.parse((await getMyReview()).createdAt)).toBeLessThanOrEqual(Date.now());
});

test('pages reviews from newest to oldest', async () => {
  for (const stars of [1, 2, 3]) {
    await sendReview(await server.createAthlete(), place, {
      stars,
      createdAt: getTimeFromNow(-stars * DAY_MS),
    });
  }

  const firstPage = await listReviews(athlete, { limit: 2 });
  const secondPage = await listReviews(athlete, { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ stars: 1 }, { stars: 2 }]);
  expect(secondPage).toMatchObject({ items: [{ stars: 3 }], nextCursor: null });
});

test('keeps the review of a deleted account without its author', async () => {
  await sendReview(athlete, place);

  await athlete.call(accountRoutes.deleteAccount);

  expect((await listReviews(await server.createAthlete())).items).toMatchObject([
    { userId: null, author: null },
  ]);
});

test('hides the review of a blocked athlete', async () => {
  const author = await server.createAthlete();
  await sendReview(author, place);

  await server.db
    .insertInto('blocks')
    .values({ blockerId: author.id, blockedId: athlete.id })
    .execute();

  expect((await listReviews(athlete)).items).toEqual([]);
});

test('refuses the review list to a guest', async () => {
  await expect(listReviews(await server.createGuest())).rejects.toThrow('sign_in_required');
});
