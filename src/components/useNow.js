import { useEffect, useState } from 'react';

import { useAppStore } from '../store/StoreContext';

/** Returns the clock's time, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs) {
  const { clock } = useAppStore().services;
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const intervalId = setInterval(updateNow, intervalMs);
    const unsubscribe = clock.subscribeToForeground(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clock, intervalMs]);

  return now;
}
