import { idSchema } from '@traction/core/api/fields';
import { DAY_MS } from '@traction/core/duration';
import { z } from 'zod';
import { defineJob } from '../jobs/job';

const UNATTACHED_MEDIA_LIFETIME_MS = DAY_MS;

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
