import { exportBackup } from '../../../src/importExport/backup/exportBackup';
import { mergeBackup } from '../../../src/importExport/backup/mergeBackup';
import { parseBackup } from '../../../src/importExport/backup/parseBackup';
import { buildData } from '../../support/builders';

export const EXPORTED_AT = '2027-01-10T12:00:00.000Z';

export function buildEmptyData(settings) {
  return buildData({ settings, exercises: [], routineDays: [] });
}

/** Exports `fileData`, parses the text and merges it into `storedData`. */
export function restoreInto(storedData, fileData, now = Date.parse(EXPORTED_AT)) {
  const { backup, error } = parseBackup(exportBackup(fileData, EXPORTED_AT));
  expect(error).toBeUndefined();
  return mergeBackup({ data: storedData, backup, now });
}
