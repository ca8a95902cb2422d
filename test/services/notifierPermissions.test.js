import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createNotifier } from '../../src/services/createNotifier';

jest.mock('expo-notifications', () => require('./expoNotificationsMock'));

beforeEach(() => jest.resetAllMocks());

const ANDROID_CAN_ASK = { status: 'denied', granted: false, canAskAgain: true };

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    'never asked on iOS',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['never asked on Android 13', ANDROID_CAN_ASK, 'undetermined'],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['granted but turned off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the state "%s"', async (_name, response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().getPermission()).toBe(expectedPermission);
});

test('reports denied after a refusal, although Android would ask again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(ANDROID_CAN_ASK);
  Notifications.requestPermissionsAsync.mockResolvedValue(ANDROID_CAN_ASK);
  const notifier = createNotifier();

  expect(await notifier.requestPermission()).toBe('denied');
  expect(await notifier.getPermission()).toBe('denied');
});

test('does not request the permission at launch', () => {
  createNotifier();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('reads the exact-alarm permission', async () => {
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue(ANDROID_CAN_ASK);

  expect(await createNotifier().getExactAlarmPermission()).toBe('denied');
});

test('gives the result of the exact-alarm request', async () => {
  Notifications.requestExactAlarmPermissionsAsync.mockResolvedValue({ status: 'granted' });

  expect(await createNotifier().requestExactAlarmPermission()).toBe('granted');
});

test('opens the system settings of the app', async () => {
  await createNotifier().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
