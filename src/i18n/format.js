import { createDateFormats } from './formatDates';
import { createNumberFormats } from './formatNumbers';
import { createTimeFormats } from './formatTimes';
import { createTrainingFormats } from './formatTraining';

const REGION_CODE_PATTERN = /^([A-Z]{2}|\d{3})$/i;

/**
 * Returns every format function for `language` and the result of `locale.getPreferences()`.
 * Dates in the year of `today` (YYYY-MM-DD) omit the year; without `today` every date has it.
 */
export function createFormatter({ t, language, preferences, today }) {
  const { regionCode, firstWeekday, uses24HourClock } = preferences;
  const locale = REGION_CODE_PATTERN.test(regionCode) ? `${language}-${regionCode}` : language;
  const numberFormats = createNumberFormats(t, locale);

  return {
    ...numberFormats,
    ...createTrainingFormats(t, numberFormats.formatNumber),
    ...createTimeFormats(t, uses24HourClock),
    ...createDateFormats({ locale, firstWeekday, today }),
  };
}
