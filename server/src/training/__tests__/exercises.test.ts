import { randomUUID } from 'node:crypto';
import { sessionRoutes } from '@traction/core/api/sessions';
import { trainingRoutes } from '@traction/core/api/training';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildSession, buildSets } from '../../../../test/support/sessions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const EARLIER = '2026-03-01T10:00:00.000Z';
const LATER = '2026-03-05T10:00:00.000Z';

const server = setUpTestServer();
let athlete;
let id;

beforeEach(async () => {
  athlete = await server.createAthlete();
  id = randomUUID();
});

async function findExercise(client, exerciseId) {
  return (await client.call(trainingRoutes.listExercises)).items.find(
    item => item.id === exerciseId,
  );
}

function saveExercise(client, fields = {}) {
  return client.send(trainingRoutes.saveExercise, {
    params: { id },
    body: { name: 'Towel pull-up', category: 'Strength', ...fields },
  });
}

function saveLoad(exerciseId, body) {
  return athlete.send(trainingRoutes.saveLoad, { params: { id: exerciseId }, body });
}

function saveDipSession(loadKg, startedAt) {
  const session = buildSession({ startedAt, sets: buildSets('dip', [8], loadKg) });
  return athlete.call(sessionRoutes.saveSession, { params: { id: session.id }, body: session });
}

describe('own exercises', () => {
  it('are listed with the catalog', async () => {
    await saveExercise(athlete);
    expect(await findExercise(athlete, id)).toMatchObject({
      name: { fr: 'Towel pull-up' },
      unit: 'reps',
      ownerId: athlete.id,
    });
  });

  it('are hidden from other athletes', async () => {
    await saveExercise(athlete);
    expect(await findExercise(await server.createAthlete(), id)).toBeUndefined();
  });

  it('cannot be overwritten by another athlete', async () => {
    await saveExercise(athlete);
    await saveExercise(await server.createAthlete(), { name: 'Overwritten' });
    expect((await findExercise(athlete, id)).name.en).toBe('Towel pull-up');
  });

  it('ignore a late replay of an earlier version', async () => {
    await saveExercise(athlete, { isArchived: true, updatedAt: LATER });
    await saveExercise(athlete, { updatedAt: EARLIER });
    expect((await findExercise(athlete, id)).isArchived).toBe(true);
  });

  it('keep their unit', async () => {
    await saveExercise(athlete, { unit: 'seconds' });
    await saveExercise(athlete, { unit: 'reps' });
    expect((await findExercise(athlete, id)).unit).toBe('seconds');
  });

  it('need a name', async () => {
    expect((await saveExercise(athlete, { name: '  ' })).status).toBe(400);
  });
});

describe('defaultLoadKg', () => {
  it('takes the load of a saved workout', async () => {
    await saveDipSession(10, EARLIER);
    expect((await findExercise(athlete, 'dip')).defaultLoadKg).toBe(10);
  });

  it('is not shared between athletes', async () => {
    await saveLoad('dip', { loadKg: 10 });
    expect((await findExercise(await server.createAthlete(), 'dip')).defaultLoadKg).toBeNull();
  });

  it('is not replaced by the replay of an older workout', async () => {
    await saveLoad('dip', { loadKg: 12.5, updatedAt: LATER });
    await saveDipSession(10, EARLIER);
    expect((await findExercise(athlete, 'dip')).defaultLoadKg).toBe(12.5);
  });

  it('is refused for an unknown exercise', async () => {
    expect((await saveLoad('no-such-exercise', { loadKg: 10 })).status).toBe(404);
  });

  it('is refused above the limit', async () => {
    expect((await saveLoad('dip', { loadKg: 9000 })).status).toBe(400);
  });
});
