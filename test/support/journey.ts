import { test as base, expect } from '@playwright/test';
import { preview } from 'vite';
import { createPreviewConfig } from '../../dev/previewConfig';
import { startWorker } from '../../server/src/jobs/worker';
import { createPhone } from './phone';
import { startTestServer } from './testServer';

export { expect };

/** Serves the built preview on a free port, with `/api` proxied to `apiUrl`. */
export async function servePreview(apiUrl) {
  const server = await preview({
    ...createPreviewConfig(apiUrl),
    logLevel: 'silent',
    preview: { port: 0 },
  });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}

/** Gives each test a real server, worker and database of its own, and phones to use them with. */
export const test = base.extend({
  hasGazetteer: [false, { option: true }],

  async server({ hasGazetteer }, provide) {
    const server = await startTestServer({ hasGazetteer });
    const worker = await startWorker(server.context);
    await provide(server);
    await worker.stop();
    await server.stop();
  },

  async openPhone({ browser, server }, provide) {
    const previewServer = await servePreview(server.url);
    const phones = [];
    await provide(async (options = {}) => {
      const phone = await createPhone(browser, { previewUrl: previewServer.url, ...options });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    await previewServer.close();
    expect(phones.flatMap(phone => phone.uncaughtErrors)).toEqual([]);
  },
});
