import { mergeExercises } from '../../src/store/exerciseActions';
import { undoImport } from '../../src/store/importActions';
import { addDays, addItems, renameDay } from '../../src/store/routineActions';
import { selectData } from '../../src/store/selectors';
import { startSession } from '../../src/store/sessionActions';
import { updateSettings } from '../../src/store/settingsActions';
import { buildCheckIn, buildData, buildSession, buildTwoExerciseData } from '../support/builders';
import { buildBackupText, buildEmptyData, importText, PUSH_PULL_CSV } from '../support/importFiles';
import {
  getActiveSession,
  getCard,
  logSet,
  saveRatings,
  startTraining,
} from '../support/sessionDriver';
import { restartStore, startStore } from '../support/startStore';

const BACKUP_TEXT = buildBackupText(
  buildData({
    settings: { theme: 'dark', checkInReminder: '07:30' },
    checkIns: [buildCheckIn({ date: '2027-01-07' })],
    sessions: [buildSession({ id: 'restored', checkInId: 'check-in-2027-01-07' })],
  }),
);

const getData = (store) => selectData(store.getState());
const listNames = (records) => records.map(({ name }) => name);

async function importIntoEmptyApp(text = PUSH_PULL_CSV) {
  const store = await startStore({ data: buildEmptyData() });
  return { store, receipt: await importText(store, text) };
}

test.each([
  ['a CSV in an empty app', PUSH_PULL_CSV, buildEmptyData()],
  ['a CSV in a used app', PUSH_PULL_CSV, buildTwoExerciseData()],
  ['a backup in an empty app', BACKUP_TEXT, buildEmptyData()],
  ['a backup in a used app', BACKUP_TEXT, buildTwoExerciseData()],
])('undoing %s leaves the stored data as it was', async (_name, text, data) => {
  const store = await startStore({ data });

  await undoImport(store, await importText(store, text));

  expect(getData(await restartStore(store))).toEqual(data);
});

test('a renamed day and a merged exercise are removed too', async () => {
  const { store, receipt } = await importIntoEmptyApp();
  const [source, target] = store.getState().exercises;
  renameDay(store, receipt.suggestedDayIds[0], 'Chest');
  mergeExercises(store, { sourceId: source.id, targetId: target.id });

  await undoImport(store, receipt);

  expect(getData(store)).toEqual(buildEmptyData());
});

test('a session trained since stays, with its routine and exercises', async () => {
  const { store, receipt } = await importIntoEmptyApp();
  saveRatings(store, 4);
  startSession(store);
  logSet(store);

  await undoImport(store, receipt);

  const { sessions, routineDays, exercises } = store.getState();
  expect(sessions.map(({ source }) => source)).toEqual(['app']);
  expect(listNames(routineDays)).toEqual(['Push', 'Pull']);
  expect(listNames(exercises)).toEqual(['Bench Press (Barbell)', 'Deadlift (Barbell)']);
});

test('the routine stays when the lifter has added an exercise to it', async () => {
  const { store, receipt } = await importIntoEmptyApp();
  addItems(store, receipt.suggestedDayIds[0], [store.getState().exercises[1].id]);

  await undoImport(store, receipt);

  expect(listNames(store.getState().routineDays)).toEqual(['Push', 'Pull']);
});

test("an imported exercise stays when the lifter's own day holds it", async () => {
  const { store, receipt } = await importIntoEmptyApp();
  addDays(store, [{ name: 'Mine', items: [{ exerciseId: store.getState().exercises[0].id }] }]);

  await undoImport(store, receipt);

  expect(listNames(store.getState().routineDays)).toEqual(['Mine']);
  expect(listNames(store.getState().exercises)).toEqual(['Bench Press (Barbell)']);
});

test('a restored active session stays once the lifter logs a set in it', async () => {
  const { store, receipt } = await importIntoEmptyApp(
    buildBackupText(getData(await startTraining())),
  );
  logSet(store);

  await undoImport(store, receipt);

  expect(store.getState().sessions).toEqual([getActiveSession(store)]);
  expect(store.getState().checkIns).toHaveLength(1);
});

test('a setting changed since the restore stays', async () => {
  const { store, receipt } = await importIntoEmptyApp(BACKUP_TEXT);
  updateSettings(store, { theme: 'light' });

  await undoImport(store, receipt);

  expect(store.getState().settings).toMatchObject({ theme: 'light', checkInReminder: null });
});

test('a repaired exercise becomes a placeholder again', async () => {
  const { store: firstStore } = await importIntoEmptyApp();
  firstStore.services.storage.entries.set('exercises', '{"cut off');
  const store = await restartStore(firstStore);
  const placeholders = store.getState().exercises;
  const receipt = await importText(store, PUSH_PULL_CSV);
  expect(listNames(store.getState().exercises)).toContain('Deadlift (Barbell)');

  await undoImport(store, receipt);

  expect(store.getState().exercises).toEqual(placeholders);
});

test('the active session loses the imported jump at once', async () => {
  const store = await startTraining({ data: buildData() });

  await undoImport(store, await importText(store, PUSH_PULL_CSV));

  expect(getCard(store).jumpOffered).toBe(false);
});

test('an undo that cannot be written reports the failure', async () => {
  const { store, receipt } = await importIntoEmptyApp();
  store.services.storage.failWrites();

  await undoImport(store, receipt);

  expect(store.getState().toast.type).toBe('error');
});
