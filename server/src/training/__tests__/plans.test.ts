import { randomUUID } from 'node:crypto';
import { MAX_CUSTOM_PLAN_COUNT, trainingRoutes } from '@traction/core/api/training';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const DAYS = [[{ exerciseId: 'dip', sets: 3, reps: 8, restSec: 90 }]];

const server = setUpTestServer();
let athlete;

beforeEach(async () => {
  athlete = await server.createAthlete();
});

function savePlan(id, fields = {}) {
  return athlete.send(trainingRoutes.savePlan, {
    params: { id },
    body: { name: 'Mine', level: 'beginner', days: DAYS, ...fields },
  });
}

function getTrainingData() {
  return athlete.call(trainingRoutes.getTrainingData);
}

describe('own plans', () => {
  it('are listed after the catalog', async () => {
    const id = randomUUID();
    await savePlan(id);
    expect((await athlete.call(trainingRoutes.listPlans)).items.at(-1)).toMatchObject({
      id,
      days: DAYS,
      dayNames: [{ fr: 'Jour 1' }],
    });
  });

  it('are not restored by a replay after deletion', async () => {
    const id = randomUUID();
    await savePlan(id);
    await athlete.call(trainingRoutes.deletePlan, { params: { id } });
    await savePlan(id);
    expect(await getTrainingData()).toMatchObject({ plans: [], deletedPlanIds: [id] });
  });

  it('cannot be deleted by another athlete', async () => {
    const id = randomUUID();
    await savePlan(id);
    await (await server.createAthlete()).call(trainingRoutes.deletePlan, { params: { id } });
    expect((await getTrainingData()).plans).toHaveLength(1);
  });

  it('need an exercise in each day', async () => {
    expect((await savePlan(randomUUID(), { days: [[]] })).status).toBe(400);
  });

  it('stay within the limit under concurrent writes', async () => {
    const responses = await Promise.all(
      Array.from({ length: MAX_CUSTOM_PLAN_COUNT + 2 }, () => savePlan(randomUUID())),
    );
    expect(responses.filter(({ body }) => body.code === 'too_many_plans')).toHaveLength(2);
  });
});

describe('the active plan', () => {
  it('is the latest selection, whatever the order of arrival', async () => {
    await athlete.call(trainingRoutes.selectPlan, {
      body: { planId: 'get-moving', updatedAt: '2026-03-02T00:00:00Z' },
    });
    await athlete.call(trainingRoutes.selectPlan, {
      body: { planId: null, updatedAt: '2026-03-01T00:00:00Z' },
    });
    expect((await getTrainingData()).planSelection.planId).toBe('get-moving');
  });
});
