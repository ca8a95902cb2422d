import { addExercise } from '../../src/store/exerciseActions';
import { applyImport } from '../../src/store/importActions';
import { pickImportFile, readImportFile } from '../../src/store/importPreviewActions';
import { renameDay } from '../../src/store/routineActions';
import { selectData, selectDueDay } from '../../src/store/selectors';
import { chooseDay, startSession } from '../../src/store/sessionActions';
import { updateSettings } from '../../src/store/settingsActions';
import { buildData, buildExercise, buildSession } from '../support/builders';
import {
  buildBackupText,
  buildEmptyData,
  importText,
  previewText,
  PUSH_PULL_CSV,
} from '../support/importFiles';
import {
  getActiveSession,
  getCard,
  logSet,
  saveRatings,
  startTraining,
} from '../support/sessionDriver';
import { flushPromises, restartStore, startStore } from '../support/startStore';

const startEmptyStore = () => startStore({ data: buildEmptyData() });
const listNames = (records) => records.map(({ name }) => name);

describe('reading a file', () => {
  test('a file over 64 MB is refused before it is read', async () => {
    const file = { size: 64 * 1024 * 1024 + 1, readBytes: jest.fn() };

    const { error } = await readImportFile(await startEmptyStore(), file);

    expect(error.code).toBe('fileTooLarge');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['read', { size: 1, readBytes: async () => Uint8Array.of(65) }],
    ['refused', { size: Infinity }],
    ['unreadable', { size: 1, readBytes: () => Promise.reject(new Error('EIO')) }],
  ])('the cached copy of a file that is %s is deleted', async (_outcome, file) => {
    const store = await startEmptyStore();
    const deletePickedFiles = jest.spyOn(store.services.files, 'deletePickedFiles');

    await readImportFile(store, file);

    expect(deletePickedFiles).toHaveBeenCalledTimes(1);
  });

  test('a failing picker shows a toast', async () => {
    const store = await startEmptyStore();
    store.services.files.setFailing(true);

    await pickImportFile(store);

    expect(store.getState().toast.messageKey).toBe('import.pickFailed');
  });
});

describe('a CSV', () => {
  test('a preview writes nothing', async () => {
    const store = await startEmptyStore();
    const data = selectData(store.getState());

    await previewText(store, PUSH_PULL_CSV);

    expect(selectData(store.getState())).toBe(data);
  });

  test('a cancelled preview has no result', async () => {
    const signal = AbortSignal.abort();

    expect(await previewText(await startEmptyStore(), PUSH_PULL_CSV, { signal })).toBeNull();
  });

  test('the same file twice adds nothing', async () => {
    const store = await startEmptyStore();
    await importText(store, PUSH_PULL_CSV);

    const { plan } = await previewText(store, PUSH_PULL_CSV);

    expect(plan).toMatchObject({ hasChanges: false, suggestedRoutine: [] });
  });

  test('no routine is suggested to a lifter who has one', async () => {
    const store = await startStore({ data: buildData() });

    await importText(store, PUSH_PULL_CSV);

    expect(listNames(store.getState().routineDays)).toEqual(['Upper A']);
  });

  test('one preview applied twice adds its 4 sessions and 2 days once', async () => {
    const store = await startEmptyStore();
    const { plan } = await previewText(store, PUSH_PULL_CSV);

    await Promise.all([1, 2].map(() => applyImport(store, plan, { includesRoutine: true })));

    expect(store.getState().sessions).toHaveLength(4);
    expect(store.getState().routineDays).toHaveLength(2);
  });

  test('an exercise created after the preview is matched, not duplicated', async () => {
    const store = await startEmptyStore();
    const { plan } = await previewText(store, PUSH_PULL_CSV);
    addExercise(store, buildExercise());

    await applyImport(store, plan);

    expect(listNames(store.getState().exercises)).toEqual(['Bench Press', 'Deadlift (Barbell)']);
  });

  test('a set logged after the preview is kept', async () => {
    const store = await startTraining();
    const { plan } = await previewText(store, PUSH_PULL_CSV);
    logSet(store);

    await applyImport(store, plan);

    expect(getActiveSession(store).exercises[0].sets).toHaveLength(1);
  });

  test('a setting changed after the preview is kept', async () => {
    const store = await startEmptyStore();
    const { plan } = await previewText(store, PUSH_PULL_CSV);
    updateSettings(store, { theme: 'light' });

    await applyImport(store, plan);

    expect(store.getState().settings.theme).toBe('light');
  });

  test('the active session offers the imported jump at once', async () => {
    const store = await startTraining({ data: buildData() });

    await importText(store, PUSH_PULL_CSV);

    expect(getCard(store).jumpOffered).toBe(true);
  });

  test('an imported deadlift is set aside on sharp lower back pain', async () => {
    const store = await startEmptyStore();
    const { suggestedDayIds } = await importText(store, PUSH_PULL_CSV);
    saveRatings(store, 4, [{ zone: 'lowerBack', kind: 'sharp' }]);
    chooseDay(store, suggestedDayIds[1]);

    startSession(store);

    expect(getCard(store).status).toBe('setAside');
  });
});

describe('the day due after an import', () => {
  test('stays Push when Pull, trained last, is renamed', async () => {
    const store = await startEmptyStore();
    const { suggestedDayIds } = await importText(store, PUSH_PULL_CSV);

    renameDay(store, suggestedDayIds[1], 'Back');

    expect(selectDueDay(store.getState()).name).toBe('Push');
  });

  test('is Push when a day without a name was trained last', async () => {
    const store = await startEmptyStore();
    await importText(store, PUSH_PULL_CSV.replaceAll(',Pull,', ',,'));

    expect(selectDueDay((await restartStore(store)).getState()).name).toBe('Push');
  });
});

describe('a backup', () => {
  const backupText = buildBackupText(
    buildData({
      settings: { language: 'es', checkInReminder: '07:30' },
      sessions: [buildSession()],
    }),
  );

  test('brings settings and reminders back into an app with no records', async () => {
    const store = await startEmptyStore();
    store.services.notifier.setPermission('granted');
    store.services.clock.advance(0);

    await importText(store, backupText);
    await flushPromises();

    expect(store.i18n.language).toBe('es');
    expect(store.services.notifier.getScheduled()).toMatchObject([
      { repeat: { hour: 7, minute: 30 } },
    ]);
  });

  test('leaves the settings alone when a record was added after the preview', async () => {
    const store = await startEmptyStore();
    const { plan } = await previewText(store, backupText);
    addExercise(store, buildExercise({ name: 'Dip' }));

    await applyImport(store, plan);

    expect(store.getState().settings.language).toBe('en');
  });

  test('restored twice adds nothing', async () => {
    const store = await startEmptyStore();
    await importText(store, backupText);

    expect((await previewText(store, backupText)).plan.hasChanges).toBe(false);
  });
});
