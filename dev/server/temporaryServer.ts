import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrateDatabase } from '../../server/src/database/migrate';
import { startDevServer, type DevServer, type DevServerOptions } from './startDevServer';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporaryDatabase';

interface TemporaryServerOptions extends Omit<DevServerOptions, 'databaseUrl' | 'mediaDirectory'> {
  /** The default is a migrated database without the gazetteer. */
  database?: TemporaryDatabase;
}

export interface TemporaryServer extends DevServer {
  database: TemporaryDatabase;
  mediaDirectory: string;
  /** Also drops the database and removes the media directory. */
  stop(): Promise<void>;
}

/** Starts the dev server on a database and a media directory of its own. */
export async function startTemporaryServer(
  options: TemporaryServerOptions = {},
): Promise<TemporaryServer> {
  const database = options.database ?? (await createTemporaryDatabase(migrateDatabase));
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'traction-media-'));
  const server = await startDevServer({ databaseUrl: database.url, mediaDirectory, ...options });
  return {
    ...server,
    database,
    mediaDirectory,
    async stop() {
      const closed = server.app.close();
      server.app.server.closeAllConnections();
      await closed;
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
