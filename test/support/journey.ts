import { test as base, expect } from '@playwright/test';
import { createPhone } from '../../dev/automation/phone';
import { servePreview } from '../../dev/automation/servePreview';
import { startWorker } from '../../server/src/jobs/worker';
import { startTestServer } from './testServer';

export { expect };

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
