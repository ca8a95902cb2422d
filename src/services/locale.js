import { getCalendars, getLocales } from 'expo-localization';

import { DEFAULT_SETTINGS, LANGUAGES } from '../constants/records';

/** expo-localization numbers weekdays from 1 (Sunday). */
const LIBRARY_MONDAY = 2;

export const locale = {
  getPreferences() {
    const locales = getLocales();
    const [{ regionCode, measurementSystem }] = locales;
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    const language = locales
      .map(({ languageCode }) => languageCode)
      .find((languageCode) => LANGUAGES.includes(languageCode));

    return {
      language: language ?? DEFAULT_SETTINGS.language,
      unit: measurementSystem === 'us' ? 'lb' : 'kg',
      regionCode,
      firstWeekday: (firstWeekday ?? LIBRARY_MONDAY) - 1,
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
