import { createApiClient } from '../../src/api/client';
import { openOfflineQueue } from '../../src/storage/offlineQueue';
import { createAccountStore } from '../../src/storage/store';
import { createMemoryStorage } from '../app/memoryStorage';

const DROPPED_REPLY_PROBABILITY = 0.04;
const LATE_COPY_PROBABILITY = 0.15;

/** A load balancer over `servers`, on a network that drops replies and delivers late copies. */
export function createNetwork(servers, random) {
  const heldRequests = [];
  const counts = { droppedReplies: 0, lateCopies: 0, failedConnections: 0 };
  const countsByStatus = {};

  async function forwardRequest(path, init) {
    try {
      const { url } = random.drawItem(servers.filter(server => server.url)) ?? {};
      if (!url) throw new Error('No server process is ready');
      const response = await fetch(url + path, init);
      const text = await response.text();
      countsByStatus[response.status] = (countsByStatus[response.status] ?? 0) + 1;
      return { status: response.status, text: async () => text };
    } catch (error) {
      counts.failedConnections++;
      throw error;
    }
  }

  return {
    counts,
    countsByStatus,
    async sendRequest(path, init, { canArriveLate }) {
      const response = await forwardRequest(path, init);
      if (canArriveLate && response.status < 300 && random.drawBoolean(LATE_COPY_PROBABILITY)) {
        heldRequests.push([path, { ...init, signal: undefined }]);
      }
      if (!random.drawBoolean(DROPPED_REPLY_PROBABILITY)) return response;
      counts.droppedReplies++;
      throw new TypeError('Reply dropped');
    },
    /** Delivers the newest copies first, so that the others arrive after many later writes. */
    async deliverLateCopies(maxCount = Infinity) {
      for (const request of heldRequests.splice(-maxCount)) {
        counts.lateCopies++;
        // No phone waits for this reply.
        await forwardRequest(...request).catch(() => undefined);
      }
    },
  };
}

/** The app's own client and queue for one account. `onResult` gets each write's final answer. */
export async function startPhone({ id, token }, network, onResult) {
  // In sending order, so the first one is the write in flight.
  const pendingWrites = [];
  let writeCount = 0;

  const api = createApiClient({
    network: {
      apiUrl: '',
      fetch: (path, init) => network.sendRequest(path, init, pendingWrites[0]),
    },
    token,
    getLocale: () => 'en',
    onUnauthenticated() {},
  });
  const queue = await openOfflineQueue(createAccountStore(createMemoryStorage(), id), api.send);
  queue.onResult(({ entry, response }) => onResult(pendingWrites.shift(), entry.refusal, response));
  queue.start();

  return {
    flush: queue.flush,
    stop: queue.stop,
    enqueueWrite(write) {
      pendingWrites.push(write);
      // With a key of its own, no write replaces an earlier one, so all of them reach a server.
      const target = { kind: 'settings', key: `write:${writeCount++}` };
      return queue.enqueue(target, write.route, write.input);
    },
  };
}
