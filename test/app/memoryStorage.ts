// Android's CursorWindow cannot hold a larger value.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** An in-memory `KeyValueStorage` that refuses oversized values and can run out of space. */
export function createMemoryStorage({ items = new Map(), capacityBytes = Infinity } = {}) {
  function countOtherBytes(key) {
    if (capacityBytes === Infinity) return 0;
    const otherValues = [...items].filter(([otherKey]) => otherKey !== key);
    return otherValues.reduce((total, [, value]) => total + Buffer.byteLength(value), 0);
  }

  return {
    items,
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      const byteCount = Buffer.byteLength(value);
      if (byteCount > MAX_VALUE_BYTES)
        throw new Error(`Value too large: key=${key} bytes=${byteCount}`);
      if (byteCount + countOtherBytes(key) > capacityBytes)
        throw new Error(`Storage full: key=${key}`);
      items.set(key, value);
    },
    removeItem: async key => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}
