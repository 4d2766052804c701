import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer } from './testServer';

/** Shares one test server between the tests of a file. Its fields are set in `beforeAll`. */
export function setUpTestServer(options = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop?.());
  return server;
}
