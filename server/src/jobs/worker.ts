import { Logger, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Context } from '../context';
import { MODULES } from '../modules';

const WORKER_CONCURRENCY = 4;

const JOBS = MODULES.flatMap(module => module.jobs ?? []);

function buildRunnerOptions(context: Context): RunnerOptions {
  const tasks = JOBS.map(job => [
    job.name,
    (payload: unknown) => job.run(context, job.payloadSchema.parse(payload)),
  ]);
  return {
    pgPool: context.pool,
    taskList: Object.fromEntries(tasks),
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.logger[level === 'warning' ? 'warn' : level](message),
    ),
  };
}

export function startWorker(context: Context): Promise<Runner> {
  const crontab = JOBS.filter(job => job.cron)
    .map(job => `${job.cron} ${job.name}`)
    .join('\n');
  return run({ ...buildRunnerOptions(context), concurrency: WORKER_CONCURRENCY, crontab });
}

/** Runs every job that is due, then returns. */
export function runDueJobs(context: Context): Promise<void> {
  return runOnce(buildRunnerOptions(context));
}
