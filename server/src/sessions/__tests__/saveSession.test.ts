import { randomUUID } from 'node:crypto';
import { trainingRoutes } from '@traction/core/api/training';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildSession,
  buildSet,
  editSession,
  getTimeDaysAgo,
} from '../../../../test/support/sessions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { createSessionClient } from './sessionClient';

const server = setUpTestServer();
let athlete;
let session;

beforeEach(async () => {
  athlete = await createSessionClient(server);
  session = buildSession();
});

async function createCustomExercise(owner) {
  const id = randomUUID();
  const body = { name: 'Rope climb', category: 'Strength' };
  await owner.call(trainingRoutes.saveExercise, { params: { id }, body });
  return id;
}

function listBadgeCodes() {
  return server.db.selectFrom('badges').select('code').where('earnedBy', '=', athlete.id).execute();
}

test('returns the saved workout in the list', async () => {
  const sets = [buildSet({ loadKg: -12.5 }), buildSet({ exerciseId: 'plank', holdSec: 45 })];
  const fullSession = buildSession({
    title: 'Pull',
    planId: 'push-pull-legs',
    planDayIndex: 0,
    sets,
  });

  await athlete.putSession(fullSession);

  expect(await athlete.listSessions()).toEqual([{ ...fullSession, userId: athlete.id }]);
});

test('accepts null for optional fields, and defaults updatedAt to endedAt', async () => {
  const { id, startedAt, endedAt } = session;
  const sets = [{ exerciseId: 'dip', reps: 5, loadKg: null, restSec: 60 }];

  const { body } = await athlete.putSession({ id, planId: null, startedAt, endedAt, sets });

  expect(body).toMatchObject({ updatedAt: endedAt, state: 'finished', utcOffsetMin: 0 });
});

test('a replay after a lost reply leaves one workout, one feed card and 20 XP', async () => {
  const firstResponse = await athlete.putSession(session);

  expect(await athlete.putSession(session)).toEqual(firstResponse);
  expect(await athlete.listSessions()).toHaveLength(1);
  expect(await athlete.listActivities()).toHaveLength(1);
  expect(await athlete.getXp()).toBe(20);
});

test('concurrent replays pay 20 XP once', async () => {
  const responses = await Promise.all(Array.from({ length: 8 }, () => athlete.putSession(session)));

  expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
  expect(await athlete.getXp()).toBe(20);
});

test('an older version does not replace a newer one', async () => {
  await athlete.putSession(editSession(session, { title: 'Edited' }));

  const { body } = await athlete.putSession(session);

  expect(body.title).toBe('Edited');
});

test('of two versions with the same updatedAt, the later request wins', async () => {
  await athlete.putSession(session);

  await athlete.putSession({ ...session, sets: [buildSet({ reps: 12 })] });

  expect(await athlete.listSessions()).toMatchObject([{ sets: [{ reps: 12 }] }]);
});

test('an edit updates the feed card without paying again', async () => {
  await athlete.putSession(session);

  await athlete.putSession(editSession(session, { sets: [buildSet({ reps: 12 })] }));

  expect(await athlete.listActivities()).toMatchObject([
    { details: { session: { totalReps: 12 } } },
  ]);
  expect(await athlete.getXp()).toBe(20);
});

test("refuses another athlete's id", async () => {
  await athlete.putSession(session);
  const stranger = await createSessionClient(server);

  const { status } = await stranger.putSession(editSession(session, { title: 'Replaced' }));

  expect(status).toBe(403);
  expect(await athlete.listSessions()).toEqual([{ ...session, userId: athlete.id }]);
  expect(await stranger.getXp()).toBe(0);
});

test('dates the feed card no later than now', async () => {
  await athlete.putSession(buildSession({ startedAt: getTimeDaysAgo(-30) }));

  const [activity] = await athlete.listActivities();
  expect(Date.parse(activity.createdAt)).toBeLessThan(Date.parse(getTimeDaysAgo(-1)));
});

test('keeps custom exercises off the feed card', async () => {
  const exerciseId = await createCustomExercise(athlete);

  await athlete.putSession(buildSession({ sets: [buildSet({ exerciseId }), buildSet()] }));

  const [activity] = await athlete.listActivities();
  expect(activity.details.session.exerciseIds).toEqual(['pull-up']);
});

test("refuses another athlete's custom exercise", async () => {
  const exerciseId = await createCustomExercise(await server.createAthlete());

  const { body } = await athlete.putSession(buildSession({ sets: [buildSet({ exerciseId })] }));

  expect(body.code).toBe('unknown_exercise');
});

test('saves the load as the default of its exercise', async () => {
  await athlete.putSession(buildSession({ sets: [buildSet({ exerciseId: 'dip', loadKg: 10 })] }));

  const { items } = await athlete.call(trainingRoutes.listExercises);
  expect(items.find(({ id }) => id === 'dip').defaultLoadKg).toBe(10);
});

test('awards the first-workout badge', async () => {
  await athlete.putSession(session);

  expect(await listBadgeCodes()).toEqual([{ code: 'first_workout' }]);
});

test('a replay awards a badge that the first request did not reach', async () => {
  await athlete.putSession(session);
  await server.db.deleteFrom('badges').where('earnedBy', '=', athlete.id).execute();

  await athlete.putSession(session);

  expect(await listBadgeCodes()).toEqual([{ code: 'first_workout' }]);
});

test('saves a workout at an unknown place without the place', async () => {
  const { status, body } = await athlete.putSession({ ...session, placeId: randomUUID() });

  expect([status, body.placeId]).toEqual([200, undefined]);
});

test('follows a merged place', async () => {
  const target = await server.insertPlace();
  const duplicate = await server.insertPlace({ status: 'rejected', mergedIntoId: target.id });

  await athlete.putSession({ ...session, placeId: duplicate.id });

  expect(await athlete.listActivities()).toMatchObject([{ placeId: target.id }]);
});

test.each([
  ['session_has_no_sets', { sets: [] }],
  ['session_has_too_many_sets', { sets: Array(501).fill(buildSet()) }],
  ['session_not_finished', { state: 'active', endedAt: undefined }],
  ['invalid_session_duration', { endedAt: '2026-03-02T16:00:00Z' }],
  ['invalid_session_duration', { endedAt: '2026-04-02T16:00:00Z' }],
  ['invalid_set_value', { sets: [buildSet({ reps: 1e9 })] }],
  ['invalid_set_value', { sets: [buildSet({ reps: -3 })] }],
  ['invalid_set_value', { sets: [buildSet({ reps: 2.5 })] }],
  ['invalid_set_value', { sets: [buildSet({ reps: 5, holdSec: 5 })] }],
  ['invalid_set_load', { sets: [buildSet({ loadKg: 5000 })] }],
  ['invalid_set_rest', { sets: [buildSet({ restSec: -1 })] }],
  ['unknown_exercise', { sets: [buildSet({ exerciseId: 'not-in-catalog' })] }],
])('refuses with %s and stores nothing (case %#)', async (code, changes) => {
  const response = await athlete.putSession({ ...session, ...changes });

  expect(response).toMatchObject({ status: 422, body: { code } });
  expect(await athlete.listSessions()).toEqual([]);
});

describe('DELETE', () => {
  test('takes back the XP and the feed card', async () => {
    await athlete.putSession(session);

    await athlete.deleteSession(session.id);

    expect(await athlete.listActivities()).toEqual([]);
    expect(await athlete.getXp()).toBe(0);
  });

  test('succeeds when repeated', async () => {
    await athlete.putSession(session);
    await athlete.deleteSession(session.id);

    expect((await athlete.deleteSession(session.id)).status).toBe(204);
  });

  test('a late replay succeeds without reviving the workout', async () => {
    await athlete.putSession(session);
    await athlete.deleteSession(session.id);

    const { status } = await athlete.putSession(editSession(session, {}));

    expect(status).toBe(200);
    expect(await athlete.listSessions()).toEqual([]);
  });

  test('wins over a first PUT that arrives after it', async () => {
    await athlete.deleteSession(session.id);

    await athlete.putSession(session);

    expect(await athlete.listSessions()).toEqual([]);
  });

  test('wins over a concurrent PUT', async () => {
    const sessions = Array.from({ length: 10 }, () => buildSession());

    await Promise.all(
      sessions.flatMap(item => [athlete.deleteSession(item.id), athlete.putSession(item)]),
    );

    expect(await athlete.listSessions()).toEqual([]);
    expect(await athlete.getXp()).toBe(0);
  });

  test("refuses another athlete's id", async () => {
    await athlete.putSession(session);
    const stranger = await createSessionClient(server);

    expect((await stranger.deleteSession(session.id)).status).toBe(403);
    expect(await athlete.listSessions()).toHaveLength(1);
  });
});
