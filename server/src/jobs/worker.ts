import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Context } from '../context';
import { MODULES } from '../modules';
import { unlockAbandonedJobsJob } from './abandonedJobs';

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

const JOBS = [unlockAbandonedJobsJob, ...MODULES.flatMap(module => module.jobs ?? [])];

export interface Worker {
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

function buildRunnerOptions(context: Context): RunnerOptions {
  const tasks = JOBS.map(job => [
    job.name,
    (payload: unknown) => job.run(context, job.payloadSchema.parse(payload)),
  ]);
  return {
    pgPool: context.pool,
    taskList: Object.fromEntries(tasks),
    noHandleSignals: true,
    // Without batching, a failure to store a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(
      () => (level, message) => context.logger[level === 'warning' ? 'warn' : level](message),
    ),
  };
}

function startRunner(context: Context): Promise<Runner> {
  const crontab = JOBS.filter(job => job.cron)
    .map(job => `${job.cron} ${job.name}`)
    .join('\n');
  return run({ ...buildRunnerOptions(context), concurrency: WORKER_CONCURRENCY, crontab });
}

/** Retries until the database answers. Returns null once `signal` is aborted. */
async function restartRunner(context: Context, signal: AbortSignal): Promise<Runner | null> {
  while (!signal.aborted) {
    await sleep(RESTART_DELAY_MS);
    try {
      return await startRunner(context);
    } catch (error) {
      context.logger.warn({ err: error }, 'Job runner restart failed');
    }
  }
  return null;
}

/** A runner stops for good when it cannot store the result of a job, so this one is restarted. */
export async function startWorker(context: Context): Promise<Worker> {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');

  async function superviseRunner(runner: Runner | null): Promise<void> {
    while (runner) {
      await Promise.race([runner.promise, stopRequest]);
      // `stop` rejects when the runner has already stopped by itself.
      if (signal.aborted) return runner.stop().catch(() => undefined);
      runner = await restartRunner(context, signal);
    }
  }

  const supervision = superviseRunner(await startRunner(context));
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}

/** Runs every job that is due, then returns. */
export function runDueJobs(context: Context): Promise<void> {
  return runOnce(buildRunnerOptions(context));
}
