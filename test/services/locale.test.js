import { getCalendars, getLocales } from 'expo-localization';

import { locale } from '../../src/services/locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function readPreferences(locales, calendar = { firstWeekday: null, uses24hourClock: null }) {
  getLocales.mockReturnValue(locales);
  getCalendars.mockReturnValue([calendar]);
  return locale.getPreferences();
}

test('gives pounds, Sunday and a 12-hour clock in the United States', () => {
  const preferences = readPreferences(
    [{ languageCode: 'es', regionCode: 'US', measurementSystem: 'us' }],
    { firstWeekday: 1, uses24hourClock: false },
  );

  expect(preferences).toEqual({
    language: 'es',
    unit: 'lb',
    regionCode: 'US',
    firstWeekday: 0,
    uses24HourClock: false,
  });
});

test('gives kilograms in the United Kingdom', () => {
  expect(readPreferences([{ languageCode: 'en', measurementSystem: 'uk' }]).unit).toBe('kg');
});

test('takes the first supported language of the phone', () => {
  const locales = [{ languageCode: 'ca' }, { languageCode: 'es' }, { languageCode: 'en' }];

  expect(readPreferences(locales).language).toBe('es');
});

test('falls back to English, kilograms, Monday and a 24-hour clock', () => {
  const preferences = readPreferences([
    { languageCode: 'de', regionCode: null, measurementSystem: null },
  ]);

  expect(preferences).toEqual({
    language: 'en',
    unit: 'kg',
    regionCode: null,
    firstWeekday: 1,
    uses24HourClock: true,
  });
});
