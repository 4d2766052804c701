import { randomUUID } from 'node:crypto';
import { sessionRoutes } from '@traction/core/api/sessions';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildSession,
  buildSets,
  editSession,
  getTimeDaysAgo,
} from '../../../../test/support/sessions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createSessionClient } from './sessionClient';

const server = setUpTestServer();
let athlete;

beforeEach(async () => {
  athlete = await createSessionClient(server);
});

function buildDailySessions(count) {
  return Array.from({ length: count }, (_, index) =>
    buildSession({ startedAt: getTimeDaysAgo(index + 1) }),
  );
}

function listIds(sessions) {
  return sessions.map(({ id }) => id);
}

/** A client that applies the change feed, two changes per request. */
function createReplica() {
  const ids = new Set();
  let cursor;
  async function pullChanges() {
    const page = await athlete.listChanges({ cursor, limit: 2 });
    page.sessions.forEach(({ id }) => ids.add(id));
    page.deletedIds.forEach(id => ids.delete(id));
    cursor = page.cursor;
    if (page.hasMore) await pullChanges();
  }
  return { ids, pullChanges };
}

test('GET /sessions pages from the newest workout', async () => {
  const sessions = buildDailySessions(3);
  await Promise.all(sessions.map(athlete.putSession));

  const first = await athlete.call(sessionRoutes.listSessions, { query: { limit: 2 } });
  const second = await athlete.call(sessionRoutes.listSessions, {
    query: { cursor: first.nextCursor },
  });

  expect(listIds([...first.items, ...second.items])).toEqual(listIds(sessions));
});

test("neither list shows another athlete's workouts", async () => {
  await athlete.putSession(buildSession());
  const stranger = await createSessionClient(server);

  expect(await stranger.listSessions()).toEqual([]);
  expect((await stranger.listChanges({})).sessions).toEqual([]);
});

describe('GET /sessions/changes', () => {
  test('returns only the edits and deletions after the cursor', async () => {
    const sessions = buildDailySessions(3);
    const [edited, deleted] = sessions;
    await Promise.all(sessions.map(athlete.putSession));
    const { cursor } = await athlete.listChanges({});
    await athlete.putSession(editSession(edited, { title: 'Edited' }));
    await athlete.deleteSession(deleted.id);

    expect(await athlete.listChanges({ cursor })).toMatchObject({
      sessions: [{ id: edited.id, title: 'Edited' }],
      deletedIds: [deleted.id],
    });
  });

  test('does not report a replay as a change', async () => {
    const session = buildSession();
    await athlete.putSession(session);
    const { cursor } = await athlete.listChanges({});

    await athlete.putSession(session);

    expect(await athlete.listChanges({ cursor })).toEqual({
      sessions: [],
      deletedIds: [],
      cursor,
      hasMore: false,
    });
  });

  test('pages through an import batch, whose workouts share a revision', async () => {
    const sessions = buildDailySessions(5);
    await athlete.importSessions(randomUUID(), sessions);
    const replica = createReplica();

    await replica.pullChanges();

    expect(replica.ids).toEqual(new Set(listIds(sessions)));
  });

  test('misses no change made while it is being read', async () => {
    const sessions = buildDailySessions(40);
    const keptSessions = sessions.slice(0, 20);
    const replica = createReplica();
    let isWriting = true;

    const writes = Promise.all(
      sessions.map(async session => {
        await athlete.putSession(session);
        if (!keptSessions.includes(session)) await athlete.deleteSession(session.id);
      }),
    ).finally(() => (isWriting = false));
    while (isWriting) await replica.pullChanges();
    await writes;
    await replica.pullChanges();

    expect(replica.ids).toEqual(new Set(listIds(keptSessions)));
  });

  test('reports a change made after an older backup is restored', async () => {
    const [lostSession, newSession] = buildDailySessions(2);
    await athlete.putSession(lostSession);
    const { cursor } = await athlete.listChanges({});
    await server.db.deleteFrom('sessions').where('userId', '=', athlete.id).execute();
    await server.db.deleteFrom('sessionRevisions').where('userId', '=', athlete.id).execute();

    await athlete.putSession(newSession);

    expect(listIds((await athlete.listChanges({ cursor })).sessions)).toEqual([newSession.id]);
  });

  test('refuses a malformed cursor', async () => {
    const response = await athlete.send(sessionRoutes.listChanges, { query: { cursor: 'x' } });

    expect(response.status).toBe(400);
  });
});

describe('GET /exercises/:id/trend', () => {
  const input = { params: { id: 'dip' }, query: {} };

  test('answers 403 pro_required without Pro', async () => {
    const response = await athlete.send(sessionRoutes.getExerciseTrend, input);

    expect(response).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  });

  test('returns one point per workout that has the exercise', async () => {
    await server.grantPro(athlete.id);
    const sets = [...buildSets('dip', [8, 6], -20), ...buildSets('pull-up', [12])];
    await athlete.putSession(buildSession({ sets }));
    await athlete.putSession(buildSession());

    const { items } = await athlete.call(sessionRoutes.getExerciseTrend, input);

    expect(items).toMatchObject([{ bestValue: 8, totalValue: 14, maxLoadKg: -20 }]);
  });
});
