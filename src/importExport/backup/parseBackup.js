import { FORMAT_VERSION } from '../../constants/records';
import { assignOrder } from '../../utils/collections';
import { nestSessions, sortCheckIns, sortSessions } from '../../utils/sessionRecords';
import { runToCompletion, scaleProgress, visitInChunks } from '../progress';
import { createErrorResult } from '../results';
import { BACKUP_APP_NAME } from './exportBackup';
import { findInvalidPath } from './validateBackup';

const VALIDATION_RANGE = [0, 0.9];
const SORT_CHUNKS = { chunkSize: 200, range: [0.9, 1] };

/** True when `text` starts like JSON, so that a truncated backup is not taken for a CSV. */
export function isJsonText(text) {
  return /^\s*(\{|\[\s*[[\]{"\d])/.test(text);
}

function parseJson(text) {
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    return undefined;
  }
}

function sortByOrder(records) {
  return assignOrder([...records].sort((a, b) => a.order - b.order));
}

function* toStoreData(file) {
  const { sessions } = nestSessions(file);
  yield SORT_CHUNKS.range[0];
  yield* visitInChunks(sessions, SORT_CHUNKS, (session) => {
    session.exercises = sortByOrder(session.exercises);
    session.exercises.forEach(({ sets }) => sets.sort((a, b) => a.index - b.index));
  });
  const routineDays = file.routineDays.map((day) => ({ ...day, items: sortByOrder(day.items) }));
  return {
    settings: file.settings,
    exercises: file.exercises,
    routineDays: sortByOrder(routineDays),
    checkIns: sortCheckIns(file.checkIns),
    sessions: sortSessions(sessions),
  };
}

/**
 * Parses and validates the JSON `text` of a backup. The generator yields its progress, from 0 to 1,
 * and returns `{ backup: { exportedAt, data } }`, with `data` in the store's shape, or
 * `{ error: { code, params } }` with one of these codes:
 * - `damagedBackup`: `params.path` names the first invalid field, and is null for invalid JSON;
 * - `foreignJson`: the JSON of another app;
 * - `newerBackup`: `params.formatVersion` is newer than this app reads.
 */
export function* parseBackupInSteps(text) {
  const file = parseJson(text);
  if (file === undefined) return createErrorResult('damagedBackup', { path: null });
  if (file?.app !== BACKUP_APP_NAME) return createErrorResult('foreignJson');

  const { formatVersion } = file;
  if (Number.isInteger(formatVersion) && formatVersion > FORMAT_VERSION) {
    return createErrorResult('newerBackup', { formatVersion });
  }
  if (formatVersion !== FORMAT_VERSION) {
    return createErrorResult('damagedBackup', { path: 'formatVersion' });
  }
  const path = yield* scaleProgress(findInvalidPath(file), VALIDATION_RANGE);
  if (path !== null) return createErrorResult('damagedBackup', { path });
  return { backup: { exportedAt: file.exportedAt, data: yield* toStoreData(file) } };
}

/** Runs `parseBackupInSteps` without pausing. */
export function parseBackup(text) {
  return runToCompletion(parseBackupInSteps(text));
}
