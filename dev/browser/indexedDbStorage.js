const DATABASE_NAME = 'setlight';
const STORE_NAME = 'entries';

let databasePromise = null;

function openDatabase() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runTransaction(mode, createRequest) {
  databasePromise ??= openDatabase();
  const transaction = (await databasePromise).transaction(STORE_NAME, mode);
  const request = createRequest(transaction.objectStore(STORE_NAME));
  transaction.commit();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

/** The AsyncStorage subset on IndexedDB. A long history exceeds the 5 MB of localStorage. */
export const indexedDbStorage = {
  getAllKeys: () => runTransaction('readonly', (store) => store.getAllKeys()),
  getItem: async (key) => (await runTransaction('readonly', (store) => store.get(key))) ?? null,
  setItem: (key, text) => runTransaction('readwrite', (store) => store.put(text, key)),
  removeItem: (key) => runTransaction('readwrite', (store) => store.delete(key)),
  clear: () => runTransaction('readwrite', (store) => store.clear()),
};
