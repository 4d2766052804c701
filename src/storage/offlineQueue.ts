import type { Route, RouteInput } from '@traction/core/api/route';
import { MINUTE_MS, SECOND_MS } from '@traction/core/duration';
import { z } from 'zod';
import { buildRequest, type ApiRequest } from '../api/client';
import { isRefusal } from '../api/errors';
import { createEmitter } from '../utils/emitter';
import { createMutex } from '../utils/mutex';
import type { StorageFormat, Store } from './store';

const KEY_PREFIX = 'queue/';
const MIN_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;

const entrySchema = z.object({
  /** Names the resource, such as `session:<id>`. A later write with the same key replaces it. */
  key: z.string(),
  kind: z.enum(['session', 'review', 'checkIn', 'exercise', 'plan', 'settings']),
  sequence: z.int(),
  queuedAt: z.string(),
  request: z.object({ method: z.string(), url: z.string(), body: z.unknown().optional() }),
  /** Set when the server refused the request. The entry then waits to be replaced or discarded. */
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type QueueEntry = z.output<typeof entrySchema>;

const ENTRY_FORMAT: StorageFormat<QueueEntry> = { version: 1, schema: entrySchema };

export interface QueueResult {
  /** `entry.refusal` is null when the server accepted the request. */
  entry: QueueEntry;
  response: unknown;
}

/** One account's writes, kept on disk and sent in order until the server answers each. */
export interface OfflineQueue {
  /** Resolves once the request is on disk. The route must be idempotent. */
  enqueue<R extends Route>(
    target: Pick<QueueEntry, 'kind' | 'key'>,
    route: R,
    input: RouteInput<R>,
  ): Promise<void>;
  discard(key: string): Promise<void>;
  /** Queues a refused entry again, unchanged. */
  retry(key: string): Promise<void>;
  /** Sends now, ignoring the backoff. Resolves when the queue is drained or a send fails. */
  flush(): Promise<void>;
  getEntries(): QueueEntry[];
  onChange(listener: () => void): () => void;
  onResult(listener: (result: QueueResult) => void): () => void;
  start(): void;
  stop(): void;
}

async function readEntries(store: Store): Promise<QueueEntry[]> {
  const keys = await store.listKeys(KEY_PREFIX);
  const entries = await Promise.all(keys.map(key => store.read(key, ENTRY_FORMAT)));
  return entries.filter(entry => entry !== null).sort((a, b) => a.sequence - b.sequence);
}

export async function openOfflineQueue(
  store: Store,
  sendRequest: (request: ApiRequest) => Promise<unknown>,
): Promise<OfflineQueue> {
  const runExclusive = createMutex();
  const changes = createEmitter();
  const results = createEmitter<QueueResult>();
  let entries = await readEntries(store);
  let activeFlush: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = MIN_BACKOFF_MS;
  let isRunning = false;

  async function saveEntry(entry: QueueEntry): Promise<void> {
    await store.write(KEY_PREFIX + entry.key, ENTRY_FORMAT, entry);
    const otherEntries = entries.filter(({ key }) => key !== entry.key);
    entries = [...otherEntries, entry].sort((a, b) => a.sequence - b.sequence);
    changes.emit();
  }

  async function removeEntry(key: string): Promise<void> {
    await store.remove(KEY_PREFIX + key);
    entries = entries.filter(entry => entry.key !== key);
    changes.emit();
  }

  /** Throws when the request must be sent again later. */
  async function sendEntry(entry: QueueEntry): Promise<QueueResult> {
    try {
      return { entry, response: await sendRequest(entry.request) };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const refusal = { code: error.code, message: error.userMessage };
      return { entry: { ...entry, refusal }, response: undefined };
    }
  }

  function findPendingEntry(): QueueEntry | undefined {
    return isRunning ? entries.find(entry => entry.refusal === null) : undefined;
  }

  async function drainEntries(): Promise<void> {
    for (let next = findPendingEntry(); next; next = findPendingEntry()) {
      const entry = next;
      const result = await sendEntry(entry);
      await runExclusive(async () => {
        const wasReplaced = !entries.includes(entry);
        if (wasReplaced) return;
        await (result.entry.refusal ? saveEntry(result.entry) : removeEntry(entry.key));
        results.emit(result);
      });
      backoffMs = MIN_BACKOFF_MS;
    }
  }

  function scheduleRetry(): void {
    if (!isRunning) return;
    retryTimer = setTimeout(flush, backoffMs);
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  function flush(): Promise<void> {
    clearTimeout(retryTimer);
    activeFlush ??= drainEntries().then(
      () => {
        activeFlush = null;
        // An entry can arrive between the end of the drain and this callback.
        return findPendingEntry() && flush();
      },
      () => {
        activeFlush = null;
        scheduleRetry();
      },
    );
    return activeFlush;
  }

  return {
    async enqueue({ kind, key }, route, input) {
      await runExclusive(() => {
        // A replacement keeps its position, because later entries may depend on it. An edited
        // session moves to the end instead: it may now use an exercise that was queued later.
        const replacedEntry = entries.find(entry => entry.key === key && kind !== 'session');
        const sequence = replacedEntry?.sequence ?? (entries.at(-1)?.sequence ?? 0) + 1;
        const request = buildRequest(route, input);
        return saveEntry({
          kind,
          key,
          sequence,
          request,
          queuedAt: new Date().toISOString(),
          refusal: null,
        });
      });
      void flush();
    },
    discard: key => runExclusive(() => removeEntry(key)),
    async retry(key) {
      await runExclusive(async () => {
        const refusedEntry = entries.find(entry => entry.key === key && entry.refusal);
        if (refusedEntry) await saveEntry({ ...refusedEntry, refusal: null });
      });
      void flush();
    },
    flush,
    getEntries: () => entries,
    onChange: changes.subscribe,
    onResult: results.subscribe,
    start() {
      isRunning = true;
      void flush();
    },
    stop() {
      isRunning = false;
      clearTimeout(retryTimer);
    },
  };
}
