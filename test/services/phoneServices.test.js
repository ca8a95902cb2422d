import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { createPhoneServices } from '../../src/services/createPhoneServices';

jest.mock('expo-notifications', () => require('./expoNotificationsMock'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const { storage, TimePicker, ...phoneServices } = createPhoneServices();
const standInServices = createStandInServices();

test('has a phone service for every stand-in', () => {
  expect(Object.keys(phoneServices).sort()).toEqual(Object.keys(standInServices).sort());
});

test.each(Object.keys(phoneServices))('has every member of %s in its stand-in', (name) => {
  const standInMembers = Object.keys(standInServices[name]);

  expect(standInMembers).toEqual(expect.arrayContaining(Object.keys(phoneServices[name])));
});

test('hands in AsyncStorage', async () => {
  await storage.setItem('settings', '{}');

  expect(await storage.getAllKeys()).toEqual(['settings']);
});

test('hands in a time picker', () => {
  expect(TimePicker).toEqual(expect.any(Function));
});
