// Builders of records with ordinary defaults: Bench Press, 3 sets of 8–12, a 2.5 kg increment.

import { DEFAULT_ITEM, DEFAULT_SETTINGS } from '../../src/constants/records';
import { createExercise } from '../../src/training/createExercise';
import { createCheckIn } from '../../src/training/readiness';
import { assignOrder } from '../../src/utils/collections';
import { sortSessions } from '../../src/utils/sessionRecords';
import { HOUR_MS, MINUTE_MS, toIsoString } from '../../src/utils/time';

/** Parses "60×12,12,11" or "140×5 120×6,6" into `[{ weight, reps }]`. */
export function parseRows(notation) {
  return notation
    .split(' ')
    .filter(Boolean)
    .flatMap((group) => {
      const [weight, repCounts] = group.split('×');
      return repCounts.split(',').map((reps) => ({ weight: Number(weight), reps: Number(reps) }));
    });
}

export function buildExercise(overrides = {}) {
  const fields = {
    id: 'bench',
    name: 'Bench Press',
    primaryMuscle: 'chest',
    loadZones: ['shoulder', 'elbow'],
    equipment: 'barbell',
    unit: 'kg',
    createdAt: '2026-12-01T00:00:00.000Z',
    ...overrides,
  };
  return { ...createExercise(fields), ...overrides };
}

/** The id defaults to `item-<exerciseId>`. */
export function buildItem({ exerciseId = 'bench', ...overrides } = {}) {
  return { id: `item-${exerciseId}`, exerciseId, ...DEFAULT_ITEM, order: 0, ...overrides };
}

export function buildDay({ items = [buildItem()], ...overrides } = {}) {
  return { id: 'day-a', name: 'Upper A', order: 0, items: assignOrder(items), ...overrides };
}

/** All four ratings are `rating`: 4 is green, 3 is yellow and 2 is red. */
export function buildCheckIn({ date = '2027-01-11', rating = 4, pains = [], ...overrides } = {}) {
  return createCheckIn({
    id: `check-in-${date}`,
    date,
    createdAt: toIsoString(Date.parse(`${date}T08:00:00`)),
    ratings: { sleep: rating, energy: rating, muscles: rating, mood: rating },
    pains,
    skipped: false,
    ...overrides,
  });
}

function buildSessionExercise(session, order, options) {
  const { exerciseId = 'bench', sets = '60×10,9,8', unit = 'kg', ...overrides } = options;
  const isImport = session.source === 'import';
  const id = `${session.id}-exercise-${order}`;
  const rows = typeof sets === 'string' ? parseRows(sets) : sets;
  const getConfirmedAt = (index) =>
    toIsoString(Date.parse(session.startedAt) + (order * 12 + (index + 1) * 3) * MINUTE_MS);
  const setLogs = rows.map((row, index) => ({
    id: `${id}-set-${index}`,
    sessionExerciseId: id,
    index,
    unit,
    kind: 'working',
    confirmedAt: isImport ? null : getConfirmedAt(index),
    ...row,
  }));
  return {
    id,
    sessionId: session.id,
    exerciseId,
    order,
    routineItemId: isImport ? null : `item-${exerciseId}`,
    substitutedFromId: null,
    status: 'done',
    item: isImport ? null : DEFAULT_ITEM,
    plannedSets: isImport ? null : DEFAULT_ITEM.sets,
    targetReps: isImport ? null : (rows[0]?.reps ?? DEFAULT_ITEM.repMin),
    suggestedWeight: isImport ? null : (rows[0]?.weight ?? null),
    reason: isImport ? null : { code: 'repeat', params: {} },
    jumpOffered: false,
    jumpAccepted: false,
    isReduced: false,
    startedAt: setLogs[0]?.confirmedAt ?? null,
    endedAt: setLogs.at(-1)?.confirmedAt ?? null,
    sets: setLogs,
    ...overrides,
  };
}

/**
 * A finished one-hour session at 18:00 local time on `date`. `exercises` lists
 * `{ exerciseId, sets, unit, ...fields }`, where `sets` is a notation for `parseRows` or an array;
 * `sets` alone is short for one exercise.
 */
export function buildSession({
  date = '2027-01-07',
  sets,
  exercises = [{ sets }],
  ...overrides
} = {}) {
  const startTime = Date.parse(overrides.startedAt ?? `${date}T18:00:00`);
  const isImport = overrides.source === 'import';
  const session = {
    id: `session-${date}`,
    routineDayId: isImport ? null : 'day-a',
    dayName: 'Upper A',
    checkInId: null,
    date,
    startedAt: toIsoString(startTime),
    endedAt: toIsoString(startTime + HOUR_MS),
    feel: isImport ? null : 'right',
    state: 'finished',
    source: 'app',
    ...overrides,
  };
  return {
    ...session,
    exercises: exercises.map((options, order) => buildSessionExercise(session, order, options)),
  };
}

/** Store data after onboarding. It defaults to one day with Bench Press and no history. */
export function buildData({
  settings,
  exercises = [buildExercise()],
  routineDays = [buildDay()],
  checkIns = [],
  sessions = [],
} = {}) {
  return {
    settings: { ...DEFAULT_SETTINGS, disclaimerAccepted: true, ...settings },
    exercises,
    routineDays: assignOrder(routineDays),
    checkIns,
    sessions: sortSessions(sessions),
  };
}

/** Bench Press (last time `benchSets`) then Barbell Row (50×10,10,10), and a spare chest exercise. */
export function buildTwoExerciseData({ benchSets = '60×10,9,8', ...overrides } = {}) {
  return buildData({
    exercises: [
      buildExercise(),
      buildExercise({
        id: 'row',
        name: 'Barbell Row',
        primaryMuscle: 'back',
        loadZones: ['lowerBack'],
      }),
      buildExercise({
        id: 'dumbbell',
        name: 'Dumbbell Press',
        equipment: 'dumbbell',
        loadZones: [],
      }),
    ],
    routineDays: [
      buildDay({ items: [buildItem({ restSec: 60 }), buildItem({ exerciseId: 'row' })] }),
    ],
    sessions: [
      buildSession({
        exercises: [{ sets: benchSets }, { exerciseId: 'row', sets: '50×10,10,10' }],
      }),
    ],
    ...overrides,
  });
}
