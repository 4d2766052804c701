export const COLLECTION_INTERVAL_BYTES = 8 * 1024 * 1024;

// Shared by all streams, so that the bound holds for any number of them.
let uncollectedBytes = 0;

/**
 * Yields `chunks`, with a minor garbage collection (about 1 ms) after each interval of bytes.
 * Buffers live outside the JavaScript heap, so V8 would let 100 MB of spent ones accumulate.
 * The server's `start` script exposes `gc`.
 */
export async function* collectSpentChunks(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  for await (const chunk of chunks) {
    yield chunk;
    uncollectedBytes += chunk.length;
    if (uncollectedBytes >= COLLECTION_INTERVAL_BYTES) {
      uncollectedBytes = 0;
      globalThis.gc?.({ type: 'minor' });
    }
  }
}
