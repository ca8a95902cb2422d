import { exportBackup } from '../importExport/backup/exportBackup';
import { exportCsv } from '../importExport/exportCsv';
import { toIsoString, toLocalDate } from '../utils/time';
import { selectData } from './selectors';
import { updateSettings } from './settingsActions';
import { showToast } from './toastActions';

const FILE_FORMATS = {
  json: { baseName: 'setlight-backup', mimeType: 'application/json', serialize: exportBackup },
  csv: { baseName: 'setlight-sets', mimeType: 'text/csv', serialize: exportCsv },
};

/**
 * Hands the data in memory to the share sheet as a dated 'json' or 'csv' file. The share sheet
 * does not report whether the file was saved, so success shows no message. Only a JSON file
 * restores everything, so only it sets `lastExportedAt`. Resolves to false after a failure.
 */
export async function exportData(store, fileFormat) {
  const { clock, files } = store.services;
  const { baseName, mimeType, serialize } = FILE_FORMATS[fileFormat];
  const now = clock.now();
  const exportedAt = toIsoString(now);
  try {
    const text = serialize(selectData(store.getState()), exportedAt);
    await files.shareFile({
      name: `${baseName}-${toLocalDate(now)}.${fileFormat}`,
      text,
      mimeType,
    });
  } catch {
    showToast(store, { type: 'error', messageKey: 'settings.export.failed' });
    return false;
  }
  if (fileFormat === 'json') updateSettings(store, { lastExportedAt: exportedAt });
  return true;
}
