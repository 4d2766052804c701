import { sessionRoutes } from '@traction/core/api/sessions';
import { userRoutes } from '@traction/core/api/users';
import { countSets } from '@traction/core/workout/liveWorkout';
import { logSet } from '@traction/core/workout/sets';
import { XP_AWARDS } from '@traction/core/xp';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildEntry, buildWorkout } from '../support/liveWorkouts';
import { setUpTestServer } from '../support/setUpTestServer';
import { createWorkoutDevice, ProcessKilledError } from '../support/workoutDevice';

const server = setUpTestServer();

const stepArbitrary = fc.record({
  action: fc.constantFrom('logSet', 'logSet', 'finishWorkout', 'flushQueue'),
  connection: fc.constantFrom('online', 'offline', 'losesReplies'),
  /** The app is killed after this many storage writes of the step, or at its end. Null is no kill. */
  killAfterWriteCount: fc.option(fc.nat(6), { freq: 2 }),
});

/** Runs `steps`, then finishes and reconnects. Each set has a unique rep count, which identifies it. */
async function runScenario(athlete, steps) {
  const device = createWorkoutDevice(server.url, athlete.token);
  const confirmedRepCounts = [];
  let app = await device.launchApp();
  let attemptCount = 0;

  const actions = {
    async logSet() {
      const value = ++attemptCount;
      await app.workouts.startWorkout(
        buildWorkout([buildEntry('dip')], { startedAtMs: Date.now() }),
      );
      const options = { setId: `set-${value}`, nowMs: Date.now(), value };
      await app.workouts.updateWorkout(app.workouts.getWorkout().id, workout =>
        logSet(workout, 'dip', options),
      );
      confirmedRepCounts.push(value);
    },
    async finishWorkout() {
      const workout = app.workouts.getWorkout();
      if (workout && countSets(workout) > 0) await app.workouts.finishWorkout(Date.now());
    },
    flushQueue: () => app.queue.flush(),
  };

  async function relaunchApp() {
    app.kill();
    app = await device.launchApp();
  }

  for (const { action, connection, killAfterWriteCount } of steps) {
    device.connection = connection;
    app.killAfterWrites(killAfterWriteCount ?? Infinity);
    await actions[action]().catch(error => {
      if (!(error instanceof ProcessKilledError)) throw error;
    });
    if (killAfterWriteCount !== null) await relaunchApp();
  }

  device.connection = 'online';
  await actions.finishWorkout();
  await relaunchApp();
  await actions.flushQueue();
  app.kill();
  return confirmedRepCounts;
}

it('stores each confirmed set on the server exactly once, through kills, lost replies and reconnects', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }), async steps => {
      const athlete = await server.createAthlete();
      const confirmedRepCounts = await runScenario(athlete, steps);

      const { items: sessions } = await athlete.call(sessionRoutes.listSessions, {
        query: { limit: 100 },
      });
      const storedRepCounts = sessions.flatMap(session => session.sets.map(set => set.reps));
      expect(storedRepCounts.sort((a, b) => a - b)).toEqual(confirmedRepCounts);
    }),
    { numRuns: 60 },
  );
}, 180_000);

it.each([0, 1, 2, 3, 4, 5, 6])(
  'awards XP once when the app is killed after %d writes of finishing',
  async killAfterWriteCount => {
    const athlete = await server.createAthlete();
    await runScenario(athlete, [
      { action: 'logSet', connection: 'online', killAfterWriteCount: null },
      { action: 'finishWorkout', connection: 'losesReplies', killAfterWriteCount },
    ]);
    expect((await athlete.call(userRoutes.getMe)).xp).toBe(XP_AWARDS.session);
  },
);
