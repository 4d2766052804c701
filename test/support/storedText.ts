async function readAllValuesInPage() {
  const getResult = request =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const database = await getResult(indexedDB.open('traction'));
  const [storeName] = database.objectStoreNames;
  const values = await getResult(database.transaction(storeName).objectStore(storeName).getAll());
  database.close();
  return values.join('\n');
}

/** Returns every value that the app has stored, so that a journey can wait for a delayed write. */
export function readStoredText({ page }) {
  return page.evaluate(readAllValuesInPage);
}
