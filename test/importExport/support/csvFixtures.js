import { importCsv } from '../../../src/importExport/importCsv';
import { buildExercise } from '../../support/builders';

export const NOW = Date.UTC(2026, 0, 15);
export const SHEET_HEADER = 'Date,Exercise,Weight (kg),Reps';
export const STRONG_HEADER = 'Date,Workout Name,Duration,Exercise Name,Set Order,Weight (kg),Reps';

export function importLines(lines, options = {}) {
  return importCsv({ text: lines.join('\n'), now: NOW, ...options });
}

export function previewLines(lines, options) {
  const result = importLines(lines, options);
  if (!result.preview) throw new Error(`Expected a preview, got ${JSON.stringify(result)}`);
  return result.preview;
}

/** The import options of a library that holds only what `preview` added. */
export function getStoredRecords(preview) {
  return { exercises: preview.newExercises, sessions: preview.sessions };
}

export function getSets({ sessions }) {
  return sessions.flatMap((session) => session.exercises).flatMap((entry) => entry.sets);
}

/** Returns each set as text, such as `60kg×8`. */
export function describeSets(preview) {
  return getSets(preview).map(({ weight, unit, reps }) => `${weight}${unit}×${reps}`);
}

export function buildNamedExercise(name, overrides) {
  return buildExercise({ id: name, name, ...overrides });
}
