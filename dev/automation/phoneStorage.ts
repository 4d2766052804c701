import type { JSHandle, Page } from '@playwright/test';

/** The app's key-value storage, as the text that is on disk. */
export type StoredItems = Record<string, string>;

/** Opens the IndexedDB database of dev/browser/standIns/storage.ts, which has one object store. */
function openDatabase(page: Page): Promise<JSHandle<IDBDatabase>> {
  return page.evaluateHandle(
    () =>
      new Promise<IDBDatabase>((resolve, reject) => {
        const request = indexedDB.open('traction');
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      }),
  );
}

function readItemsInPage(database: IDBDatabase): Promise<StoredItems> {
  const storeName = database.objectStoreNames[0] ?? '';
  const transaction = database.transaction(storeName);
  const keys = transaction.objectStore(storeName).getAllKeys();
  const values = transaction.objectStore(storeName).getAll();
  database.close();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () =>
      resolve(Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]])));
    transaction.onabort = () => reject(transaction.error);
  });
}

function writeItemsInPage(database: IDBDatabase, items: StoredItems): Promise<void> {
  const storeName = database.objectStoreNames[0] ?? '';
  const transaction = database.transaction(storeName, 'readwrite');
  for (const [key, value] of Object.entries(items)) {
    transaction.objectStore(storeName).put(value, key);
  }
  database.close();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(transaction.error);
  });
}

export async function readStoredItems(page: Page): Promise<StoredItems> {
  return (await openDatabase(page)).evaluate(readItemsInPage);
}

export async function writeStoredItems(page: Page, items: StoredItems): Promise<void> {
  await (await openDatabase(page)).evaluate(writeItemsInPage, items);
}
