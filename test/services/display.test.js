import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createSplashScreen, keepAwake, systemUi } from '../../src/services/display';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

test('releases the keep-awake tag that it took', async () => {
  await keepAwake.activate();
  await keepAwake.deactivate();

  expect(activateKeepAwakeAsync).toHaveBeenLastCalledWith('session');
  expect(deactivateKeepAwake).toHaveBeenLastCalledWith('session');
});

test('resolves a keep-awake release after the activity is destroyed', async () => {
  deactivateKeepAwake.mockRejectedValueOnce(new Error('The activity is no longer available'));

  await expect(keepAwake.deactivate()).resolves.toBeUndefined();
});

test('keeps the splash screen until hide is called', () => {
  const splashScreen = createSplashScreen();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hideAsync).not.toHaveBeenCalled();

  splashScreen.hide();

  expect(hideAsync).toHaveBeenCalledTimes(1);
});

test('sets the background colour of the root view', async () => {
  await systemUi.setBackgroundColor('#0A1628');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0A1628');
});

test.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('gives the theme %s to the system as %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemUi.setTheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
