import {
  buildData,
  buildDay,
  buildExercise,
  buildItem,
  buildSession,
} from '../../support/builders';
import { restoreInto } from './backupSupport';

const PLACEHOLDER = buildExercise({
  name: 'Recovered exercise 1',
  primaryMuscle: null,
  isPlaceholder: true,
});

function restoreExercises(storedExercises, fileExercises) {
  const buildLibrary = (exercises) => buildData({ exercises, routineDays: [] });
  return restoreInto(buildLibrary(storedExercises), buildLibrary(fileExercises)).data.exercises;
}

test('a stored exercise wins over the same id in the file', () => {
  const stored = buildExercise({ name: 'Flat Bench' });

  expect(restoreExercises([stored], [buildExercise()])).toEqual([stored]);
});

test('a name matches ignoring case', () => {
  const stored = buildExercise({ id: 'own', name: 'bench press' });

  expect(restoreExercises([stored], [buildExercise()])).toEqual([stored]);
});

test("the file's items, sessions and swaps follow a match by name", () => {
  const exercises = [buildExercise(), buildExercise({ id: 'dip', name: 'Dip' })];
  const sessions = [
    buildSession({ exercises: [{}, { exerciseId: 'dip', substitutedFromId: 'bench' }] }),
  ];
  const storedData = buildData({ exercises: [buildExercise({ id: 'own' })], routineDays: [] });

  const { data } = restoreInto(storedData, buildData({ exercises, sessions }));

  expect(data.routineDays[0].items[0].exerciseId).toBe('own');
  expect(data.sessions[0].exercises).toMatchObject([
    { exerciseId: 'own' },
    { exerciseId: 'dip', substitutedFromId: 'own' },
  ]);
});

test.each(['own', 'bench'])('a start weight of 100 kg becomes 220 lb for stored id %s', (id) => {
  const storedData = buildData({ exercises: [buildExercise({ id, unit: 'lb' })], routineDays: [] });
  const routineDays = [buildDay({ items: [buildItem({ startWeight: 100 })] })];

  const { data } = restoreInto(storedData, buildData({ routineDays, sessions: [buildSession()] }));

  expect(data.routineDays[0].items[0].startWeight).toBe(220);
  expect(data.sessions[0].exercises[0].sets[0]).toMatchObject({ weight: 60, unit: 'kg' });
});

test('two exercises of the file stay apart after one was renamed to the other', () => {
  const fileExercises = [buildExercise({ name: 'Flat Bench' }), buildExercise({ id: 'other' })];

  expect(restoreExercises([buildExercise()], fileExercises)).toMatchObject([
    { id: 'bench', name: 'Bench Press' },
    { id: 'other', name: 'Bench Press (2)' },
  ]);
});

test("a stored placeholder is replaced by the file's exercise", () => {
  expect(restoreExercises([PLACEHOLDER], [buildExercise()])).toEqual([buildExercise()]);
});

test('the history of a placeholder joins an exercise that was created again', () => {
  const recreated = buildExercise({ id: 'recreated' });
  const storedData = buildData({ exercises: [PLACEHOLDER, recreated], sessions: [buildSession()] });

  const { data, hasChanges } = restoreInto(storedData, buildData());

  expect(hasChanges).toBe(true);
  expect(data.exercises).toEqual([recreated]);
  expect(data.routineDays[0].items[0].exerciseId).toBe('recreated');
  expect(data.sessions[0].exercises[0].exerciseId).toBe('recreated');
});

test('two placeholders with the same name stay apart', () => {
  expect(restoreExercises([PLACEHOLDER], [{ ...PLACEHOLDER, id: 'other' }])).toHaveLength(2);
});

test('an archived exercise comes back when a restored day uses it', () => {
  const storedData = buildData({ exercises: [buildExercise({ archived: true })], routineDays: [] });

  expect(restoreInto(storedData, buildData()).data.exercises[0].archived).toBe(false);
});
