// Files to import, and the steps of an import without any UI.

import { exportBackup } from '../../src/importExport/backup/exportBackup';
import { applyImport } from '../../src/store/importActions';
import { previewImport } from '../../src/store/importPreviewActions';
import { buildData } from './builders';

const CSV_HEADER = 'Date,Workout Name,Exercise Name,Set Order,Weight (kg),Reps';

/** Three equal sets of one exercise, as rows under CSV_HEADER. */
export function buildCsvRows(date, dayName, exerciseName, weight, reps) {
  return [1, 2, 3].map((order) =>
    [`${date} 18:00:00`, dayName, exerciseName, order, weight, reps].join(),
  );
}

/** Push and Pull, twice each, in two months. Push is due, and its bench press earns 62.5 kg. */
export const PUSH_PULL_CSV = [
  CSV_HEADER,
  ...buildCsvRows('2026-12-28', 'Push', 'Bench Press (Barbell)', 60, 8),
  ...buildCsvRows('2026-12-30', 'Pull', 'Deadlift (Barbell)', 120, 5),
  ...buildCsvRows('2027-01-04', 'Push', 'Bench Press (Barbell)', 60, 12),
  ...buildCsvRows('2027-01-06', 'Pull', 'Deadlift (Barbell)', 120, 5),
].join('\n');

export function buildEmptyData(overrides) {
  return buildData({ exercises: [], routineDays: [], ...overrides });
}

export function buildBackupText(data) {
  return exportBackup(data, '2027-01-10T09:00:00.000Z');
}

export function previewText(store, text, options) {
  return previewImport(store, { text, answers: {} }, options);
}

/** Imports `text` with its suggested routine, and resolves to the receipt. */
export async function importText(store, text) {
  const { plan } = await previewText(store, text);
  return (await applyImport(store, plan, { includesRoutine: true })).receipt;
}
