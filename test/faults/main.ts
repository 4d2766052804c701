import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { OperatorError, runCommand } from '../../server/src/commands/runCommand';
import { runWithPool } from '../../server/src/commands/withPool';
import { createDatabase } from '../../server/src/database/connection';
import { checkBackup } from './backup';
import { compareRows, printCheck } from './check';
import { LOG_PATH, startCluster } from './cluster';
import { createLedger } from './ledger';
import { createRandom } from '../support/random';
import { comparePhotoFiles, runRecounts } from './recount';
import { waitUntil } from './waitUntil';
import { runWorkload } from './workload';
import { createWorld } from './world';
import { drawWrites } from './writes';

const JOB_POLL_INTERVAL_MS = 500;
const SHUTDOWN_TIMEOUT_MS = 30_000;

function readOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      writes: { type: 'string', default: '10000' },
    },
  });
  if (!/^[1-9]\d*$/.test(values.writes)) {
    throw new OperatorError('Usage: npm run faults -- [--seed TEXT] [--writes COUNT]');
  }
  return { seed: values.seed, writeCount: Number(values.writes) };
}

async function isJobQueueEmpty(pool) {
  return (await pool.query('select from graphile_worker.jobs limit 1')).rowCount === 0;
}

function checkCrashes({ processes }) {
  const crashes = processes.filter(({ crashCount }) => crashCount > 0);
  const rows = crashes.map(({ crashCount }) => `crashCount=${crashCount}`);
  return compareRows('no process exited by itself', [], rows);
}

async function runChecks(cluster, pool, { seed, writeCount }) {
  const [server] = cluster.servers;
  await cluster.waitUntilReady();
  const world = await createWorld(createDatabase(pool), server.url, createRandom(seed));
  const writes = await drawWrites(world, writeCount);
  const ledger = createLedger();

  console.log(`Sending ${writeCount} writes with seed=${seed}…`);
  const workloadChecks = await runWorkload({ cluster, world, writes, ledger, seed });

  console.log('Waiting for the worker to finish its jobs…');
  await cluster.waitUntilReady();
  await waitUntil('the job queue is empty', () => isJobQueueEmpty(pool), JOB_POLL_INTERVAL_MS);
  await cluster.worker.stop();

  return [
    ...workloadChecks,
    checkCrashes(cluster),
    ...(await ledger.compareWithDatabase(pool)),
    ...(await runRecounts(pool, server.url, world.athletes)),
    await comparePhotoFiles(pool, cluster.mediaDirectory),
    ...(await checkBackup(cluster, cluster.workDirectory)),
  ];
}

await runCommand(async () => {
  const options = readOptions();
  const cluster = await startCluster();
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) console.error(err);
    await cluster.stop();
    process.exit(1);
  });
  const checks = await runWithPool(cluster.databaseUrl, pool =>
    runChecks(cluster, pool, options),
  ).finally(cluster.stop);

  checks.forEach(printCheck);
  if (checks.some(({ differences }) => differences.length > 0)) {
    throw new OperatorError(`Checks failed with seed=${options.seed}. Process log: ${LOG_PATH}`);
  }
  console.log(`All checks passed in ${Math.round(process.uptime())} s.`);
  process.exit(0);
});
