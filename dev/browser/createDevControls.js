import { generateDemoHistory } from '../demoHistory';
import { seedStorage } from '../seedStorage';
import { readDevSettings, resetDevSettings, updateDevSettings } from './devSettings';
import { indexedDbStorage } from './indexedDbStorage';

/**
 * Creates the controls that the dev panel and the journeys reach as `window.setlightDev`.
 * The app reads storage at launch, so a change to storage shows after a reload.
 */
export function createDevControls({ clock, notifier, locale }) {
  const { language } = locale.getPreferences();

  /** Replaces the stored records. Omitted collections are empty, and onboarding is complete. */
  async function seedData(data) {
    await indexedDbStorage.clear();
    await seedStorage(indexedDbStorage, { ...data, settings: { language, ...data.settings } });
  }

  /** Moving the clock by 0 reports the return from the system settings to the foreground. */
  function returnToForeground() {
    clock.advance(0);
  }

  return {
    getStatus: () => ({ ...readDevSettings(), ...notifier.getState(), now: clock.now() }),

    async startEmpty() {
      await indexedDbStorage.clear();
      resetDevSettings();
    },
    seedData,
    /** `options` is `{ monthCount }` or `{ setCount }`, with an optional `seed`. */
    loadDemoHistory: (options) =>
      seedData(generateDemoHistory({ now: clock.now(), language, ...options })),
    writeStorageKey: indexedDbStorage.setItem,
    setWriteFailing: (isWriteFailing) => updateDevSettings({ isWriteFailing }),
    setFailingReadKeys: (failingReadKeys) => updateDevSettings({ failingReadKeys }),
    setFileAccessFailing: (isFileAccessFailing) => updateDevSettings({ isFileAccessFailing }),

    advanceClock: clock.advance,
    setClock: clock.setNow,

    setPermission(permission) {
      notifier.setPermission(permission);
      returnToForeground();
    },
    setExactAlarmPermission(permission) {
      notifier.setExactAlarmPermission(permission);
      returnToForeground();
    },
    getDeliveredNotifications: notifier.getDelivered,
    clearDeliveredNotifications: notifier.clearDelivered,
    pressNotification: notifier.press,
  };
}
