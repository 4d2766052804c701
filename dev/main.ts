import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { createServer as createViteServer } from 'vite';
import { runCommand } from '../server/src/commands/runCommand';
import { startWorker } from '../server/src/jobs/worker';
import { seedDemoData } from './demo/seedDemoData';
import { createPreviewConfig } from './previewConfig';
import { prepareDevDatabase } from './server/databases';
import { startDevServer } from './server/startDevServer';

const DEFAULT_PORT = 3000;
const SHUTDOWN_TIMEOUT_MS = 3000;

await runCommand(async () => {
  console.log('Preparing the database…');
  const server = await startDevServer({
    databaseUrl: await prepareDevDatabase(),
    mediaDirectory: fileURLToPath(new URL('../.data/media', import.meta.url)),
    settings: {
      port: Number(process.env.PORT || DEFAULT_PORT),
      publicUrl: process.env.PUBLIC_URL ?? '',
    },
  });
  const worker = await startWorker(server.context);
  const preview = await createViteServer(createPreviewConfig(server.url));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) console.error(err);
    await Promise.all([preview.close(), worker.stop()]);
    await server.app.close();
  });

  await preview.listen();
  await seedDemoData(server);
  console.log(`API:     ${server.url}`);
  console.log(`Preview: ${preview.resolvedUrls?.local[0]}`);
});
