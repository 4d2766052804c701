import { randomUUID } from 'node:crypto';
import { CONTENT_KINDS, safetyRoutes } from '@traction/core/api/safety';
import { userRoutes } from '@traction/core/api/users';
import { beforeEach, expect, test } from 'vitest';
import { createAthletes, listAllItems } from '../../../../test/support/community';
import { createTestEvent } from '../../../../test/support/events';
import { createJpeg } from '../../../../test/support/photos';
import { createPendingRecord, createValidatedRecord } from '../../../../test/support/records';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { findPublishedContent } from '../reports';

const server = setUpTestServer();
const TAKE_DOWN = { decision: 'approve', reason: 'Advertising' };
let author, reporter, moderator;

beforeEach(async () => {
  await server.db.deleteFrom('contentReports').execute();
  [author, reporter] = await createAthletes(server, 2);
  moderator = await server.createModerator();
});

async function insertContribution(table, columns) {
  const place = await server.insertPlace();
  return server.db
    .insertInto(table)
    .values({ id: randomUUID(), placeId: place.id, userId: author.id, ...columns })
    .returning('id')
    .executeTakeFirstOrThrow();
}

const CONTENT_FACTORIES = {
  athlete: () => author,
  review: () => insertContribution('reviews', { stars: 1, text: 'Buy my whey' }),
  photo: async () =>
    insertContribution('photos', {
      status: 'approved',
      mediaId: await author.upload(await createJpeg()),
    }),
  video: () => createValidatedRecord(server, author),
  event: async () => (await createTestEvent(server, { organizer: author })).event,
};

function sendReport(athlete, target, fields = {}) {
  return athlete.send(safetyRoutes.reportContent, {
    body: { target, category: 'spam', ...fields },
  });
}

function listQueue() {
  return listAllItems(moderator, safetyRoutes.listContentReports, { query: { limit: 1 } });
}

async function createReport(kind) {
  const { id } = await CONTENT_FACTORIES[kind]();
  await sendReport(reporter, { kind, id });
  return (await listQueue()).at(-1);
}

function decideReport({ id }, body = TAKE_DOWN, decider = moderator) {
  return decider.send(safetyRoutes.decideContentReport, { params: { id }, body });
}

test.each(['review', 'photo', 'video', 'event'])('a take-down removes the %s', async kind => {
  const report = await createReport(kind);

  await decideReport(report);

  expect(await findPublishedContent(server.db, report.target)).toBeUndefined();
});

test.each(CONTENT_KINDS)(
  'the take-down of kind=%s tells the author the reason once',
  async kind => {
    await decideReport(await createReport(kind));

    const rows = await server.db
      .selectFrom('notifications')
      .select('payload')
      .where('userId', '=', author.id)
      .execute();
    expect(rows.filter(({ payload }) => payload.reason === TAKE_DOWN.reason)).toHaveLength(1);
  },
);

test('the take-down of a profile resets its name and avatar', async () => {
  await author.call(userRoutes.updateMe, {
    body: { avatarMediaId: await author.upload(await createJpeg()) },
  });

  await decideReport(await createReport('athlete'));

  expect(await author.call(userRoutes.getMe)).toMatchObject({
    displayName: expect.stringMatching(/^Athlete \w{4}$/),
    avatarUrl: null,
  });
});

test('a take-down can also suspend the author', async () => {
  await decideReport(await createReport('review'), { ...TAKE_DOWN, suspendsAuthor: true });

  expect((await author.call(userRoutes.getMe)).suspensionReason).toBe(TAKE_DOWN.reason);
});

test('a take-down requires a reason', async () => {
  const response = await decideReport(await createReport('review'), { decision: 'approve' });

  expect(response.body.code).toBe('reason_required');
});

test('a dismissal keeps the content', async () => {
  const report = await createReport('review');

  await decideReport(report, { decision: 'reject' });

  expect(await findPublishedContent(server.db, report.target)).toBeDefined();
});

test('the queue lists targets oldest first', async () => {
  await createReport('review');
  await createReport('athlete');

  expect((await listQueue()).map(({ target }) => target.kind)).toEqual(['review', 'athlete']);
});

test('the queue groups the reports on one target', async () => {
  const { target } = await createReport('review');

  await sendReport(await server.createAthlete(), target, { category: 'fake', note: 'Never came' });

  expect(await listQueue()).toMatchObject([
    { reportCount: 2, categories: ['spam', 'fake'], notes: ['Never came'] },
  ]);
});

test('a repeated report counts once', async () => {
  const { target } = await createReport('review');

  await sendReport(reporter, target);

  expect(await listQueue()).toMatchObject([{ reportCount: 1 }]);
});

test('a decision closes every report on the target', async () => {
  const report = await createReport('review');
  await sendReport(await server.createAthlete(), report.target);

  await decideReport(report, { decision: 'reject' });

  expect(await listQueue()).toEqual([]);
});

test('the queue shows the text as it was reported', async () => {
  const { target } = await createReport('review');

  await server.db
    .updateTable('reviews')
    .set({ text: 'Nice park' })
    .where('id', '=', target.id)
    .execute();

  expect(await listQueue()).toMatchObject([{ excerpt: 'Buy my whey' }]);
});

test('the queue links to a reported photo', async () => {
  const { imageUrl } = await createReport('photo');

  expect((await fetch(imageUrl)).status).toBe(200);
});

test('one of two concurrent decisions is refused', async () => {
  const report = await createReport('review');

  const responses = await Promise.all([decideReport(report), decideReport(report)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test.each(['author', 'reporter'])('a moderator who is the %s cannot decide', async role => {
  const report = await createReport('review');
  const decider = { author, reporter }[role];
  await server.updateUser(decider.id, { role: 'moderator' });

  expect((await decideReport(report, TAKE_DOWN, decider)).body.code).toBe('own_submission');
});

test('refuses a report on your own content', async () => {
  const response = await sendReport(author, { kind: 'athlete', id: author.id });

  expect(response.body.code).toBe('self_report');
});

test('refuses a report on a video that is not public', async () => {
  const { id } = await createPendingRecord(server, author);

  expect((await sendReport(reporter, { kind: 'video', id })).status).toBe(404);
});
