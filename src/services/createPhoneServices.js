import AsyncStorage from '@react-native-async-storage/async-storage';

import appConfig from '../../app.json';
import { TimePicker } from './TimePicker';
import { clock } from './clock';
import { createNotifier } from './createNotifier';
import { createSplashScreen, keepAwake, systemUi } from './display';
import { files } from './files';
import { haptics } from './haptics';
import { locale } from './locale';

export function createPhoneServices() {
  return {
    storage: AsyncStorage,
    clock,
    notifier: createNotifier(),
    files,
    haptics,
    keepAwake,
    splashScreen: createSplashScreen(),
    systemUi,
    locale,
    appInfo: { version: appConfig.expo.version },
    TimePicker,
  };
}
