import * as v from 'valibot';

import { sumBy } from '../collections';
import { CheckInSchema, ExerciseSchema, RoutineDaySchema, SettingsSchema } from './recordSchemas';
import {
  ActiveSessionExerciseSchema,
  SessionExerciseSchema,
  SessionSchema,
  SetLogSchema,
} from './sessionSchemas';
import { TimestampSchema } from './valueSchemas';

const CHUNK_SIZE = 500;
const PARSE_CONFIG = { abortEarly: true };

/** Each collection comes after those that it refers to. */
const COLLECTION_NAMES = [
  'exercises',
  'routineDays',
  'checkIns',
  'sessions',
  'sessionExercises',
  'setLogs',
];

const EnvelopeSchema = v.object({
  exportedAt: TimestampSchema,
  settings: SettingsSchema,
  ...v.entriesFromList(COLLECTION_NAMES, v.custom(Array.isArray)),
});

/** Returns the dotted path of the first invalid field, '' for `value` as a whole, or null. */
function findInvalidField(schema, value) {
  const { issues } = v.safeParse(schema, value, PARSE_CONFIG);
  return issues ? (v.getDotPath(issues[0]) ?? '') : null;
}

/**
 * Returns a `findInvalidField` for the records of each collection, which also checks references.
 * Those to a routine day, a routine item or a check-in may dangle: history outlives them.
 */
function createRecordValidators(recordsById) {
  const { exercises, sessions, sessionExercises } = recordsById;
  const itemIds = new Set();

  function findInvalidItem({ items }) {
    for (const [index, { id, exerciseId }] of items.entries()) {
      if (itemIds.has(id)) return `items.${index}.id`;
      if (!exercises.has(exerciseId)) return `items.${index}.exerciseId`;
      itemIds.add(id);
    }
    return null;
  }

  function findDanglingReference({ sessionId, exerciseId, substitutedFromId }) {
    if (!sessions.has(sessionId)) return 'sessionId';
    if (!exercises.has(exerciseId)) return 'exerciseId';
    if (substitutedFromId && !exercises.has(substitutedFromId)) return 'substitutedFromId';
    return null;
  }

  return {
    exercises: (record) => findInvalidField(ExerciseSchema, record),
    routineDays: (record) => findInvalidField(RoutineDaySchema, record) ?? findInvalidItem(record),
    checkIns: (record) => findInvalidField(CheckInSchema, record),
    sessions: (record) => findInvalidField(SessionSchema, record),
    sessionExercises(record) {
      const isActive = sessions.get(record?.sessionId)?.state === 'active';
      const schema = isActive ? ActiveSessionExerciseSchema : SessionExerciseSchema;
      return findInvalidField(schema, record) ?? findDanglingReference(record);
    },
    setLogs: (record) =>
      findInvalidField(SetLogSchema, record) ??
      (sessionExercises.has(record.sessionExerciseId) ? null : 'sessionExerciseId'),
  };
}

/**
 * Checks every record of the parsed `file`, in linear time. The generator yields its progress, from
 * 0 to 1, and returns the path of the first fault, such as "setLogs.12.reps", or null.
 */
export function* findInvalidPath(file) {
  const envelopeField = findInvalidField(EnvelopeSchema, file);
  if (envelopeField !== null) return envelopeField;

  const recordsById = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()]));
  const validators = createRecordValidators(recordsById);
  const recordCount = sumBy(COLLECTION_NAMES, (name) => file[name].length);
  let validCount = 0;
  for (const name of COLLECTION_NAMES) {
    for (const [index, record] of file[name].entries()) {
      const field = validators[name](record) ?? (recordsById[name].has(record.id) ? 'id' : null);
      if (field !== null) return [name, index, ...(field ? [field] : [])].join('.');
      recordsById[name].set(record.id, record);
      validCount += 1;
      if (validCount % CHUNK_SIZE === 0) yield validCount / recordCount;
    }
  }
  return null;
}
