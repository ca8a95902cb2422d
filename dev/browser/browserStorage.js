import { readDevSettings } from './devSettings';
import { indexedDbStorage } from './indexedDbStorage';

function throwIfWriteFailing(key) {
  if (readDevSettings().isWriteFailing) throw new Error(`Simulated write failure, key=${key}`);
}

/** The storage service: IndexedDB, with the failures that the dev controls turn on. */
export const browserStorage = {
  getAllKeys: indexedDbStorage.getAllKeys,
  async getItem(key) {
    if (readDevSettings().failingReadKeys.includes(key)) {
      throw new Error(`Simulated read failure, key=${key}`);
    }
    return indexedDbStorage.getItem(key);
  },
  async setItem(key, text) {
    throwIfWriteFailing(key);
    await indexedDbStorage.setItem(key, text);
  },
  async removeItem(key) {
    throwIfWriteFailing(key);
    await indexedDbStorage.removeItem(key);
  },
};
