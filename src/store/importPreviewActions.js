// The steps of an import that write nothing.

import { checkFileSize, decodeFile } from '../importExport/decodeFile';
import { planImportInSteps } from '../importExport/planImport';
import { scaleProgress } from '../importExport/progress';
import { createErrorResult } from '../importExport/results';
import { checkStorageInSteps, isKeyWritable } from './importStorageCheck';
import { runInSlices } from './runInSlices';
import { selectData } from './selectors';
import { showToast } from './toastActions';

const PLAN_PROGRESS_RANGE = [0, 0.75];
const CHECK_PROGRESS_RANGE = [0.75, 1];

/** Resolves to the picked file, or to null when the picker is cancelled or fails. */
export async function pickImportFile(store) {
  try {
    return await store.services.files.pickFile();
  } catch {
    showToast(store, { type: 'error', messageKey: 'import.pickFailed' });
    return null;
  }
}

/** Resolves to the `{ text }` of a picked `file` or to `{ error }`, and deletes its cached copy. */
export async function readImportFile(store, file) {
  try {
    const error = checkFileSize(file.size);
    return error ? { error } : decodeFile(await file.readBytes());
  } catch {
    return createErrorResult('readFailed');
  } finally {
    // A copy that cannot be deleted does not stop the import. The next import deletes it.
    await store.services.files.deletePickedFiles().catch(() => {});
  }
}

function* previewInSteps(store, request) {
  const state = store.getState();
  const { storageStatus } = state;
  const baseData = selectData(state);
  const planSteps = planImportInSteps({
    ...request,
    data: baseData,
    now: store.services.clock.now(),
    getDayName: (number) => store.i18n.t('import.routine.dayName', { number }),
  });
  const result = yield* scaleProgress(planSteps, PLAN_PROGRESS_RANGE);
  if (!result.plan) return result;

  const { plan } = result;
  const checkSteps = checkStorageInSteps({
    previousData: baseData,
    data: plan.data,
    storageStatus,
  });
  const refusal = yield* scaleProgress(checkSteps, CHECK_PROGRESS_RANGE);
  if (refusal) return refusal;

  // An unreadable routine only looks empty.
  const suggestedRoutine = isKeyWritable(storageStatus, 'routineDays') ? plan.suggestedRoutine : [];
  return { plan: { ...plan, suggestedRoutine, request, baseData } };
}

/**
 * Plans the import of `request`, which is `{ text, answers }`, against the current state. Resolves
 * to the result of `planImportInSteps`, or to null when cancelled. `options` go to `runInSlices`.
 */
export async function previewImport(store, request, options) {
  try {
    return await runInSlices(previewInSteps(store, request), options);
  } catch {
    return createErrorResult('readFailed');
  }
}
