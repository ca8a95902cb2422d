import { useEffect } from 'react';

import { useAppStore } from '../store/StoreContext';
import { openNotificationTarget } from './openNotificationTarget';

/** Mounted once the navigation container is ready, so its hooks can use `navigationRef`. */
export function NavigationEffects() {
  const store = useAppStore();

  useEffect(
    () =>
      store.services.notifier.subscribeToPress((target) => openNotificationTarget(store, target)),
    [store],
  );

  return null;
}
