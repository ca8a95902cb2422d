import { EMPTY_DATA } from '../storage/documents';
import { isSessionResumable } from '../training/session/closeSession';
import { restoreMissingRows } from '../training/session/rows';
import { areSameElements } from '../utils/collections';
import { updateActiveSession } from './activeSession';
import { getDefaultSettings } from './createAppStore';
import { addPlaceholderExercises } from './placeholderExercises';
import { refreshDate } from './sessionActions';
import { showToast } from './toastActions';

export function selectHasUnreadableData({ storageStatus }) {
  return storageStatus.unreadableKeys.length > 0;
}

function restoreActiveRows(session) {
  if (!isSessionResumable(session)) return session;
  const exercises = session.exercises.map(restoreMissingRows);
  return areSameElements(exercises, session.exercises) ? session : { ...session, exercises };
}

/** Replaces the store's data, and repairs what a stop between two writes can leave. */
export function replaceData(store, data) {
  store.setState(addPlaceholderExercises(store, data));
  updateActiveSession(store, restoreActiveRows);
  refreshDate(store);
}

/** Reads what could not be read and writes what could not be written. */
export async function retryStorage(store) {
  if (selectHasUnreadableData(store.getState())) {
    await store.repository.retryReads((data) => replaceData(store, data));
  }
  await store.repository.flush();
}

export function dismissCorruptDataNotice(store) {
  store.repository.dismissCorruptKeys();
}

/** Removes every record, setting, notification and cached file, which returns to onboarding. */
export async function deleteAllData(store) {
  const { files, notifier } = store.services;
  const emptyData = { ...EMPTY_DATA, settings: getDefaultSettings(store.services) };
  const deletion = store.repository.deleteAll(emptyData);
  store.setState({ ...emptyData, chosenDayId: null });
  const cleanup = Promise.allSettled([notifier.cancelAll(), files.deleteCachedFiles()]);
  if (!(await deletion)) {
    showToast(store, { type: 'error', messageKey: 'storage.deleteFailed' });
  } else if ((await cleanup).some(({ status }) => status === 'rejected')) {
    showToast(store, { type: 'error', messageKey: 'storage.cleanupFailed' });
  }
}
