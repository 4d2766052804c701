import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Database } from '../database/connection';

/** Background work. A failed or interrupted job runs again, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A crontab schedule in UTC, for a recurring job. */
  cron?: string;
  run(context: Context, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** Jobs that share a queue name run one at a time. */
  queueName?: string;
  maxAttempts?: number;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** Pass the transaction that causes the job, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  transaction: Database,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select 1 from graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      queue_name => ${options.queueName ?? null},
      run_at => ${options.runAt ?? null},
      max_attempts => ${options.maxAttempts ?? null},
      job_key => ${options.jobKey ?? null}
    )`.execute(transaction);
}
