import { fromDayNumber, toDayNumber } from '../../src/utils/calendar';
import { buildCheckIn, buildData, buildExercise, buildSession } from '../../test/support/builders';

const RATING_CYCLE = [4, 4, 3, 4, 3, 4, 2];
const LONG_NAME = 'Single-Arm Incline Dumbbell Press with a Neutral Grip';

/** Data with one exercise, trained `daysAgo` days before 11 January 2027 for each entry. */
export function buildSeries(entries, exerciseFields) {
  const dates = entries.map(([daysAgo]) => fromDayNumber(toDayNumber('2027-01-11') - daysAgo));
  const checkIns = dates.map((date, index) =>
    buildCheckIn({ date, rating: RATING_CYCLE[index % RATING_CYCLE.length] }),
  );
  const sessions = entries.map(([, sets], index) =>
    buildSession({ date: dates[index], checkInId: checkIns[index].id, sets }),
  );
  const exercises = [buildExercise(exerciseFields)];
  return ({ language }) => buildData({ settings: { language }, exercises, checkIns, sessions });
}

/** Weekly entries for `buildSeries` that end `daysAgo`. */
export function listWeekly(notations, daysAgo = 1) {
  return notations.map((sets, index) => [daysAgo + 7 * (notations.length - 1 - index), sets]);
}

export function listThousandEntries() {
  return Array.from({ length: 1000 }, (_, index) => {
    const stepCount = Math.round(16 + Math.sqrt(index) + 2 * Math.sin(index / 25));
    return [2 * (1000 - index), `${stepCount * 2.5}×8`];
  });
}

function buildMixedSession() {
  const zones = ['lowerBack'];
  const jumpParams = { repMin: 8, repMax: 12, weight: 60, jumpWeight: 62.5, unit: 'kg' };
  const benchSets = [
    { weight: 40, reps: 10, kind: 'warmup' },
    ...[8, 8, 7].map((reps) => ({ weight: 62.5, reps })),
    { weight: 62.5, reps: 5, isExtra: true },
    { weight: 45, reps: 12, kind: 'drop' },
  ];
  const reason = { code: 'jumpAccepted', params: jumpParams };
  return buildSession({
    date: '2027-01-09',
    dayName: 'Mixed',
    checkInId: 'check-in-2027-01-09',
    exercises: [
      { sets: benchSets, jumpOffered: true, reason },
      { exerciseId: 'fly', sets: [], status: 'skipped' },
      { exerciseId: 'press', sets: '22×10,9', substitutedFromId: 'fly', routineItemId: 'item-fly' },
      {
        exerciseId: 'row',
        sets: '25×12',
        status: 'light',
        reason: { code: 'trainLight', params: { zones } },
      },
      {
        exerciseId: 'deadlift',
        sets: [],
        status: 'setAside',
        reason: { code: 'setAside', params: { zones } },
      },
    ],
  });
}

/** One session of each kind. Two of them share 7 January. */
export function buildVariedData({ language }) {
  const pains = [
    { zone: 'lowerBack', kind: 'sharp' },
    { zone: 'knee', kind: 'dull' },
  ];
  const names = { fly: 'Cable Fly', press: LONG_NAME, row: 'Barbell Row', deadlift: 'Deadlift' };
  return buildData({
    settings: { language },
    exercises: [
      buildExercise(),
      ...Object.entries(names).map(([id, name]) => buildExercise({ id, name })),
    ],
    checkIns: [
      buildCheckIn({ date: '2027-01-07', rating: 3, skipped: true }),
      buildCheckIn({ date: '2027-01-09', pains }),
    ],
    sessions: [
      buildMixedSession(),
      buildSession({
        dayName: 'Push',
        state: 'abandoned',
        feel: null,
        checkInId: 'check-in-2027-01-07',
        sets: '60×12',
      }),
      buildSession({
        id: 'import',
        dayName: 'Morning workout with a long name from another app',
        source: 'import',
        startedAt: '2027-01-07T12:00:00Z',
        endedAt: null,
        isDateOnly: true,
      }),
    ],
  });
}
