import { generateDemoHistory } from '../../../dev/demoHistory';
import { buildCheckIn, buildData, buildDay, buildItem, buildSession } from '../../support/builders';
import { buildFullData } from '../../support/buildFullData';
import { buildEmptyData, EXPORTED_AT, restoreInto } from './backupSupport';

test('restores five months of history into an empty app', () => {
  const data = generateDemoHistory({ now: Date.parse(EXPORTED_AT) });

  const restored = restoreInto(buildEmptyData(), data).data;

  expect(restored).toEqual({
    ...data,
    settings: { ...data.settings, lastExportedAt: EXPORTED_AT },
  });
});

test('adds nothing when a file is restored twice', async () => {
  const fileData = await buildFullData();
  const { data } = restoreInto(buildData({ routineDays: [buildDay({ id: 'own' })] }), fileData);

  expect(restoreInto(data, fileData)).toMatchObject({ data, hasChanges: false });
});

test('reports what the file holds and what is new', () => {
  const older = buildSession({ date: '2027-01-04', sets: '60×9,8,8' });
  const newer = buildSession({ date: '2027-01-07', sets: '60×10,9' });

  const { contents, added } = restoreInto(
    buildData({ sessions: [older] }),
    buildData({ sessions: [older, newer] }),
  );

  expect(contents).toEqual({
    exportedAt: EXPORTED_AT,
    exerciseCount: 1,
    dayCount: 1,
    checkInCount: 0,
    sessionCount: 2,
    setCount: 5,
  });
  expect(added).toEqual({
    exerciseCount: 0,
    dayCount: 0,
    checkInCount: 0,
    sessionCount: 1,
    setCount: 2,
  });
});

describe('settings', () => {
  const fileData = buildData({ settings: { language: 'es', disclaimerAccepted: false } });

  test('are restored into an app with no records, without a return to onboarding', () => {
    const { data } = restoreInto(buildEmptyData(), fileData);

    expect(data.settings).toMatchObject({ language: 'es', disclaimerAccepted: true });
  });

  test('are kept in an app with one check-in', () => {
    const storedData = { ...buildEmptyData(), checkIns: [buildCheckIn()] };

    expect(restoreInto(storedData, fileData).data.settings).toBe(storedData.settings);
  });
});

describe('a routine day', () => {
  const restoreDays = (routineDays) =>
    restoreInto(buildData(), buildData({ routineDays })).data.routineDays;

  test('that is stored wins over the same id in the file', () => {
    expect(restoreDays([buildDay({ name: 'Old name' })])).toEqual([buildDay()]);
  });

  test('with a taken name is numbered and goes last', () => {
    const days = restoreDays([buildDay({ id: 'other', name: 'upper a', items: [] })]);

    expect(days).toMatchObject([
      { name: 'Upper A', order: 0 },
      { name: 'upper a (2)', order: 1 },
    ]);
  });

  test('leaves out an item that a stored day holds', () => {
    const items = [buildItem(), buildItem({ id: 'second' })];

    const [, day] = restoreDays([buildDay({ id: 'other', name: 'Push', items })]);

    expect(day.items).toMatchObject([{ id: 'second', order: 0 }]);
  });
});

describe('a check-in', () => {
  const stored = buildCheckIn({ id: 'redone', createdAt: '2027-01-11T20:00:00.000Z' });
  const replaced = buildCheckIn({ id: 'replaced', createdAt: '2027-01-11T07:00:00.000Z' });
  const restoreCheckIns = (fileData) =>
    restoreInto(buildData({ checkIns: [stored] }), buildData(fileData)).data.checkIns;

  test('that was redone since the export does not come back', () => {
    expect(restoreCheckIns({ checkIns: [replaced] })).toEqual([stored]);
  });

  test('that a restored session refers to is added in time order', () => {
    const sessions = [buildSession({ checkInId: 'replaced' })];

    expect(restoreCheckIns({ checkIns: [replaced], sessions })).toEqual([replaced, stored]);
  });
});
