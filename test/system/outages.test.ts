import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { feedRoutes } from '@traction/core/api/feed';
import { sessionRoutes } from '@traction/core/api/sessions';
import { userRoutes } from '@traction/core/api/users';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDevClient } from '../../dev/server/apiClient';
import { startDevServer } from '../../dev/server/startDevServer';
import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';
import { runWithPool } from '../../server/src/commands/withPool';
import { createDatabase } from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrate';
import { enqueueJob } from '../../server/src/jobs/job';
import { startWorker } from '../../server/src/jobs/worker';
import { deleteMediaFilesJob } from '../../server/src/media/cleanup';
import { startDatabaseProxy } from '../support/databaseProxy';
import { insertAthlete } from '../support/insertAthlete';
import { createJpeg } from '../support/photos';
import { buildSession } from '../support/sessions';

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };
const RECOVERY_TIMEOUT = { timeout: 30_000 };

let database, proxy, mediaDirectory, server, athlete;

beforeAll(async () => {
  database = await createTemporaryDatabase(migrateDatabase);
  proxy = await startDatabaseProxy(database.url);
  mediaDirectory = await mkdtemp(join(tmpdir(), 'traction-media-'));
  server = await startDevServer({
    databaseUrl: proxy.url,
    mediaDirectory,
    settings: { logLevel: 'silent' },
  });
  athlete = createDevClient(server.url, (await insertAthlete(server.context.db)).token);
});

afterEach(async () => {
  vi.restoreAllMocks();
  proxy.restoreTraffic();
  await expect.poll(() => fetchStatus('/health'), RECOVERY_TIMEOUT).toBe(200);
});

afterAll(async () => {
  const closed = server.app.close();
  server.app.server.closeAllConnections();
  await closed;
  await proxy.stop();
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
});

async function fetchStatus(path) {
  return (await fetch(server.url + path)).status;
}

/** A query, a prepared statement, a transaction and a stored function. */
function sendMixedRequests() {
  const session = buildSession();
  return Promise.all([
    athlete.send(userRoutes.getMe),
    athlete.send(feedRoutes.listFeed, { query: { scope: 'friends' } }),
    athlete.send(userRoutes.updateMe, { body: { level: 'advanced' } }),
    athlete.send(sessionRoutes.saveSession, { params: session, body: session }),
  ]);
}

describe('with the database server stopped', () => {
  it('answers 503, and not 401, to a signed-in athlete', async () => {
    proxy.resetConnections();
    expect(await sendMixedRequests()).toMatchObject(Array(4).fill(UNAVAILABLE));
  });

  it('reports the process as live but not ready', async () => {
    proxy.resetConnections();
    expect([await fetchStatus('/health/live'), await fetchStatus('/health')]).toEqual([200, 503]);
  });

  it('serves requests again when the database returns', async () => {
    proxy.resetConnections();
    await sendMixedRequests();
    proxy.restoreTraffic();
    expect(await sendMixedRequests()).toMatchObject(Array(4).fill({ status: 200 }));
  });

  it('runs jobs again after the worker could not record a job’s completion', async () => {
    const deleteAllFiles = vi.spyOn(server.context.adapters.mediaStore, 'deleteAllFiles');
    const enqueueDeletion = () =>
      runWithPool(database.url, pool =>
        enqueueJob(createDatabase(pool), deleteMediaFilesJob, { mediaId: randomUUID() }),
      );
    const logError = vi.spyOn(server.context.logger, 'error');
    const worker = await startWorker(server.context);
    onTestFinished(() => worker.stop());

    deleteAllFiles.mockImplementationOnce(async () => proxy.resetConnections());
    await enqueueDeletion();
    await expect.poll(() => String(logError.mock.calls), RECOVERY_TIMEOUT).toMatch(/Failed to/);
    proxy.restoreTraffic();
    await enqueueDeletion();

    await expect.poll(() => deleteAllFiles.mock.calls.length, RECOVERY_TIMEOUT).toBe(2);
  });
});

describe('with the database unreachable and its connections still open', () => {
  it('answers 503 instead of waiting', async () => {
    await sendMixedRequests();
    proxy.discardTraffic();
    expect(await sendMixedRequests()).toMatchObject(Array(4).fill(UNAVAILABLE));
  }, 25_000);
});

describe('with the media store full', () => {
  function failNextWrite() {
    const error = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    vi.spyOn(server.context.adapters.mediaStore, 'putFile').mockRejectedValueOnce(error);
  }

  it('answers 503 to an upload', async () => {
    failNextWrite();
    await expect(athlete.upload(await createJpeg())).rejects.toThrow('status=503');
  });

  it('accepts the upload once space is free', async () => {
    failNextWrite();
    await athlete.upload(await createJpeg()).catch(() => {});
    await expect(athlete.upload(await createJpeg())).resolves.toBeTypeOf('string');
  });
});
