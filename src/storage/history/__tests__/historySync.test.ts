import { randomUUID } from 'node:crypto';
import { compareSessions, shiftDay } from '@traction/core/history/calendar';
import { appendSessions, EMPTY_DIGEST } from '@traction/core/history/digest';
import { DAY_MS } from '@traction/core/duration';
import * as fc from 'fast-check';
import { createFakeApi } from '../../../../test/app/fakeApi';
import { serveSessions } from '../../../../test/app/fakeSessionRoutes';
import { createMemoryStorage } from '../../../../test/app/memoryStorage';
import { buildSession } from '../../../../test/support/sessions';
import { createApiClient } from '../../../api/client';
import { openOfflineQueue } from '../../offlineQueue';
import { createAccountStore } from '../../store';
import { openHistoryStore } from '../historyStore';
import { createHistorySync } from '../historySync';

const NETWORKS = {
  online: (api, url, init) => api.fetch(url, init),
  offline: () => Promise.reject(new Error('No connection')),
  lostReply: (api, url, init) => api.fetch(url, init).then(NETWORKS.offline),
  unauthenticated: async () =>
    Response.json({ code: 'unauthenticated', message: '' }, { status: 401 }),
  unavailable: async () => Response.json({ code: 'unavailable', message: '' }, { status: 503 }),
};

function createServer(sessions) {
  const api = createFakeApi();
  return { api, ...serveSessions(api, sessions) };
}

/** Launches the app's history on `storage`. `killAfter(n)` makes every write after the next n fail. */
async function launchApp(server, storage, networkName) {
  let remainingWriteCount = Infinity;
  const limitWrites = write => async (key, value) => {
    if (remainingWriteCount-- <= 0) throw new Error('Process killed');
    await write(key, value);
  };
  const accountStore = createAccountStore(
    {
      ...storage,
      setItem: limitWrites(storage.setItem),
      removeItem: limitWrites(storage.removeItem),
    },
    'athlete',
  );
  const api = createApiClient({
    network: {
      apiUrl: 'http://api.test',
      fetch: (url, init) => NETWORKS[networkName](server.api, url, init),
    },
    getLocale: () => 'en',
    onUnauthenticated: jest.fn(),
  });
  const queue = await openOfflineQueue(accountStore, api.send);
  const store = await openHistoryStore(accountStore);
  const sync = createHistorySync(store, queue, api);
  await sync.replayQueue();
  return {
    ...sync,
    store,
    queue,
    killAfter: writeCount => (remainingWriteCount = writeCount),
    listSessions: async () => (await store.loadAllSessions()).sort(compareSessions),
    async synchronize() {
      queue.start();
      await queue.flush();
      queue.stop();
      await Promise.allSettled([sync.pullChanges()]);
    },
  };
}

let server;
let storage;

beforeEach(() => {
  server = createServer();
  storage = createMemoryStorage();
});
afterEach(() => jest.useRealTimers());

test('a new phone restores a history of several pages', async () => {
  const sessions = Array.from({ length: 250 }, (_, index) =>
    buildSession({ startedAt: shiftDay('2025-01-01', index) }),
  );
  const app = await launchApp(createServer(sessions), storage, 'online');

  await app.synchronize();

  expect(await app.listSessions()).toEqual(sessions);
});

test.each(['unauthenticated', 'lostReply'])(
  'a workout is saved once after a send that failed with %s',
  async networkName => {
    const session = buildSession();
    const app = await launchApp(server, storage, networkName);
    await app.saveSession(session);
    await app.synchronize();

    const relaunchedApp = await launchApp(server, storage, 'online');
    await relaunchedApp.synchronize();

    expect(server.listSessions()).toEqual([session]);
    expect(await relaunchedApp.listSessions()).toEqual([session]);
  },
);

test('a day of 5xx replies drops nothing', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const app = await launchApp(server, storage, 'unavailable');
  await app.saveSession(buildSession());

  app.queue.start();
  await jest.advanceTimersByTimeAsync(DAY_MS);
  app.queue.stop();

  expect(app.queue.getEntries()).toMatchObject([{ refusal: null }]);
});

test('a download does not revive a workout whose deletion is queued', async () => {
  const session = buildSession();
  const app = await launchApp(createServer([session]), storage, 'online');
  await app.deleteSession(session.id);

  await app.pullChanges();

  expect(await app.listSessions()).toEqual([]);
});

test('a deletion on another phone wins over a queued edit', async () => {
  const session = buildSession();
  const app = await launchApp(server, storage, 'online');
  await app.saveSession(session);
  server.writeSession(session.id, null);

  await app.pullChanges();

  expect(await (await launchApp(server, storage, 'offline')).listSessions()).toEqual([]);
});

test('an import undone offline sends none of its workouts', async () => {
  const importId = randomUUID();
  const app = await launchApp(server, storage, 'offline');
  await app.importSessions(importId, [buildSession()], jest.fn());

  await app.undoImport(importId);

  expect(app.queue.getEntries()).toMatchObject([{ request: { method: 'DELETE' } }]);
});

test('a large import reports progress after each batch', async () => {
  const onProgress = jest.fn();
  const app = await launchApp(server, storage, 'offline');

  await app.importSessions(
    randomUUID(),
    Array.from({ length: 450 }, () => buildSession()),
    onProgress,
  );

  expect(onProgress.mock.calls).toEqual([[200], [400], [450]]);
});

test.each([1, 2, 3, 4, 5, 6])(
  'an edit killed after write %d is complete at the next launch',
  async writeCount => {
    const session = buildSession();
    const edited = buildSession({ id: session.id, startedAt: '2026-05-01' });
    const app = await launchApp(server, storage, 'offline');
    await app.saveSession(session);

    app.killAfter(writeCount);
    await Promise.allSettled([app.saveSession(edited)]);

    expect(await (await launchApp(server, storage, 'offline')).listSessions()).toEqual([edited]);
  },
);

test('after any mix of writes, kills and network faults, phone and server hold every completed write', async () => {
  const ids = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  const stepArbitrary = fc.record({
    id: fc.constantFrom(...ids),
    action: fc.constantFrom('save', 'save', 'save', 'delete'),
    dayOffset: fc.nat(90),
    networkName: fc.constantFrom(...Object.keys(NETWORKS)),
    writeCount: fc.oneof(fc.nat(10), fc.constant(Infinity)),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4 }), async steps => {
      const [remote, disk] = [createServer(), createMemoryStorage()];
      const expectedById = new Map();
      for (const [index, { id, action, dayOffset, networkName, writeCount }] of steps.entries()) {
        if (expectedById.get(id) === null) continue;
        const app = await launchApp(remote, disk, networkName);
        await app.listSessions();
        const updatedAt = new Date(index).toISOString();
        const session = buildSession({
          id,
          updatedAt,
          startedAt: shiftDay('2026-01-01', dayOffset),
        });
        app.killAfter(writeCount);
        await Promise.allSettled([
          action === 'save' ? app.saveSession(session) : app.deleteSession(id),
        ]);
        await app.synchronize();
        if (writeCount > 0) expectedById.set(id, action === 'save' ? session : null);
      }

      const app = await launchApp(remote, disk, 'online');
      await app.synchronize();

      const expected = [...expectedById.values()].filter(Boolean).sort(compareSessions);
      expect(remote.listSessions().sort(compareSessions)).toEqual(expected);
      expect(await app.listSessions()).toEqual(expected);
      expect(app.store.getSnapshot().digest).toEqual(appendSessions(EMPTY_DIGEST, expected).digest);
    }),
  );
});
