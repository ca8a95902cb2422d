import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '../constants/records';
import { createI18n } from '../i18n/createI18n';
import { createRepository, HEALTHY_STORAGE_STATUS } from '../storage/createRepository';
import { EMPTY_DATA } from '../storage/documents';
import { toLocalDate } from '../utils/time';
import { INITIAL_NOTIFICATION_STATUS } from './notificationActions';

export function getDefaultSettings(services) {
  const { language, unit } = services.locale.getPreferences();
  return { ...DEFAULT_SETTINGS, language, defaultUnit: unit };
}

/** Creates the object that every action takes as its first argument. */
export function createAppStore(services) {
  const settings = getDefaultSettings(services);
  const store = createStore(() => ({
    ...EMPTY_DATA,
    settings,
    isLoaded: false,
    today: toLocalDate(services.clock.now()),
    chosenDayId: null,
    storageStatus: HEALTHY_STORAGE_STATUS,
    notificationStatus: INITIAL_NOTIFICATION_STATUS,
    toast: null,
  }));
  const repository = createRepository({
    storage: services.storage,
    clock: services.clock,
    onStatusChange: (storageStatus) => store.setState({ storageStatus }),
  });
  return { ...store, services, repository, i18n: createI18n(settings.language) };
}
