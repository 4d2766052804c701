import { idSchema } from '@traction/core/api/fields';
import { DAY_MS } from '@traction/core/duration';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { defineJob } from '../jobs/job';

const UNATTACHED_MEDIA_LIFETIME_MS = DAY_MS;

export const MAX_UNATTACHED_UPLOADS = 30;

/** Keeps the newest unattached uploads of `userId`, so that one account cannot fill the store. */
export async function deleteExcessUploads(db: Database, userId: string): Promise<void> {
  const filter = { userId, visibility: 'unattached' } as const;
  const excessIds = db
    .selectFrom('media')
    .select('id')
    .where(eb => eb.and(filter))
    .orderBy('createdAt', 'desc')
    .offset(MAX_UNATTACHED_UPLOADS);
  // The filter is repeated for a row that a concurrent request attaches.
  await db
    .deleteFrom('media')
    .where(eb => eb.and(filter))
    .where('id', 'in', excessIds)
    .execute();
}

/** Enqueued by the trigger on `media`. */
export const deleteMediaFilesJob = defineJob({
  name: 'deleteMediaFiles',
  payloadSchema: z.object({ mediaId: idSchema }),
  run: ({ adapters }, { mediaId }) => adapters.mediaStore.deleteAllFiles(mediaId),
});

export const deleteUnattachedMediaJob = defineJob({
  name: 'deleteUnattachedMedia',
  payloadSchema: z.unknown(),
  cron: '20 * * * *',
  async run({ db }) {
    const cutoff = new Date(Date.now() - UNATTACHED_MEDIA_LIFETIME_MS).toISOString();
    await db
      .deleteFrom('media')
      .where('visibility', '=', 'unattached')
      .where('createdAt', '<', cutoff)
      .execute();
  },
});
