import { createApiClient } from '../../src/api/client';
import { openActiveWorkoutStore } from '../../src/storage/activeWorkout';
import { openHistoryStore } from '../../src/storage/history/historyStore';
import { createHistorySync } from '../../src/storage/history/historySync';
import { openOfflineQueue } from '../../src/storage/offlineQueue';
import { createAccountStore } from '../../src/storage/store';
import { createMemoryStorage } from '../app/memoryStorage';

export class ProcessKilledError extends Error {}

/** Wraps `disk` for one app process. After a kill, the process can no longer write. */
function createProcessStorage(disk) {
  let remainingWriteCount = Infinity;
  let isKilled = false;

  function countWrite() {
    if (remainingWriteCount-- <= 0) isKilled = true;
    if (isKilled) throw new ProcessKilledError();
  }

  return {
    ...disk,
    async setItem(key, value) {
      countWrite();
      await disk.setItem(key, value);
    },
    async removeItem(key) {
      countWrite();
      await disk.removeItem(key);
    },
    isKilled: () => isKilled,
    kill() {
      isKilled = true;
    },
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}

/** The app's real workout store, history and queue, on a disk that outlives each launch. */
export function createWorkoutDevice(serverUrl, token) {
  const disk = createMemoryStorage();
  /** `connection` is 'online', 'offline' or 'losesReplies'. */
  const device = { connection: 'online', launchApp };

  async function launchApp() {
    const storage = createProcessStorage(disk);

    async function fetchFromDevice(url, init) {
      if (storage.isKilled() || device.connection === 'offline')
        throw new TypeError('Request not sent');
      const response = await fetch(url, init);
      if (device.connection === 'online') return response;
      await response.text();
      throw new TypeError('Reply lost');
    }

    const network = { apiUrl: serverUrl, fetch: fetchFromDevice };
    const api = createApiClient({ network, token, getLocale: () => 'en', onUnauthenticated() {} });
    const store = createAccountStore(storage, 'athlete');
    const queue = await openOfflineQueue(store, api.send);
    const history = createHistorySync(await openHistoryStore(store), queue, api);
    await history.replayQueue();
    const workouts = await openActiveWorkoutStore(store, history.saveSession);
    queue.start();

    return {
      queue,
      workouts,
      killAfterWrites: storage.killAfterWrites,
      kill() {
        storage.kill();
        queue.stop();
      },
    };
  }

  return device;
}
