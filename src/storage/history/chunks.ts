import { splitBySize } from '@traction/core/history/splitBySize';
import { createId } from '../../utils/createId';
import type { StorageFormat, Store } from '../store';

const CHUNK_KEY_PREFIX = 'history/chunk/';
// Android cannot read a value over 2 MB.
const MAX_CHUNK_LENGTH = 256 * 1024;

/** Writes `items` under new keys, so that no committed value is overwritten. Returns the keys. */
export async function writeChunks<Item>(
  store: Store,
  format: StorageFormat<Item[]>,
  items: Item[],
): Promise<string[]> {
  const keys: string[] = [];
  for (const chunk of splitBySize(items, MAX_CHUNK_LENGTH, item => JSON.stringify(item).length)) {
    const key = CHUNK_KEY_PREFIX + createId();
    await store.write(key, format, chunk);
    keys.push(key);
  }
  return keys;
}

/** `isComplete` is false when a chunk is missing or unreadable. */
export async function readChunks<Item>(
  store: Store,
  format: StorageFormat<Item[]>,
  keys: string[],
): Promise<{ items: Item[]; isComplete: boolean }> {
  const chunks = await Promise.all(keys.map(key => store.read(key, format)));
  return { items: chunks.flatMap(chunk => chunk ?? []), isComplete: !chunks.includes(null) };
}

export async function removeUnusedChunks(store: Store, usedKeys: string[]): Promise<void> {
  const usedKeySet = new Set(usedKeys);
  const keys = await store.listKeys(CHUNK_KEY_PREFIX);
  await Promise.all(keys.filter(key => !usedKeySet.has(key)).map(key => store.remove(key)));
}
