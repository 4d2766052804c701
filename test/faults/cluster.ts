import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';
import { migrateDatabase } from '../../server/src/database/migrate';
import { startDatabaseProxy } from '../support/databaseProxy';
import { buildEnvironment, startManagedProcess } from './processes';

export const LOG_PATH = fileURLToPath(new URL('../out/faults.log', import.meta.url));

/** Starts two servers and a worker that reach a new database through one breakable proxy. */
export async function startCluster() {
  await mkdir(dirname(LOG_PATH), { recursive: true });
  const logStream = createWriteStream(LOG_PATH);
  const database = await createTemporaryDatabase(migrateDatabase);
  const proxy = await startDatabaseProxy(database.url);
  const workDirectory = await mkdtemp(join(tmpdir(), 'traction-faults-'));
  const mediaDirectory = join(workDirectory, 'media');

  const env = buildEnvironment({ databaseUrl: proxy.url, mediaDirectory });
  const processes = ['worker', 'serve', 'serve'].map(commandName =>
    startManagedProcess(commandName, env, logStream),
  );
  const [worker, ...servers] = processes;

  return {
    databaseName: database.name,
    databaseUrl: database.url,
    workDirectory,
    mediaDirectory,
    proxy,
    processes,
    servers,
    worker,
    waitUntilReady: () => Promise.all(processes.map(({ ready }) => ready)),
    async stop() {
      await Promise.all(processes.map(managedProcess => managedProcess.stop()));
      await proxy.stop();
      await database.drop();
      await rm(workDirectory, { recursive: true, force: true });
    },
  };
}
