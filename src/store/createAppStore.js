import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '../constants/records';
import { createI18n } from '../i18n/createI18n';
import { toLocalDate } from '../utils/time';

export function createInitialState(services) {
  const { language, unit } = services.locale.getPreferences();
  return {
    isLoaded: false,
    settings: { ...DEFAULT_SETTINGS, language, defaultUnit: unit },
    exercises: [],
    routineDays: [],
    checkIns: [],
    sessions: [],
    today: toLocalDate(services.clock.now()),
    toast: null,
  };
}

/** Creates the object that every action takes as its first argument. */
export function createAppStore(services) {
  const store = createStore(() => createInitialState(services));
  return { ...store, services, i18n: createI18n(store.getState().settings.language) };
}
