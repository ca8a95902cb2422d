import { useState } from 'react';

import { exportData } from '../store/exportActions';
import { useAppStore } from '../store/StoreContext';

/** `busyFormat` is the format being exported, or null. `onShared` follows a successful export. */
export function useExport(onShared) {
  const store = useAppStore();
  const [busyFormat, setBusyFormat] = useState(null);

  async function runExport(fileFormat) {
    const isShared = await exportData(store, fileFormat);
    setBusyFormat(null);
    if (isShared) onShared?.();
  }

  function startExport(fileFormat) {
    setBusyFormat(fileFormat);
    // Serializing a long history blocks the thread, so it waits until the busy state is drawn.
    requestAnimationFrame(() => setTimeout(() => runExport(fileFormat)));
  }

  return { busyFormat, startExport };
}
