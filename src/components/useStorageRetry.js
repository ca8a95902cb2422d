import { useState } from 'react';

import { retryStorage } from '../store/storageActions';
import { useAppStore } from '../store/StoreContext';
import { showToast } from '../store/toastActions';

/** A retry that the lifter asked for. Unlike the automatic ones, it reports a failure. */
export function useStorageRetry() {
  const store = useAppStore();
  const [isRetrying, setIsRetrying] = useState(false);

  async function startRetry() {
    setIsRetrying(true);
    await retryStorage(store);
    setIsRetrying(false);
    if (store.getState().storageStatus.unreadableKeys.length > 0) {
      showToast(store, { type: 'error', messageKey: 'storage.unreadable.retryFailed' });
    }
  }

  return { isRetrying, startRetry };
}
