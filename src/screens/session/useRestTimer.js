import { useEffect, useState } from 'react';

import { useAppStore } from '../../store/StoreContext';
import { SECOND_MS } from '../../utils/time';

// A deadline noticed later than this passed in the background, where the notification alerted.
const MAX_ALERT_DELAY_MS = 1500;

/** Counts down to the deadline of `rest`, ticking on each whole second left until it is over. */
export function useRestTimer(rest) {
  const { clock, haptics } = useAppStore().services;
  const endTime = Date.parse(rest.endsAt);
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    let timeoutId;
    let isRunning = false;

    function updateTimer() {
      clearTimeout(timeoutId);
      const time = clock.now();
      const remainingMs = endTime - time;
      if (isRunning && remainingMs <= 0 && -remainingMs < MAX_ALERT_DELAY_MS) haptics.playAlert();
      isRunning = remainingMs > 0;
      if (isRunning) timeoutId = setTimeout(updateTimer, remainingMs % SECOND_MS || SECOND_MS);
      setNow(time);
    }

    updateTimer();
    const unsubscribe = clock.subscribeToForeground(updateTimer);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [clock, haptics, endTime]);

  const remainingMs = Math.max(0, endTime - now);
  return {
    remainingSeconds: Math.ceil(remainingMs / SECOND_MS),
    progress: remainingMs / (endTime - Date.parse(rest.startedAt)),
    isOver: remainingMs === 0,
  };
}
