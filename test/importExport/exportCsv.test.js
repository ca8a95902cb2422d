import { exportCsv } from '../../src/importExport/exportCsv';
import { importCsv } from '../../src/importExport/importCsv';
import { buildNamedExercise, describeSets, getSets, NOW } from './support/csvFixtures';

function buildRecords({ name = 'Jalón', session, isReduced = false, set } = {}) {
  const sets = [{ weight: 62.5, reps: 8, unit: 'kg', kind: 'working', ...set }];
  return {
    exercises: [buildNamedExercise(name)],
    checkIns: [{ id: 'checkIn', light: 'red' }],
    sessions: [
      {
        id: 'session',
        checkInId: 'checkIn',
        dayName: 'Pull, heavy',
        date: '2025-05-19',
        startedAt: new Date(2025, 4, 19, 18, 30, 41, 500).toISOString(),
        endedAt: new Date(2025, 4, 19, 19, 30, 41, 500).toISOString(),
        state: 'finished',
        feel: 'veryHeavy',
        exercises: [{ exerciseId: name, isReduced, sets }],
        ...session,
      },
    ],
  };
}

const importExported = (records, stored) =>
  importCsv({ text: exportCsv(records), now: NOW, ...stored }).preview;

test('writes one row per set with a byte order mark and CRLF', () => {
  expect(exportCsv(buildRecords())).toBe(
    '\ufeffStart Time,Day,Exercise,Set,Kind,Weight,Unit,Reps,Light,Feel,Reduced,State,Duration (sec)\r\n' +
      '2025-05-19 18:30:41,"Pull, heavy",Jalón,1,working,62.5,kg,8,red,veryHeavy,no,finished,3600\r\n',
  );
});

test('keeps a formula-like name as text', () => {
  expect(exportCsv(buildRecords({ name: '=1+1' }))).toContain(",'=1+1,");
});

test.each(['=1+1', '-5 deficit', '@home', "'=quoted", "'90s row", 'Box 24", wide', 'Jalón 💪'])(
  'brings the name %s back unchanged',
  (name) => {
    expect(importExported(buildRecords({ name })).newExercises[0].name).toBe(name);
  },
);

test('brings back the day, the feel and the source', () => {
  expect(importExported(buildRecords())).toMatchObject({
    source: 'setlight',
    sessions: [{ dayName: 'Pull, heavy', feel: 'veryHeavy', state: 'finished' }],
  });
});

test('keeps a reduced performance reduced', () => {
  const [session] = importExported(buildRecords({ isReduced: true })).sessions;

  expect(session.exercises[0].isReduced).toBe(true);
});

test.each([{ kind: 'warmup' }, { kind: 'drop' }, { kind: 'working', isExtra: true }])(
  'brings back a set with %j',
  (set) => {
    expect(getSets(importExported(buildRecords({ set })))).toMatchObject([set]);
  },
);

test('does not convert a typed weight that looks converted', () => {
  const preview = importExported(buildRecords({ set: { weight: 20.41 } }));

  expect(describeSets(preview)).toEqual(['20.41kg×8']);
});

test.each(['abandoned', 'active'])('brings an %s session back as abandoned', (state) => {
  const [session] = importExported(buildRecords({ session: { state, endedAt: null } })).sessions;

  expect(session).toMatchObject({ state: 'abandoned', isSaveOfferDismissed: true });
});

test('keeps a date-only session date-only', () => {
  const [session] = importExported(buildRecords({ session: { isDateOnly: true } })).sessions;

  expect(session).toMatchObject({ isDateOnly: true, date: '2025-05-19' });
});

test("recognizes the app's own session", () => {
  const records = buildRecords();

  expect(importExported(records, records)).toMatchObject({
    sessions: [],
    duplicateSessionCount: 1,
  });
});

test("recognizes the app's own session after a change of time zone", () => {
  const startedAt = new Date(2025, 4, 19, 12, 30, 41).toISOString();

  expect(importExported(buildRecords(), buildRecords({ session: { startedAt } })).sessions).toEqual(
    [],
  );
});
