import { EQUIPMENT, MUSCLES, ZONES } from '../../src/constants/exercise';
import { FEELS, LIGHTS, PAIN_KINDS, SET_KINDS } from '../../src/constants/records';
import { RATING_NAMES } from '../../src/constants/rules';
import { createI18n } from '../../src/i18n/createI18n';
import en from '../../src/i18n/en';
import es from '../../src/i18n/es';

/** Replaces every message with the sorted names of its parameters. */
function mapToParameterNames(messages) {
  if (typeof messages === 'string') {
    const names = [...messages.matchAll(/{{\s*([\w.]+)/g)].map((match) => match[1]);
    return [...new Set(names)].sort();
  }
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, mapToParameterNames(value)]),
  );
}

test('both languages have the same areas', () => {
  expect(Object.keys(es)).toEqual(Object.keys(en));
});

test.each(Object.keys(en))('%s has the same keys and parameters in both languages', (area) => {
  expect(mapToParameterNames(es[area])).toEqual(mapToParameterNames(en[area]));
});

test.each([
  ['muscle', MUSCLES],
  ['zone', ZONES],
  ['equipment', EQUIPMENT],
  ['light', LIGHTS],
  ['feel', FEELS],
  ['painKind', PAIN_KINDS],
  ['setKind', SET_KINDS],
  ['rating', RATING_NAMES],
])('every %s has a name', (group, values) => {
  expect(Object.keys(en.common[group])).toEqual(expect.arrayContaining(values));
});

// i18next then falls back to "one" for 1 and "other" for the rest, which suits both languages
// as long as the language code has no region.
describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    delete Intl.PluralRules;
  });

  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    ['en', 1, '1 set'],
    ['en', 2, '2 sets'],
    ['es', 0, '0 series'],
    ['es', 1, '1 serie'],
    ['es', 2, '2 series'],
  ])('%s with a count of %i reads "%s"', (language, count, expectedText) => {
    expect(createI18n(language).t('common.count.sets', { count })).toBe(expectedText);
  });
});
