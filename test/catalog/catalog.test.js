import { CATALOG } from '../../src/constants/catalog';
import { EQUIPMENT, MUSCLES, ZONES } from '../../src/constants/exercise';
import { isWithinLimit, LIMITS } from '../../src/constants/limits';
import { LANGUAGES } from '../../src/constants/records';
import { getSearchKey } from '../../src/utils/text';

const findEntry = (key) => CATALOG.find((entry) => entry.key === key);
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

test('has unique keys', () => {
  expect(findDuplicates(CATALOG.map((entry) => entry.key))).toEqual([]);
});

test.each(LANGUAGES)('has unique names in %s', (language) => {
  expect(findDuplicates(CATALOG.map((entry) => getSearchKey(entry.names[language])))).toEqual([]);
});

test('has names within the length limit', () => {
  const names = CATALOG.flatMap((entry) => LANGUAGES.map((language) => entry.names[language]));

  expect(names.filter((name) => !isWithinLimit(name.length, LIMITS.nameLength))).toEqual([]);
});

test('uses only known equipment and zones', () => {
  expect(EQUIPMENT).toEqual(expect.arrayContaining(CATALOG.map((entry) => entry.equipment)));
  expect(ZONES).toEqual(expect.arrayContaining(CATALOG.flatMap((entry) => entry.loadZones)));
});

test('gives every exercise a load zone', () => {
  expect(CATALOG.filter((entry) => entry.loadZones.length === 0)).toEqual([]);
});

test.each(MUSCLES)('offers at least 3 exercises for %s', (muscle) => {
  const entries = CATALOG.filter((entry) => entry.primaryMuscle === muscle);

  expect(entries.length).toBeGreaterThanOrEqual(3);
});

test('loads the lower back in every deadlift', () => {
  const deadlifts = CATALOG.filter((entry) => entry.names.en.includes('Deadlift'));

  expect(deadlifts.filter((entry) => !entry.loadZones.includes('lowerBack'))).toEqual([]);
});

test('loads the upper back but not the lower back in the lat pulldown', () => {
  expect(findEntry('latPulldown').loadZones).toEqual(['shoulder', 'upperBack', 'elbow']);
});

test('marks exactly the exercises named Assisted as assisted', () => {
  expect(CATALOG.filter((entry) => entry.isAssisted)).toEqual(
    CATALOG.filter((entry) => entry.names.en.includes('Assisted')),
  );
});
