import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { seedDemoData } from '../../dev/demo/seedDemoData';
import { createDevClient } from '../../dev/server/apiClient';
import { buildDatabaseUrl, dropDatabase, runAsAdmin } from '../../dev/server/databases';
import { startWorker } from '../../server/src/jobs/worker';
import { test as journeyTest } from '../support/journey';
import { startTestServer } from '../support/testServer';

/** Seeds a database and a media directory, and leaves both closed so that they can be copied. */
async function createSnapshot() {
  const server = await startTestServer({ hasGazetteer: true });
  const world = await seedDemoData(server);
  await server.runJobs();
  await server.app.close();
  return { databaseName: server.database.name, mediaDirectory: server.mediaDirectory, world };
}

async function copySnapshot(snapshot) {
  const databaseName = `traction_test_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'traction-media-'));
  await runAsAdmin(admin =>
    admin.query(`create database ${databaseName} template ${snapshot.databaseName}`),
  );
  await cp(snapshot.mediaDirectory, mediaDirectory, { recursive: true });
  return { databaseName, mediaDirectory };
}

async function deleteSnapshot({ databaseName, mediaDirectory }) {
  await runAsAdmin(admin => dropDatabase(admin, databaseName));
  await rm(mediaDirectory, { recursive: true, force: true });
}

/** The journey fixtures on a copy of the demo data, which is seeded once per worker. */
export const test = journeyTest.extend({
  demoSnapshot: [
    // Playwright reads a fixture's dependencies from this destructuring pattern.
    async ({}, provide) => {
      const snapshot = await createSnapshot();
      await provide(snapshot);
      await deleteSnapshot(snapshot);
    },
    { scope: 'worker' },
  ],

  async server({ demoSnapshot }, provide) {
    const copy = await copySnapshot(demoSnapshot);
    const server = await startTestServer({
      databaseUrl: buildDatabaseUrl(copy.databaseName),
      mediaDirectory: copy.mediaDirectory,
    });
    const worker = await startWorker(server.context);
    await provide(server);
    await worker.stop();
    await server.stop();
    await deleteSnapshot(copy);
  },

  async world({ demoSnapshot: { world }, server }, provide) {
    const bindAthlete = athlete => ({ ...athlete, ...createDevClient(server.url, athlete.token) });
    await provide({
      ...world,
      server,
      athlete: bindAthlete(world.athlete),
      moderator: bindAthlete(world.moderator),
      otherAthletes: world.otherAthletes.map(bindAthlete),
    });
  },
});
