import { z } from 'zod';
import type { KeyValueStorage } from '../services/storage';
import { createMutex } from '../utils/mutex';

/** Keys with this prefix hold data that can be fetched again. They are evicted when space runs out. */
export const CACHE_KEY_PREFIX = 'cache/';
export const QUARANTINE_KEY_PREFIX = 'quarantine/';

/** The shape of one kind of stored value. Changing a released shape needs a new version. */
export interface StorageFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
  /** Converts data stored with an earlier `version`. */
  migrate?(data: unknown, storedVersion: number): unknown;
}

/** Versioned JSON values under one key namespace. Operations complete in call order. */
export interface Store {
  /** Returns null for a missing value. An unreadable value is first moved to a quarantine key. */
  read<Value>(key: string, format: StorageFormat<Value>): Promise<Value | null>;
  write<Value>(key: string, format: StorageFormat<Value>, value: Value): Promise<void>;
  remove(key: string): Promise<void>;
  /** Returns the keys that start with `prefix`, sorted. */
  listKeys(prefix: string): Promise<string[]>;
  removeAll(prefix: string): Promise<void>;
  /** Removes every value and ignores later writes. */
  destroy(): Promise<void>;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

function decodeValue<Value>(text: string, format: StorageFormat<Value>): Value {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  if (version === format.version) return format.schema.parse(data);
  if (version < format.version && format.migrate) {
    return format.schema.parse(format.migrate(data, version));
  }
  throw new Error(`Unsupported storage version: stored=${version} expected=${format.version}`);
}

function createStore(storage: KeyValueStorage, namespace: string): Store {
  const runExclusive = createMutex();
  let isDestroyed = false;

  async function removeMatching(isMatch: (storageKey: string) => boolean): Promise<void> {
    const storageKeys = (await storage.getAllKeys()).filter(isMatch);
    await Promise.all(storageKeys.map(storageKey => storage.removeItem(storageKey)));
  }

  async function writeText(key: string, text: string): Promise<void> {
    if (isDestroyed) return;
    try {
      await storage.setItem(namespace + key, text);
    } catch (error) {
      if (key.startsWith(CACHE_KEY_PREFIX)) throw error;
      await removeMatching(storageKey => storageKey.includes(`/${CACHE_KEY_PREFIX}`));
      await storage.setItem(namespace + key, text);
    }
  }

  async function readValue<Value>(
    key: string,
    format: StorageFormat<Value>,
  ): Promise<Value | null> {
    const text = await storage.getItem(namespace + key);
    if (text === null) return null;
    try {
      return decodeValue(text, format);
    } catch {
      if (!key.startsWith(CACHE_KEY_PREFIX)) {
        await writeText(`${QUARANTINE_KEY_PREFIX}${key}/${Date.now()}`, text);
      }
      await storage.removeItem(namespace + key);
      return null;
    }
  }

  async function listKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys())
      .filter(storageKey => storageKey.startsWith(namespace + prefix))
      .map(storageKey => storageKey.slice(namespace.length))
      .sort();
  }

  function removeAll(prefix: string): Promise<void> {
    return runExclusive(() =>
      removeMatching(storageKey => storageKey.startsWith(namespace + prefix)),
    );
  }

  return {
    read: (key, format) => runExclusive(() => readValue(key, format)),
    write(key, { version }, data) {
      const text = JSON.stringify({ version, data });
      return runExclusive(() => writeText(key, text));
    },
    remove: key => runExclusive(() => storage.removeItem(namespace + key)),
    listKeys: prefix => runExclusive(() => listKeys(prefix)),
    removeAll,
    destroy() {
      isDestroyed = true;
      return removeAll('');
    },
  };
}

/** Values that belong to the phone, whoever is signed in. */
export function createDeviceStore(storage: KeyValueStorage): Store {
  return createStore(storage, 'device/');
}

/** Values that belong to one account, or to the guest when `userId` is null. */
export function createAccountStore(storage: KeyValueStorage, userId: string | null): Store {
  return createStore(storage, `account/${userId ?? 'guest'}/`);
}
