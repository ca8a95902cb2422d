import { filterOptions, listCatalogOptions } from '../../src/training/exerciseOptions';
import { searchRecords } from '../../src/training/exerciseSearch';

function searchCatalog(query, language = 'en') {
  const options = listCatalogOptions(new Map(), language);
  const filters = { query, muscle: null, equipment: null };
  return filterOptions(options, filters, (option) => option.primaryMuscle).map(({ name }) => name);
}

function searchNames(names, query) {
  const records = names.map((name) => ({ name }));
  return searchRecords(records, query, ({ name }) => name).map(({ name }) => name);
}

test.each([
  ['dips', 'Dip'],
  ['chin ups', 'Chin-Up'],
  ['calf raises', 'Standing Calf Raise'],
  ['flyes', 'Dumbbell Fly'],
  ['flies', 'Dumbbell Fly'],
  ['leg presses', 'Leg Press'],
])('the plural "%s" finds %s', (query, name) => {
  expect(searchCatalog(query)).toContain(name);
});

test('a Spanish plural finds the singular', () => {
  expect(searchCatalog('sentadillas', 'es')).toContain('Sentadilla');
});

test.each([
  ['incline db', 'Incline Dumbbell Press'],
  ['bb row', 'Barbell Row'],
  ['abs', 'Hanging Leg Raise'],
])('the shorthand "%s" finds %s', (query, name) => {
  expect(searchCatalog(query)).toContain(name);
});

test.each(['db row', 'dumbbell row'])('"%s" finds a name written in shorthand', (query) => {
  expect(searchNames(['DB Row', 'Barbell Row'], query)).toEqual(['DB Row']);
});

test.each([
  ['skullcrusher', 'Skull Crusher'],
  ['pullups', 'Pull-Up'],
  ['lat pull down', 'Lat Pulldown'],
])('"%s" finds %s despite the spacing', (query, name) => {
  expect(searchCatalog(query)).toContain(name);
});

test('the exercise with exactly the searched name comes first', () => {
  expect(searchNames(['Romanian Deadlift', 'Deadlift', 'Sumo Deadlift'], 'deadlift')).toEqual([
    'Deadlift',
    'Romanian Deadlift',
    'Sumo Deadlift',
  ]);
});

test('"press" is not shortened as a plural', () => {
  expect(searchNames(['Leg Press', 'Preacher Curl'], 'press')).toEqual(['Leg Press']);
});
