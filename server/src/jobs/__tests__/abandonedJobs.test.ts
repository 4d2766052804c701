import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { deleteMediaFilesJob } from '../../media/cleanup';
import { unlockAbandonedJobsJob } from '../abandonedJobs';
import { enqueueJob } from '../job';

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

/** Returns how many times a job runs that another worker locked `lockAge` ago. */
async function countRunsOfLockedJob(lockAge) {
  const deleteAllFiles = vi.spyOn(server.context.adapters.mediaStore, 'deleteAllFiles');
  await enqueueJob(server.db, deleteMediaFilesJob, { mediaId: randomUUID() });
  await sql`
    update graphile_worker._private_jobs
    set locked_by = ${randomUUID()}, locked_at = now() - ${lockAge}::interval
    where locked_by is null
  `.execute(server.db);

  await unlockAbandonedJobsJob.run(server.context, {});
  await server.runJobs();
  return deleteAllFiles.mock.calls.length;
}

test('runs a job that a dead worker has held for two minutes', async () => {
  expect(await countRunsOfLockedJob('2 minutes')).toBe(1);
});

test('leaves a job that another worker has just started', async () => {
  expect(await countRunsOfLockedJob('5 seconds')).toBe(0);
});
