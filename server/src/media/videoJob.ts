import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { idSchema } from '@traction/core/api/fields';
import { RefusalError } from '@traction/core/refusal';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import { z } from 'zod';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { defineJob, enqueueJob, type Job } from '../jobs/job';
import { deleteMediaFilesJob } from './cleanup';
import { runInTemporaryDirectory } from './temporaryDirectory';
import { ORIGINAL_FILE_NAME } from './upload';
import { VideoToolError } from './videoTools';
import { transcodeVideo } from './videoTranscode';

const MAX_FAILURE_COUNT = 3;
const LOCK_KEY_SQL = "hashtextextended('transcode', 0)";

/** Runs `operation` unless another connection holds the lock. Returns whether it ran. */
async function runWithTranscodeLock(pool: Pool, operation: () => Promise<void>): Promise<boolean> {
  const connection = await pool.connect();
  try {
    const { rows } = await connection.query<{ isAcquired: boolean }>(
      `select pg_try_advisory_lock(${LOCK_KEY_SQL}) as "isAcquired"`,
    );
    if (!rows[0]?.isAcquired) return false;
    await operation();
    await connection.query(`select pg_advisory_unlock(${LOCK_KEY_SQL})`);
    return true;
  } finally {
    // After an error the connection may still hold the lock, so it never returns to the pool.
    connection.release(true);
  }
}

/** Only videos attached to a record are queued, so the pending limit bounds the queue. */
function selectQueuedVideos(db: Database) {
  return db
    .selectFrom('videos')
    .innerJoin('media', 'media.id', 'videos.mediaId')
    .select('videos.mediaId')
    .where('videos.status', '=', 'processing')
    .where('media.visibility', '<>', 'unattached');
}

/** The least recently attempted video comes first, so one that keeps failing blocks no other. */
function claimNextVideo(db: Database): Promise<{ mediaId: string } | undefined> {
  const nextMediaId = selectQueuedVideos(db)
    .orderBy('videos.attemptedAt', order => order.nullsFirst())
    .orderBy('media.createdAt')
    .limit(1);
  return db
    .updateTable('videos')
    .set({ attemptedAt: sql`now()` })
    .where('mediaId', '=', nextMediaId)
    .returning('mediaId')
    .executeTakeFirst();
}

function storeVariants({ adapters: { mediaStore } }: Context, mediaId: string): Promise<void> {
  return runInTemporaryDirectory(async directory => {
    const originalPath = join(directory, ORIGINAL_FILE_NAME);
    await pipeline(
      await mediaStore.openFile(mediaId, ORIGINAL_FILE_NAME),
      createWriteStream(originalPath),
    );
    for (const fileName of await transcodeVideo(originalPath, directory)) {
      await mediaStore.putFile(mediaId, fileName, join(directory, fileName));
    }
  });
}

/** A job of its own, so that a failure cannot leave the original and its position in the store. */
export const deleteOriginalVideoJob = defineJob({
  name: 'deleteOriginalVideo',
  payloadSchema: z.object({ mediaId: idSchema }),
  run: ({ adapters }, { mediaId }) => adapters.mediaStore.deleteFile(mediaId, ORIGINAL_FILE_NAME),
});

function markReady(db: Database, mediaId: string): Promise<void> {
  return runTransaction(db, async transaction => {
    const { numUpdatedRows } = await transaction
      .updateTable('videos')
      .set({ status: 'ready' })
      .where('mediaId', '=', mediaId)
      .executeTakeFirst();
    const wasDeletedDuringTranscode = numUpdatedRows === 0n;
    const cleanupJob = wasDeletedDuringTranscode ? deleteMediaFilesJob : deleteOriginalVideoJob;
    await enqueueJob(transaction, cleanupJob, { mediaId });
  });
}

/** False for an unavailable store or a missing ffmpeg, which are retried without limit. */
function isCausedByFile(error: unknown): boolean {
  return (
    error instanceof VideoToolError || (error instanceof RefusalError && error.refusal.status < 500)
  );
}

async function incrementFailureCount(db: Database, mediaId: string): Promise<void> {
  await db
    .updateTable('videos')
    .set({
      failureCount: sql`failure_count + 1`,
      status: sql`case when failure_count + 1 >= ${MAX_FAILURE_COUNT} then 'failed' else status end`,
    })
    .where('mediaId', '=', mediaId)
    .execute();
}

async function transcodeNextVideo(context: Context): Promise<void> {
  const video = await claimNextVideo(context.db);
  if (!video) return;
  try {
    await storeVariants(context, video.mediaId);
    await markReady(context.db, video.mediaId);
  } catch (error) {
    context.logger.error({ err: error, mediaId: video.mediaId }, 'Video transcode failed');
    if (isCausedByFile(error)) await incrementFailureCount(context.db, video.mediaId);
  }
}

/**
 * The `videos` table is the queue, and a session advisory lock makes transcodes run one at a time.
 * graphile-worker keeps a crashed worker's job and named queue locked for 4 hours, whereas
 * PostgreSQL releases this lock with the connection, so the next cron run resumes the work.
 */
export const transcodeNextVideoJob: Job = defineJob({
  name: 'transcodeNextVideo',
  payloadSchema: z.unknown(),
  cron: '* * * * *',
  async run(context) {
    const hasRun = await runWithTranscodeLock(context.pool, () => transcodeNextVideo(context));
    if (!hasRun) return;
    // The jobs of videos submitted in the meantime found the lock held.
    const unattemptedVideo = await selectQueuedVideos(context.db)
      .where('videos.attemptedAt', 'is', null)
      .limit(1)
      .executeTakeFirst();
    if (unattemptedVideo) await enqueueTranscode(context.db);
  },
});

export function enqueueTranscode(transaction: Database): Promise<void> {
  return enqueueJob(transaction, transcodeNextVideoJob, {});
}
