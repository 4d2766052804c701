import { sql } from 'kysely';
import { z } from 'zod';
import { defineJob } from './job';

/**
 * graphile-worker keeps the jobs of a killed or disconnected worker locked for 4 hours. Jobs are
 * idempotent, so unlocking those of a worker that is only slow costs a second run and nothing else.
 */
export const unlockAbandonedJobsJob = defineJob({
  name: 'unlockAbandonedJobs',
  payloadSchema: z.unknown(),
  cron: '* * * * *',
  async run({ db }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_at < now() - interval '1 minute'
      ))`.execute(db);
  },
});
