import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { build, mergeConfig } from 'vite';
import { CHROMIUM_LAUNCH_OPTIONS } from '../chromium';
import { createPreviewConfig } from '../previewConfig';
import type { DevAthlete } from '../server/apiClient';
import { startTemporaryServer, type TemporaryServer } from '../server/temporaryServer';
import { createPhone, type Phone } from './phone';
import { servePreview } from './servePreview';

export interface AppEnvironment {
  server: TemporaryServer;
  openPhone(athlete: DevAthlete): Promise<Phone>;
}

/** Runs `operation` with a minified build of the app, a temporary server and Chromium. */
export async function runInAppEnvironment<Result>(
  operation: (environment: AppEnvironment) => Promise<Result>,
): Promise<Result> {
  const outDir = await mkdtemp(join(tmpdir(), 'traction-preview-'));
  const cleanups = [() => rm(outDir, { recursive: true, force: true })];
  try {
    await build(mergeConfig(createPreviewConfig(), { build: { outDir, minify: true } }));
    const server = await startTemporaryServer();
    cleanups.push(server.stop);
    const preview = await servePreview(server.url, { build: { outDir } });
    cleanups.push(preview.close);
    const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
    cleanups.push(() => browser.close());

    return await operation({
      server,
      openPhone: athlete => createPhone(browser, { previewUrl: preview.url, athlete }),
    });
  } finally {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }
}
