import { areSameElements } from '../utils/collections';
import { SECOND_MS } from '../utils/time';
import { createNotificationSync } from './createNotificationSync';
import {
  ensureNotificationPermission,
  refreshNotificationPermissions,
} from './notificationActions';
import { selectReminderCount } from './reminderActions';
import { selectActiveSession, selectData } from './selectors';
import { refreshDate } from './sessionActions';
import { replaceData, retryStorage } from './storageActions';
import { showToast } from './toastActions';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** Calls `listener` whenever one of `selectors` gives a new value. Returns the unsubscriber. */
function watchState(store, selectors, listener) {
  const select = () => selectors.map((selector) => selector(store.getState()));
  let lastValues = select();
  return store.subscribe(() => {
    const values = select();
    if (areSameElements(values, lastValues)) return;
    lastValues = values;
    listener(...values);
  });
}

function watchNotificationInputs(store, syncNotifications) {
  const selectors = [
    selectActiveSession,
    (state) => state.settings,
    (state) => state.notificationStatus.permission,
    (state) => state.notificationStatus.exactAlarmPermission,
  ];
  return watchState(store, selectors, syncNotifications);
}

/** A reminder needs permission whether the lifter turned it on or a restore did. */
function watchReminders(store) {
  return watchState(store, [selectReminderCount], (reminderCount) => {
    if (reminderCount > 0) ensureNotificationPermission(store);
  });
}

function watchWriteFailures(store) {
  return watchState(store, [(state) => state.storageStatus.failedWriteCount > 0], (isFailing) => {
    if (isFailing) showToast(store, { type: 'error', messageKey: 'storage.writeFailed' });
  });
}

/**
 * Loads the data, then keeps storage, notifications, the language and today's date in step with
 * the state and the clock. Resolves to a function that stops all of that.
 */
export async function startApp(store) {
  const { repository, services, i18n } = store;
  const data = await repository.load(store.getState().settings);
  const unsubscribers = [
    watchState(store, [selectData], repository.save),
    watchState(store, [(state) => state.settings.language], (language) =>
      i18n.changeLanguage(language),
    ),
    watchWriteFailures(store),
  ];
  replaceData(store, data);
  store.setState({ isLoaded: true });

  const syncNotifications = createNotificationSync(store);
  async function refreshNotifications() {
    await refreshNotificationPermissions(store);
    await syncNotifications();
  }
  function refreshState() {
    refreshDate(store);
    retryStorage(store);
  }

  const intervalId = setInterval(refreshState, REFRESH_INTERVAL_MS);
  unsubscribers.push(
    () => clearInterval(intervalId),
    watchNotificationInputs(store, syncNotifications),
    watchReminders(store),
    services.clock.subscribeToForeground(refreshState),
    services.clock.subscribeToForeground(refreshNotifications),
  );
  refreshNotifications();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
