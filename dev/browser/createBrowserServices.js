import { StandInTimePicker } from '../standIns/StandInTimePicker';
import { createStandInClock } from '../standIns/createStandInClock';
import { createStandInNotifier } from '../standIns/createStandInNotifier';
import { createStandInServices } from '../standIns/createStandInServices';
import { browserFiles } from './browserFiles';
import { browserStorage } from './browserStorage';
import { readDevSettings, updateDevSettings } from './devSettings';

function readBrowserPreferences() {
  const { language, region = null } = new Intl.Locale(navigator.language);
  const isUnitedStates = region === 'US';
  return {
    language: language === 'es' ? 'es' : 'en',
    unit: isUnitedStates ? 'lb' : 'kg',
    regionCode: region,
    firstWeekday: isUnitedStates ? 0 : 1,
    uses24HourClock: !isUnitedStates,
  };
}

export function createBrowserServices() {
  const { clockOffsetMs, notifierState } = readDevSettings();

  const clock = createStandInClock({ now: Date.now() + clockOffsetMs, isRunning: true });
  clock.subscribeToForeground(() => updateDevSettings({ clockOffsetMs: clock.now() - Date.now() }));

  const notifier = createStandInNotifier({
    clock,
    initialState: notifierState,
    onChange: (state) => updateDevSettings({ notifierState: state }),
  });

  return createStandInServices({
    clock,
    notifier,
    storage: browserStorage,
    files: browserFiles,
    preferences: readBrowserPreferences(),
    TimePicker: StandInTimePicker,
  });
}
