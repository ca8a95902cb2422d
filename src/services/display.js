import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

const KEEP_AWAKE_TAG = 'session';

/** These calls reject on Android once the activity is destroyed, when no window is left to set. */
function ignoreMissingWindow(promise) {
  return promise.catch(() => {});
}

export const keepAwake = {
  activate: () => ignoreMissingWindow(activateKeepAwakeAsync(KEEP_AWAKE_TAG)),
  deactivate: () => ignoreMissingWindow(deactivateKeepAwake(KEEP_AWAKE_TAG)),
};

export const systemUi = {
  setBackgroundColor: (color) => ignoreMissingWindow(SystemUI.setBackgroundColorAsync(color)),
  /** Makes system dialogs and bars follow `preference`, a value of `settings.theme`. */
  setTheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
};

/** Keeps the splash screen up until `hide`. Call it before the first render. */
export function createSplashScreen() {
  SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hideAsync() };
}
