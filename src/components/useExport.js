import { useState } from 'react';

import { exportData } from '../store/exportActions';
import { useAppStore } from '../store/StoreContext';

function waitForNextFrame() {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** `busyFormat` is the format being exported, or null. It is drawn before serializing starts. */
export function useExport() {
  const store = useAppStore();
  const [busyFormat, setBusyFormat] = useState(null);

  async function startExport(fileFormat) {
    setBusyFormat(fileFormat);
    await waitForNextFrame();
    const isShared = await exportData(store, fileFormat);
    setBusyFormat(null);
    return isShared;
  }

  return { busyFormat, startExport };
}
