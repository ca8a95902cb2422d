import {
  AndroidImportance,
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking } from 'react-native';

import { createNotificationRequest } from './notificationRequest';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};
const REST_VIBRATION_PATTERN_MS = [0, 400, 200, 400];

function toPermission({ status }) {
  return status === 'granted' ? 'granted' : 'denied';
}

/** Channels exist only on Android. Creating one again changes its name and nothing else. */
async function createChannels({ rest, reminders }) {
  await setNotificationChannelAsync('rest', {
    name: rest,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: REST_VIBRATION_PATTERN_MS,
  });
  await setNotificationChannelAsync('reminders', {
    name: reminders,
    importance: AndroidImportance.DEFAULT,
  });
}

function subscribeToPress(listener) {
  let lastPressKey = null;

  function handleResponse({ notification }) {
    // The library keeps the last response, and would give it to the next subscriber again.
    clearLastNotificationResponse();
    // A press during launch can arrive both as the last response and as an event.
    const pressKey = `${notification.request.identifier}:${notification.date}`;
    if (pressKey === lastPressKey) return;
    lastPressKey = pressKey;
    listener(notification.request.content.data.target);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const coldStartResponse = getLastNotificationResponse();
  if (coldStartResponse) handleResponse(coldStartResponse);
  return () => subscription.remove();
}

export function createNotifier() {
  let hasRequestedPermission = false;
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async schedule(notification) {
      await scheduleNotificationAsync(createNotificationRequest(notification));
    },
    cancel: (id) => cancelScheduledNotificationAsync(id),
    cancelAll: () => cancelAllScheduledNotificationsAsync(),
    async getScheduledIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    createChannels,

    /**
     * Android 13 and later report `denied` with `canAskAgain` both before the first request and
     * after one refusal. That state is 'undetermined' until this launch has made its request.
     */
    async getPermission() {
      const response = await getPermissionsAsync();
      const canRequest = !response.granted && response.canAskAgain && !hasRequestedPermission;
      return canRequest ? 'undetermined' : toPermission(response);
    },
    async requestPermission() {
      const response = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
      hasRequestedPermission = true;
      return toPermission(response);
    },
    getExactAlarmPermission: () => getExactAlarmPermissionsAsync().then(toPermission),
    /** Opens the system page for alarms, and resolves when the app returns to the foreground. */
    requestExactAlarmPermission: () => requestExactAlarmPermissionsAsync().then(toPermission),
    openSettings: () => Linking.openSettings(),
    subscribeToPress,
  };
}
