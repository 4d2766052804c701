import closeWithGrace from 'close-with-grace';
import { createAdapters } from '../adapters';
import { createServer } from '../createServer';
import { readSettings } from '../settings';
import { runCommand } from './runCommand';

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runCommand(async () => {
  const settings = readSettings(process.env);
  const { app } = await createServer({ settings, adapters: createAdapters(process.env) });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Shutting down after an uncaught error');
    await app.close();
  });
  await app.listen({ host: settings.host, port: settings.port });
});
