// Prints what the app's importer makes of a CSV file or a JSON backup, on an empty library.
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { UNITS } from '../src/constants/exercise';
import { DEFAULT_SETTINGS } from '../src/constants/records';
import { sumBy } from '../src/importExport/collections';
import { checkFileSize, decodeFile } from '../src/importExport/decodeFile';
import { planImportInSteps } from '../src/importExport/planImport';
import { runToCompletion } from '../src/importExport/progress';
import { EMPTY_DATA } from '../src/storage/documents';
import { convertWeight } from '../src/training/weights';
import { groupBy } from '../src/utils/collections';

const USAGE =
  'Usage: npm run -s inspect-import -- FILE [--unit kg|lb] [--date-order day-first|month-first]';
const DATE_ORDERS = new Map([
  ['day-first', 'dayFirst'],
  ['month-first', 'monthFirst'],
]);

const describeSkippedRows = ({ reason, count, rowNumbers }) =>
  ` Skipped as ${reason}: ${count}, such as row ${rowNumbers[0]}.`;

const REFUSAL_MESSAGES = {
  fileTooLarge: ({ maxMegabytes }) => `The file is larger than ${maxMegabytes} MB.`,
  workbook: () => 'The file is a spreadsheet workbook or a ZIP archive. Save it as CSV UTF-8.',
  notUtf8: () => 'The file is not UTF-8 text. Save it as CSV UTF-8.',
  emptyFile: () => 'The file is empty.',
  noHeader: () => 'The file has no header row with date, exercise, weight and reps columns.',
  missingColumns: ({ columns }) => `The header has no column for: ${columns.join(', ')}.`,
  repeatedReps: () => 'The header has more than one reps column.',
  unclosedQuote: ({ rowNumber }) => `Row ${rowNumber} opens a quote that is never closed.`,
  noSets: ({ skippedRows }) =>
    `The file has no sets.${skippedRows.map(describeSkippedRows).join('')}`,
  tooManySets: ({ maxSetCount }) => `The file has more than ${maxSetCount} sets.`,
  damagedBackup: ({ path }) => `The backup is damaged: ${path ?? 'its JSON'} is invalid.`,
  foreignJson: () => 'The JSON file is not a Setlight backup.',
  newerBackup: ({ formatVersion }) => `The backup has the newer format version ${formatVersion}.`,
  unit: () => 'The file does not state its weight unit. Pass --unit kg or --unit lb.',
  dateOrder: ({ example }) =>
    `The date "${example}" is ambiguous. Pass --date-order day-first or --date-order month-first.`,
};

function throwIfRefused(refusal) {
  if (refusal) throw new Error(REFUSAL_MESSAGES[refusal.code](refusal.params));
}

function readArguments() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: 'string' }, 'date-order': { type: 'string' } },
  });
  const { unit, 'date-order': dateOrder } = values;
  const isUnitValid = unit === undefined || UNITS.includes(unit);
  const isDateOrderValid = dateOrder === undefined || DATE_ORDERS.has(dateOrder);
  if (positionals.length !== 1 || !isUnitValid || !isDateOrderValid) throw new Error(USAGE);
  return {
    // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
    path: resolve(process.env.INIT_CWD ?? '.', positionals[0]),
    answers: { unit, dateOrder: DATE_ORDERS.get(dateOrder) },
  };
}

function readText(path) {
  throwIfRefused(checkFileSize(statSync(path).size));
  const { text, error } = decodeFile(readFileSync(path));
  throwIfRefused(error);
  return text;
}

function summarizePlan({ kind, data, preview, sessionDates, suggestedRoutine }) {
  const { sessions, exercises, routineDays } = data;
  const entries = sessions.flatMap((session) => session.exercises);
  const entriesByExerciseId = groupBy(entries, (entry) => entry.exerciseId);
  const sets = entries.flatMap((entry) => entry.sets);
  const exerciseNames = new Map(exercises.map(({ id, name }) => [id, name]));
  return {
    sessionCount: sessions.length,
    setCount: sets.length,
    warmupSetCount: sets.filter((set) => set.kind === 'warmup').length,
    ignoredRowCount: preview.ignoredRowCount ?? 0,
    skippedRowCount: preview.skippedRowCount ?? 0,
    repCount: sumBy(sets, (set) => set.reps),
    weightSumKg:
      Math.round(sumBy(sets, (set) => convertWeight(set.weight, set.unit, 'kg')) * 100) / 100,
    firstDate: sessionDates[0] ?? null,
    lastDate: sessionDates.at(-1) ?? null,
    exercises: exercises.map((exercise) => ({
      name: exercise.name,
      unit: exercise.unit,
      increment: exercise.increment,
      equipment: exercise.equipment,
      primaryMuscle: exercise.primaryMuscle,
      loadZones: exercise.loadZones,
      isAssisted: exercise.isAssisted,
      needsReview: exercise.needsReview,
      setCount: sumBy(entriesByExerciseId.get(exercise.id) ?? [], (entry) => entry.sets.length),
    })),
    routine: (kind === 'backup' ? routineDays : suggestedRoutine).map(({ name, items }) => ({
      name,
      items: items.map((item) => ({
        exerciseName: exerciseNames.get(item.exerciseId),
        sets: item.sets,
        repMin: item.repMin,
        repMax: item.repMax,
      })),
    })),
  };
}

try {
  const { path, answers } = readArguments();
  const data = { ...EMPTY_DATA, settings: DEFAULT_SETTINGS };
  const steps = planImportInSteps({ text: readText(path), data, answers, now: Date.now() });
  const result = runToCompletion(steps);
  throwIfRefused(result.error ?? result.question);
  console.log(JSON.stringify(summarizePlan(result.plan), null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
