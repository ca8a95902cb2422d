import { FORMAT_VERSION } from '../../constants/records';
import { flattenSessions } from '../../utils/sessionRecords';

export const BACKUP_APP_NAME = 'setlight';

/** Returns the store's data as the text of a backup. docs/backup.md describes the format. */
export function exportBackup({ settings, exercises, routineDays, checkIns, sessions }, exportedAt) {
  return JSON.stringify({
    app: BACKUP_APP_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt,
    settings,
    exercises,
    routineDays,
    checkIns,
    ...flattenSessions(sessions),
  });
}
