import { isUnavailableError } from './errors';

export const MAX_BATCH_SIZE = 6;
// Further calls wait and form larger batches. This also leaves connections for other queries.
export const MAX_RUNNING_BATCHES = 3;

export type CallBatcher<Input, Output> = (input: Input) => Promise<Output>;

interface PendingCall<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Groups concurrent calls for `runBatch`, which returns one output per input, in order.
 * No call waits for another to arrive.
 */
export function createCallBatcher<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
): CallBatcher<Input, Output> {
  const queue: PendingCall<Input, Output>[] = [];
  let runningBatchCount = 0;

  async function settleCalls(calls: PendingCall<Input, Output>[]): Promise<void> {
    try {
      const outputs = await runBatch(calls.map(call => call.input));
      outputs.forEach((output, index) => calls[index]?.resolve(output));
    } catch (error) {
      if (isUnavailableError(error)) {
        // The queued calls would otherwise each wait for their own timeout.
        for (const call of [...calls, ...queue.splice(0)]) call.reject(error);
      } else if (calls.length === 1) {
        calls[0]?.reject(error);
      } else {
        // Retrying each call alone keeps one caller's bad input from failing the others.
        for (const call of calls) await settleCalls([call]);
      }
    }
  }

  function startBatches(): void {
    while (queue.length > 0 && runningBatchCount < MAX_RUNNING_BATCHES) {
      runningBatchCount++;
      void settleCalls(queue.splice(0, MAX_BATCH_SIZE)).then(() => {
        runningBatchCount--;
        startBatches();
      });
    }
  }

  return input =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (queue.length === MAX_BATCH_SIZE) startBatches();
      else if (queue.length === 1) setImmediate(startBatches);
    });
}
