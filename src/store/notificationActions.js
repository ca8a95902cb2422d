export const INITIAL_NOTIFICATION_STATUS = {
  permission: 'undetermined',
  exactAlarmPermission: 'granted',
  hasError: false,
};

export function updateNotificationStatus(store, changes) {
  const status = store.getState().notificationStatus;
  if (Object.keys(changes).every((field) => changes[field] === status[field])) return;
  store.setState({ notificationStatus: { ...status, ...changes } });
}

/** Runs `request(notifier)`, then reads both permissions. A failure becomes `hasError`. */
async function runPermissionRequest(store, request) {
  const { notifier } = store.services;
  try {
    await request?.(notifier);
    const [permission, exactAlarmPermission] = await Promise.all([
      notifier.getPermission(),
      notifier.getExactAlarmPermission(),
    ]);
    updateNotificationStatus(store, { permission, exactAlarmPermission });
  } catch {
    updateNotificationStatus(store, { hasError: true });
  }
}

export function refreshNotificationPermissions(store) {
  return runPermissionRequest(store);
}

/** Asks for permission the first time that a notification is needed. */
export async function ensureNotificationPermission(store) {
  if (store.getState().notificationStatus.permission !== 'undetermined') return;
  await runPermissionRequest(store, (notifier) => notifier.requestPermission());
}

export function requestExactAlarmPermission(store) {
  return runPermissionRequest(store, (notifier) => notifier.requestExactAlarmPermission());
}

export function openNotificationSettings(store) {
  return runPermissionRequest(store, (notifier) => notifier.openSettings());
}
