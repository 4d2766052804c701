import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { buildSession, buildSet, editSession } from '../../../../test/support/sessions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createSessionClient } from './sessionClient';

const server = setUpTestServer();
const importId = randomUUID();
let athlete;
let session;

beforeEach(async () => {
  athlete = await createSessionClient(server);
  session = buildSession({ startedAt: '2026-03-02T18:05:10+01:00' });
});

test('an imported workout earns no XP and posts no card, even after an edit', async () => {
  await athlete.importSessions(importId, [session]);
  await athlete.putSession(editSession(session, { title: 'Edited' }));

  expect(await athlete.listSessions()).toMatchObject([{ importId, title: 'Edited' }]);
  expect(await athlete.getXp()).toBe(0);
  expect(await athlete.listActivities()).toEqual([]);
});

test('a replayed batch adds nothing', async () => {
  await athlete.importSessions(importId, [session]);

  const { status } = await athlete.importSessions(importId, [session]);

  expect(status).toBe(204);
  expect(await athlete.listSessions()).toHaveLength(1);
});

test('a replayed batch does not revive a deleted workout', async () => {
  await athlete.importSessions(importId, [session]);
  await athlete.deleteSession(session.id);

  await athlete.importSessions(importId, [session]);

  expect(await athlete.listSessions()).toEqual([]);
});

test('the same file imported in another time zone is reported as deleted', async () => {
  const duplicate = buildSession({ startedAt: '2026-03-02T18:05:00-05:00', utcOffsetMin: -300 });
  await athlete.importSessions(importId, [session]);

  await athlete.importSessions(randomUUID(), [duplicate]);

  expect(await athlete.listChanges({})).toMatchObject({
    sessions: [{ id: session.id }],
    deletedIds: [duplicate.id],
  });
});

test.each([
  ['session_has_no_sets', []],
  ['unknown_exercise', [buildSet({ exerciseId: randomUUID() })]],
])('refuses the whole batch with %s', async (code, sets) => {
  const { body } = await athlete.importSessions(importId, [session, buildSession({ sets })]);

  expect(body.code).toBe(code);
  expect(await athlete.listSessions()).toEqual([]);
});

test('undo deletes only the workouts of that import', async () => {
  const loggedSession = buildSession();
  await athlete.putSession(loggedSession);
  await athlete.importSessions(importId, [session]);

  await athlete.undoImport(importId);

  expect(await athlete.listChanges({})).toMatchObject({
    sessions: [{ id: loggedSession.id }],
    deletedIds: [session.id],
  });
});

test("undo does not reach another athlete's import", async () => {
  await athlete.importSessions(importId, [session]);

  await (await createSessionClient(server)).undoImport(importId);

  expect(await athlete.listSessions()).toHaveLength(1);
});

test('a batch or an edit that arrives after the undo adds nothing', async () => {
  await athlete.undoImport(importId);

  await athlete.importSessions(importId, [session]);
  await athlete.putSession({ ...session, importId });

  expect(await athlete.listSessions()).toEqual([]);
});

test('a file can be imported again after its undo', async () => {
  await athlete.importSessions(importId, [session]);
  await athlete.undoImport(importId);

  await athlete.importSessions(randomUUID(), [{ ...session, id: randomUUID() }]);

  expect(await athlete.listSessions()).toHaveLength(1);
});
