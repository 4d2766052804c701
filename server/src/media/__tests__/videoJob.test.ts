import { fileURLToPath } from 'node:url';
import { recordRoutes } from '@traction/core/api/records';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createPendingRecord, decideRecord, revokeRecord } from '../../../../test/support/records';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import {
  createVideo,
  SHOULD_SKIP_VIDEO_TESTS,
  VIDEO_SKIP_REASON,
} from '../../../../test/support/videos';
import { ORIGINAL_FILE_NAME } from '../upload';
import { buildPublicMediaUrl } from '../urls';
import { transcodeNextVideoJob } from '../videoJob';

const server = setUpTestServer({ settings: { logLevel: 'silent' } });

beforeEach(({ skip }) => skip(SHOULD_SKIP_VIDEO_TESTS, VIDEO_SKIP_REASON));

afterEach(async () => {
  vi.restoreAllMocks();
  await server.db.deleteFrom('media').execute();
});

const getStore = () => server.context.adapters.mediaStore;
const runCronJob = () => transcodeNextVideoJob.run(server.context, {});

async function submitVideoRecord() {
  const athlete = await server.createAthlete();
  const mediaId = await athlete.upload(await createVideo());
  const record = await createPendingRecord(server, athlete, { mediaId, value: 1 });
  const params = { id: record.id };
  return {
    record,
    mediaId,
    publicUrl: buildPublicMediaUrl(server.context.settings, mediaId, 'video.mp4'),
    fetchRecord: () => athlete.call(recordRoutes.getRecord, { params }),
    withdrawRecord: () => athlete.call(recordRoutes.withdrawRecord, { params }),
  };
}

/** Starts a transcode and suspends it before its first write. Returns the function that resumes it. */
async function startSuspendedTranscode() {
  const { putFile } = getStore();
  let resumeWrite;
  vi.spyOn(getStore(), 'putFile').mockImplementationOnce(async (...args) => {
    await new Promise(resolve => (resumeWrite = resolve));
    return putFile(...args);
  });
  const job = runCronJob();
  await vi.waitUntil(() => resumeWrite, { timeout: 30_000 });
  function resumeTranscode() {
    resumeWrite();
    return job;
  }
  onTestFinished(() => resumeTranscode().catch(() => undefined));
  return resumeTranscode;
}

function terminateLockConnection() {
  return sql`
    select pg_terminate_backend(pid, 5000) from pg_locks
    where locktype = 'advisory'
      and database = (select oid from pg_database where datname = current_database())
  `.execute(server.db);
}

test('has no poster until the transcode ends', async () => {
  const { record } = await submitVideoRecord();

  expect(record).toMatchObject({ videoStatus: 'processing', posterUrl: null });
});

test('serves a range of a pending video through its signed URL', async () => {
  const { fetchRecord } = await submitVideoRecord();
  await server.runJobs();

  const response = await fetch((await fetchRecord()).videoUrl, { headers: { range: 'bytes=4-7' } });

  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});

test('does not serve a pending video without a signature', async () => {
  const { publicUrl } = await submitVideoRecord();
  await server.runJobs();

  expect((await fetch(publicUrl)).status).toBe(404);
});

test('publishes the video of a record that was approved before its transcode', async () => {
  const { record, publicUrl } = await submitVideoRecord();

  await decideRecord(server, record);
  await server.runJobs();

  expect((await fetch(publicUrl)).status).toBe(200);
});

test('stops serving the video of a revoked record', async () => {
  const { record, publicUrl } = await submitVideoRecord();
  await server.runJobs();
  await decideRecord(server, record);

  await revokeRecord(server, record);

  expect((await fetch(publicUrl)).status).toBe(404);
});

test('never serves the original', async () => {
  const { record, mediaId } = await submitVideoRecord();
  await decideRecord(server, record);

  expect((await fetch(`${server.url}/media/${mediaId}/${ORIGINAL_FILE_NAME}`)).ok).toBe(false);
});

test('deletes the original after the transcode', async () => {
  const { mediaId } = await submitVideoRecord();

  await server.runJobs();

  expect(await getStore().getFileSize(mediaId, ORIGINAL_FILE_NAME)).toBeNull();
});

test('retries a failed deletion of the original', async () => {
  const { mediaId } = await submitVideoRecord();
  vi.spyOn(getStore(), 'deleteFile').mockRejectedValueOnce(new Error('Store unavailable'));
  await server.runJobs();

  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())
  `.execute(server.db);
  await server.runJobs();

  expect(await getStore().getFileSize(mediaId, ORIGINAL_FILE_NAME)).toBeNull();
});

test('starts no transcode while another is running', async () => {
  await submitVideoRecord();
  await startSuspendedTranscode();
  const second = await submitVideoRecord();

  await server.runJobs();

  expect((await second.fetchRecord()).videoStatus).toBe('processing');
});

test('continues with a video that was submitted during a transcode', async () => {
  await submitVideoRecord();
  const resumeTranscode = await startSuspendedTranscode();
  const second = await submitVideoRecord();
  await server.runJobs();

  await resumeTranscode();
  await server.runJobs();

  expect((await second.fetchRecord()).videoStatus).toBe('ready');
});

test('resumes on the next cron run when a worker loses its connection mid-transcode', async () => {
  const { fetchRecord } = await submitVideoRecord();
  await startSuspendedTranscode();

  await terminateLockConnection();
  await runCronJob();

  expect((await fetchRecord()).videoStatus).toBe('ready');
});

test('keeps retrying while the media store is unavailable', async () => {
  const { fetchRecord } = await submitVideoRecord();
  const openFile = vi
    .spyOn(getStore(), 'openFile')
    .mockRejectedValue(new Error('Store unavailable'));
  for (let attempt = 0; attempt < 5; attempt++) await runCronJob();

  openFile.mockRestore();
  await runCronJob();

  expect((await fetchRecord()).videoStatus).toBe('ready');
});

test('marks a video as failed after three attempts on an unreadable original', async () => {
  const { mediaId, fetchRecord } = await submitVideoRecord();
  await getStore().putFile(mediaId, ORIGINAL_FILE_NAME, fileURLToPath(import.meta.url));

  for (let attempt = 0; attempt < 3; attempt++) await runCronJob();

  expect((await fetchRecord()).videoStatus).toBe('failed');
});

test('leaves no file when the record is withdrawn mid-transcode', async () => {
  const { mediaId, withdrawRecord } = await submitVideoRecord();
  const resumeTranscode = await startSuspendedTranscode();
  await withdrawRecord();
  await server.runJobs();

  await resumeTranscode();
  await server.runJobs();

  expect(await getStore().getFileSize(mediaId, 'video.mp4')).toBeNull();
});
