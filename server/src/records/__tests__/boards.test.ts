import { peopleRoutes } from '@traction/core/api/people';
import { safetyRoutes } from '@traction/core/api/safety';
import { skillRoutes } from '@traction/core/api/skills';
import { SKILLS } from '@traction/core/skills/index';
import { beforeEach, expect, test } from 'vitest';
import {
  createPendingRecord,
  createValidatedRecord,
  decideRecord,
} from '../../../../test/support/records';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import * as boards from '../boards';

const server = setUpTestServer();
let first;
let second;

beforeEach(async () => {
  await server.db.deleteFrom('records').execute();
  [first, second] = await Promise.all([server.createAthlete(), server.createAthlete()]);
});

function getSkillBoard(viewer, query = {}) {
  return viewer.call(skillRoutes.getSkillBoard, { params: { id: 'front-lever' }, query });
}

function getStaticBoard(viewer) {
  return viewer.call(skillRoutes.getCategoryBoard, { params: { category: 'Static' }, query: {} });
}

const listUserIds = board => board.items.map(({ userId }) => userId);

test('serves the skills of core', async () => {
  expect((await first.call(skillRoutes.listSkills)).items).toEqual(SKILLS);
});

test('lists an athlete once, with the earliest of their equal bests', async () => {
  await createValidatedRecord(server, first, { value: 8 });
  const best = await createValidatedRecord(server, first, { value: 25 });
  await createValidatedRecord(server, first, { value: 25 });

  expect((await getSkillBoard(second)).items).toMatchObject([
    { rank: 1, userId: first.id, value: 25, tier: 'Platinum', recordId: best.id },
  ]);
});

test('orders a tie by submission time, not by approval time', async () => {
  const earlierRecord = await createPendingRecord(server, first);
  await createValidatedRecord(server, second);
  await decideRecord(server, earlierRecord);

  expect(listUserIds(await getSkillBoard(first))).toEqual([first.id, second.id]);
});

test('returns the viewer’s rank when it is beyond the page', async () => {
  await createValidatedRecord(server, first);
  await createValidatedRecord(server, second);

  expect(await getSkillBoard(second, { limit: 1 })).toMatchObject({
    items: [{ rank: 1 }],
    ownEntry: { rank: 2 },
  });
});

test('keeps the position of a blocked athlete without identifying them', async () => {
  await createValidatedRecord(server, first, { value: 20 });
  await createValidatedRecord(server, second, { value: 10 });
  await first.call(safetyRoutes.blockAthlete, { params: { id: second.id } });

  expect((await getSkillBoard(second)).items).toMatchObject([
    { rank: 1, value: 20, userId: null, athlete: null, recordId: null },
    { rank: 2, userId: second.id },
  ]);
});

test('applies a block only to its own viewer within one batch', async () => {
  await createValidatedRecord(server, first);
  await first.call(safetyRoutes.blockAthlete, { params: { id: second.id } });
  const query = { scope: 'everyone', limit: 1 };

  const results = await Promise.all(
    [first, second, first].map(({ id }) =>
      boards.getCategoryBoard(server.context, { userId: id }, 'Static', query),
    ),
  );

  expect(results.map(board => board.items[0].userId)).toEqual([first.id, null, first.id]);
});

test('keeps the id of a blocked athlete out of the cursor', async () => {
  await createValidatedRecord(server, first, { value: 20 });
  await createValidatedRecord(server, second, { value: 10 });
  await first.call(safetyRoutes.blockAthlete, { params: { id: second.id } });

  const { nextCursor } = await getSkillBoard(second, { limit: 1 });

  expect(Buffer.from(nextCursor, 'base64url').toString()).not.toContain(first.id);
});

test('does not name a suspended athlete', async () => {
  await createValidatedRecord(server, first);
  await server.updateUser(first.id, { suspensionReason: 'Abuse' });

  expect((await getSkillBoard(second)).items).toMatchObject([{ rank: 1, athlete: null }]);
});

test('ranks only the viewer and their followees on the friends board', async () => {
  await createValidatedRecord(server, await server.createAthlete(), { value: 30 });
  await createValidatedRecord(server, first, { value: 10 });
  await createValidatedRecord(server, second, { value: 20 });
  await first.call(peopleRoutes.followAthlete, { params: { id: second.id } });

  expect((await getSkillBoard(first, { scope: 'friends' })).items).toMatchObject([
    { rank: 1, userId: second.id },
    { rank: 2, userId: first.id },
  ]);
});

test('sums tier points over simultaneous approvals in a category', async () => {
  const records = await Promise.all(
    [
      { skillId: 'front-lever', value: 30 },
      { skillId: 'planche', value: 5 },
      { skillId: 'l-sit', value: 10 },
    ].map(fields => createPendingRecord(server, first, fields)),
  );

  await Promise.all(records.map(record => decideRecord(server, record)));

  expect((await getStaticBoard(first)).items).toMatchObject([{ value: 5 + 2 + 1 }]);
});

test('keeps the lead in a category tie after an improvement within the same tier', async () => {
  await createValidatedRecord(server, first, { value: 10 });
  await createValidatedRecord(server, second, { value: 19 });
  await createValidatedRecord(server, first, { value: 11 });

  expect(listUserIds(await getStaticBoard(first))).toEqual([first.id, second.id]);
});

test('lists the leader of each skill at a place, most contested first', async () => {
  const { id: placeId } = await server.insertPlace();
  await createValidatedRecord(server, first, { placeId, skillId: 'dip', value: 20 });
  await createValidatedRecord(server, first, { placeId, value: 10 });
  await createValidatedRecord(server, second, { placeId, value: 11 });
  await createValidatedRecord(server, first, { value: 30 });

  const { items } = await first.call(skillRoutes.listPlaceLeaders, { params: { id: placeId } });

  expect(items).toMatchObject([
    { skillId: 'front-lever', userId: second.id, value: 11, athleteCount: 2 },
    { skillId: 'dip', userId: first.id, value: 20, athleteCount: 1 },
  ]);
});
