import { CATALOG } from '../../src/constants/catalog';
import { LANGUAGES } from '../../src/constants/records';
import { selectCatalogOptions } from '../../src/store/librarySelectors';
import { pickExercises } from '../../src/store/pickerActions';
import { filterOptions, listCatalogOptions } from '../../src/training/exerciseOptions';
import { buildData, buildExercise } from '../support/builders';
import { getCard, startTraining } from '../support/sessionDriver';
import { startStore } from '../support/startStore';

function startWithExercises(exercises, settings) {
  return startStore({ data: buildData({ exercises, settings, routineDays: [] }) });
}

function listCatalogKeys(store) {
  return selectCatalogOptions(store.getState()).map(({ entry }) => entry.key);
}

test.each(['Bench Press', 'press de banca', 'Bench Press (Barbell)'])(
  'the barbell exercise "%s" hides the bench press of the catalog',
  async (name) => {
    const store = await startWithExercises([buildExercise({ name })]);

    expect(listCatalogKeys(store)).not.toContain('benchPress');
  },
);

test('a dumbbell press does not hide the bench press of the catalog', async () => {
  const store = await startWithExercises([
    buildExercise({ name: 'Bench Press (Dumbbell)', equipment: 'dumbbell' }),
  ]);

  expect(listCatalogKeys(store)).toContain('benchPress');
});

test.each(LANGUAGES)(
  'picking the whole catalog twice in %s creates each exercise once',
  async (language) => {
    const store = await startWithExercises([], { language });
    const keys = selectCatalogOptions(store.getState()).map(({ key }) => key);

    pickExercises(store, { type: 'library' }, [...keys, ...keys]);

    expect(store.getState().exercises).toHaveLength(CATALOG.length);
  },
);

test('a catalog exercise takes the language and the default unit', async () => {
  const store = await startWithExercises([], { language: 'es', defaultUnit: 'lb' });

  pickExercises(store, { type: 'library' }, ['catalog:benchPress']);

  expect(store.getState().exercises).toMatchObject([
    { name: 'Press de banca', unit: 'lb', increment: 5 },
  ]);
});

test('picking the catalog entry of an archived exercise restores that exercise', async () => {
  const store = await startWithExercises([buildExercise({ archived: true })]);

  pickExercises(store, { type: 'library' }, ['catalog:benchPress']);

  expect(store.getState().exercises).toMatchObject([{ id: 'bench', archived: false }]);
});

test('a pick for the session adds the exercise for today only', async () => {
  const store = await startTraining();
  const { routineDays } = store.getState();

  pickExercises(store, { type: 'session' }, ['dumbbell']);

  expect(getCard(store).exerciseId).toBe('dumbbell');
  expect(store.getState().routineDays).toBe(routineDays);
});

test.each(['JALON pecho', 'jalón al pecho', 'pulldown lat'])(
  'the search "%s" finds the lat pulldown',
  (query) => {
    const options = listCatalogOptions(new Map(), 'es');

    const matches = filterOptions(options, { query, muscle: null, equipment: null }, () => '');

    expect(matches.map(({ name }) => name)).toContain('Jalón al pecho');
  },
);
