export interface Batcher<Item> {
  add(item: Item): void;
  /** Drops the waiting items, and resolves when the running batch has finished. */
  stop(): Promise<void>;
}

/**
 * Collects items for `delayMs`, then passes them to `processBatch`, which must not reject.
 * Batches never overlap, so their results arrive in order.
 */
export function createBatcher<Item>(
  delayMs: number,
  processBatch: (items: Item[]) => Promise<void>,
): Batcher<Item> {
  const pendingItems: Item[] = [];
  let timer: NodeJS.Timeout | undefined;
  let runningBatch = Promise.resolve();
  let isStopped = false;

  async function runBatch(): Promise<void> {
    await processBatch(pendingItems.splice(0));
    timer = undefined;
    if (pendingItems.length > 0) scheduleBatch();
  }

  function scheduleBatch(): void {
    if (timer || isStopped) return;
    timer = setTimeout(() => {
      runningBatch = runBatch();
    }, delayMs);
  }

  return {
    add(item) {
      pendingItems.push(item);
      scheduleBatch();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      return runningBatch;
    },
  };
}
