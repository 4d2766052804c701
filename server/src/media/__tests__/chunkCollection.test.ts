import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { afterEach, expect, test, vi } from 'vitest';
import { COLLECTION_INTERVAL_BYTES, collectSpentChunks } from '../chunkCollection';

afterEach(() => vi.unstubAllGlobals());

test('collects once per interval of bytes, summed over all streams', async () => {
  const collectGarbage = vi.fn();
  vi.stubGlobal('gc', collectGarbage);
  const chunk = Buffer.alloc(COLLECTION_INTERVAL_BYTES / 2);

  for (let index = 0; index < 5; index++) await buffer(collectSpentChunks(Readable.from([chunk])));

  expect(collectGarbage).toHaveBeenCalledTimes(2);
});
