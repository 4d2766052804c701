import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createCallBatcher, MAX_BATCH_SIZE, MAX_RUNNING_BATCHES } from '../callBatcher';

const INPUTS = Array.from(
  { length: 3 * MAX_BATCH_SIZE * MAX_RUNNING_BATCHES + 1 },
  (_, index) => index,
);

test('groups the calls of one event loop turn', async () => {
  const runBatch = vi.fn(async inputs => inputs);

  await Promise.all([1, 2, 3].map(createCallBatcher(runBatch)));

  expect(runBatch.mock.calls).toEqual([[[1, 2, 3]]]);
});

test('runs at most MAX_RUNNING_BATCHES batches at a time', async () => {
  const runBatch = vi.fn(() => new Promise(() => {}));

  INPUTS.forEach(createCallBatcher(runBatch));
  await setImmediate();

  expect(runBatch).toHaveBeenCalledTimes(MAX_RUNNING_BATCHES);
});

test('resolves every queued call with its own output', async () => {
  const callBatched = createCallBatcher(inputs => setImmediate(inputs.map(String)));

  expect(await Promise.all(INPUTS.map(callBatched))).toEqual(INPUTS.map(String));
});

test('rejects queued calls without running them when the database is unavailable', async () => {
  const error = Object.assign(new Error('Connection refused'), { code: 'ECONNREFUSED' });
  const runBatch = vi.fn().mockRejectedValue(error);

  const results = await Promise.allSettled(INPUTS.map(createCallBatcher(runBatch)));

  expect(results).toEqual(INPUTS.map(() => ({ status: 'rejected', reason: error })));
  expect(runBatch).toHaveBeenCalledTimes(MAX_RUNNING_BATCHES);
});
