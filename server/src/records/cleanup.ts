import { DAY_MS } from '@traction/core/duration';
import { z } from 'zod';
import { defineJob } from '../jobs/job';

const REJECTED_VIDEO_LIFETIME_MS = 30 * DAY_MS;

export const deleteRejectedVideosJob = defineJob({
  name: 'deleteRejectedVideos',
  payloadSchema: z.unknown(),
  cron: '40 * * * *',
  async run({ db }) {
    const cutoff = new Date(Date.now() - REJECTED_VIDEO_LIFETIME_MS).toISOString();
    const expiredMediaIds = db
      .selectFrom('records')
      .select('mediaId')
      .where('status', '=', 'rejected')
      .where('mediaId', 'is not', null)
      .where('decidedAt', '<', cutoff);
    await db.deleteFrom('media').where('id', 'in', expiredMediaIds).execute();
  },
});
