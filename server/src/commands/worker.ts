import closeWithGrace from 'close-with-grace';
import { createAdapters } from '../adapters';
import { closeContext, createContext } from '../context';
import { startWorker } from '../jobs/worker';
import { readSettings } from '../settings';
import { runCommand } from './runCommand';

// Long enough for a running video transcode to finish.
const SHUTDOWN_TIMEOUT_MS = 300_000;

await runCommand(async () => {
  const settings = readSettings(process.env);
  const context = createContext({ settings, adapters: createAdapters(process.env) });
  const worker = await startWorker(context);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: context.logger }, async ({ err }) => {
    if (err) context.logger.error({ err }, 'Shutting down after an uncaught error');
    await worker.stop();
    await closeContext(context);
  });
});
