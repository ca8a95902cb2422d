import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

/** Returns the store, to pass to actions or to reach `store.services`. */
export function useAppStore() {
  return useContext(StoreContext);
}

/** Subscribes to `selector`, which must return the same reference for the same state. */
export function useSelector(selector) {
  return useStore(useAppStore(), selector);
}
