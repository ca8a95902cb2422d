import { version } from '../../package.json';
import { createRecorder } from './createRecorder';
import { createStandInClock } from './createStandInClock';
import { createStandInFiles } from './createStandInFiles';
import { createStandInNotifier } from './createStandInNotifier';

/** Monday 11 January 2027, 18:00 local time. */
export const DEFAULT_NOW = new Date(2027, 0, 11, 18).getTime();

const DEFAULT_PREFERENCES = {
  language: 'en',
  unit: 'kg',
  regionCode: 'GB',
  firstWeekday: 1,
  uses24HourClock: true,
};

/**
 * Creates a stand-in for every service except `storage` and `TimePicker`, which the caller adds,
 * so that this module loads in plain Node. `now` freezes the clock, `preferences` overrides fields
 * of the locale, and any other option replaces the service of its name.
 */
export function createStandInServices({
  now = DEFAULT_NOW,
  preferences,
  clock = createStandInClock({ now }),
  ...overrides
} = {}) {
  return {
    clock,
    notifier: createStandInNotifier({ clock }),
    files: createStandInFiles(),
    haptics: createRecorder(['playConfirm', 'playSelection', 'playAlert']),
    keepAwake: createRecorder(['activate', 'deactivate']),
    splashScreen: createRecorder(['hide']),
    systemUi: createRecorder(['setBackgroundColor', 'setTheme']),
    locale: { getPreferences: () => ({ ...DEFAULT_PREFERENCES, ...preferences }) },
    appInfo: { version },
    ...overrides,
  };
}
