import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from '../../src/constants/records';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatter } from '../../src/i18n/format';
import { describeError } from '../../src/screens/import/describeError';

const SOURCE_TEXT = ['src/importExport', 'src/store']
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => join(directory, name)),
  )
  .filter((path) => /import.*\.js$/.test(path))
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

/** The codes are read from the source, so that a new one without a message fails here. */
const findCodes = (pattern) => [
  ...new Set([...SOURCE_TEXT.matchAll(pattern)].map(([, code]) => code)),
];

const ERROR_CODES = findCodes(/(?:createErrorResult\(|code: )'(\w+)'/g);
const SKIP_REASONS = findCodes(/(?:skipReason: |skipLog\.add\()'(\w+)'/g);

const ERROR_PARAMS = {
  columns: ['weight', 'reps'],
  maxMegabytes: 64,
  maxSetCount: 100_000,
  month: '2026-11',
  path: 'setLogs.12.reps',
  rowNumber: 7,
};

test('the source holds the codes of the CSV, the backup and the storage check', () => {
  expect(ERROR_CODES).toEqual(
    expect.arrayContaining(['fileTooLarge', 'foreignJson', 'monthTooLarge']),
  );
  expect(SKIP_REASONS).toEqual(expect.arrayContaining(['noReps', 'invalidDate']));
});

describe.each(LANGUAGES)('in %s', (language) => {
  const i18n = createI18n(language);
  const format = createFormatter({ t: i18n.t, language, preferences: { regionCode: 'US' } });

  test.each(ERROR_CODES)('the error %s has a complete title and message', (code) => {
    const { title, message } = describeError({ code, params: ERROR_PARAMS }, i18n.t, format);

    expect(`${title} ${message}`).not.toMatch(/import\.(error|column)|{{/);
  });

  test.each(SKIP_REASONS)('the skip reason %s has a message', (reason) => {
    expect(i18n.exists(`import.skipped.reason.${reason}`)).toBe(true);
  });
});
