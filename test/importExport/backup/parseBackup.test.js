import * as fc from 'fast-check';

import { generateDemoHistory } from '../../../dev/demoHistory';
import reasonMessages from '../../../src/i18n/en/reason.json';
import { exportBackup } from '../../../src/importExport/backup/exportBackup';
import {
  isJsonText,
  parseBackup,
  parseBackupInSteps,
} from '../../../src/importExport/backup/parseBackup';
import { REASON_PARAM_NAMES } from '../../../src/importExport/backup/reasonSchema';
import { buildFullData } from '../../support/buildFullData';
import { EXPORTED_AT } from './backupSupport';

let data;
let text;

beforeEach(async () => {
  data = await buildFullData();
  text = exportBackup(data, EXPORTED_AT);
});

/** Returns the backup's text with the field at the dotted `path` set to `value`. */
function replaceField(path, value) {
  const file = JSON.parse(text);
  const names = path.split('.');
  names.slice(0, -1).reduce((parent, name) => parent[name], file)[names.at(-1)] = value;
  return JSON.stringify(file);
}

function listPaths(value, prefix = []) {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([name, child]) => [
    [...prefix, name].join('.'),
    ...listPaths(child, [...prefix, name]),
  ]);
}

test('writes the envelope and flat collections', () => {
  const file = JSON.parse(text);

  expect(file).toMatchObject({ app: 'setlight', formatVersion: 1, exportedAt: EXPORTED_AT });
  expect(
    [file.sessions, file.sessionExercises, file.setLogs].map((records) => records.length),
  ).toEqual([3, 4, 7]);
  expect(file.sessions[0]).not.toHaveProperty('exercises');
});

test('reads back what was exported', () => {
  expect(parseBackup(text)).toEqual({ backup: { exportedAt: EXPORTED_AT, data } });
});

test('reads a re-indented file with a byte order mark', () => {
  const savedText = `\ufeff${JSON.stringify(JSON.parse(text), null, 2)}\r\n`;

  expect(parseBackup(savedText).backup.data).toEqual(data);
});

test('sorts collections that are in reverse order', () => {
  const file = JSON.parse(text);
  [...Object.values(file), file.routineDays[0].items]
    .filter((value) => Array.isArray(value) && value !== file.exercises)
    .forEach((records) => records.reverse());

  expect(parseBackup(JSON.stringify(file)).backup.data).toEqual(data);
});

test.each([
  ['{"app":"setl', true],
  ['\ufeff\n {}', true],
  ['[{"reps":8}]', true],
  ['Date,Exercise,Reps', false],
  ['[Date],[Exercise]', false],
  ['', false],
])('isJsonText(%j) is %s', (fileText, expected) => {
  expect(isJsonText(fileText)).toBe(expected);
});

test('refuses a truncated file as damaged', () => {
  expect(parseBackup(text.slice(0, -40)).error).toEqual({
    code: 'damagedBackup',
    params: { path: null },
  });
});

test.each(['{"workouts":[]}', '{"app":"other","formatVersion":9}', '[]', 'null'])(
  'refuses %s as the JSON of another app',
  (fileText) => {
    expect(parseBackup(fileText).error).toEqual({ code: 'foreignJson', params: {} });
  },
);

test('refuses format version 2 as newer, whatever else it holds', () => {
  expect(parseBackup('{"app":"setlight","formatVersion":2}').error).toEqual({
    code: 'newerBackup',
    params: { formatVersion: 2 },
  });
});

test.each([
  ['formatVersion', '1'],
  ['setLogs', undefined],
  ['settings.language', 'fr'],
  ['settings.checkInReminder', '24:30'],
  ['exercises.0.increment', 0],
  ['exercises.0.name', ' '],
  ['exercises.1.id', 'bench'],
  ['routineDays.0.items.0.sets', 11],
  ['routineDays.0.items.1.id', 'item-bench'],
  ['routineDays.0.items.0.exerciseId', 'unknown'],
  ['checkIns.0.sleep', 6],
  ['checkIns.0.date', '2027-02-30'],
  ['sessions.1', null],
  ['sessions.1.startedAt', '2027-01-07 18:00'],
  ['sessionExercises.0.rows', undefined],
  ['sessionExercises.0.item', null],
  ['sessionExercises.2.sessionId', 'unknown'],
  ['sessionExercises.2.exerciseId', 'unknown'],
  ['sessionExercises.2.substitutedFromId', 'unknown'],
  ['sessionExercises.2.reason.code', 'unknown'],
  ['sessionExercises.2.reason', { code: 'setAside', params: {} }],
  ['setLogs.6.weight', 1000.5],
  ['setLogs.6.reps', '8'],
  ['setLogs.6.sessionExerciseId', 'unknown'],
  ['setLogs.6.id', 'session-2027-01-07-exercise-0-set-0'],
])('refuses a file whose %s is %j, and names that path', (path, value) => {
  expect(parseBackup(replaceField(path, value)).error).toEqual({
    code: 'damagedBackup',
    params: { path },
  });
});

test.each(['sessions.1.routineDayId', 'sessions.1.checkInId', 'sessionExercises.2.routineItemId'])(
  'accepts a %s whose record no longer exists',
  (path) => {
    expect(parseBackup(replaceField(path, 'deleted')).error).toBeUndefined();
  },
);

test('returns a backup or an error whichever field is replaced by any JSON value', () => {
  const paths = fc.constantFrom(...listPaths(JSON.parse(text)));

  fc.assert(
    fc.property(paths, fc.jsonValue({ maxDepth: 1 }), (path, value) => {
      expect(Object.keys(parseBackup(replaceField(path, value))).join()).toMatch(
        /^(backup|error)$/,
      );
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('knows every reason code that has a message', () => {
  const { change, offer, variant, ...messagesByCode } = reasonMessages;

  expect(Object.keys(REASON_PARAM_NAMES).sort()).toEqual(Object.keys(messagesByCode).sort());
});

test('yields rising progress at least once per 500 of 5,000 sets', () => {
  const history = generateDemoHistory({ now: Date.parse(EXPORTED_AT), setCount: 5000 });

  const fractions = [...parseBackupInSteps(exportBackup(history, EXPORTED_AT))];

  expect(fractions.length).toBeGreaterThanOrEqual(10);
  expect(fractions).toEqual([...new Set(fractions)].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBeLessThanOrEqual(1);
});
