// Store data for the scenes of Today, the check-in, the rules and the summary.

import { createDemoRoutine } from '../../dev/demoRoutine';
import { buildCheckIn, buildSession } from '../../test/support/builders';
import { toIsoString } from '../../src/utils/time';

const TODAY = '2027-01-11';

/** The sets of each exercise of the first routine day, a week before TODAY. */
export const LAST_SETS = {
  benchPress: '60×12,12,12',
  barbellRow: '55×9,9,9',
  latPulldown: '120×11,11,11',
  pullUp: '0×7,7,7',
  lateralRaise: '8×13,13,13',
};

/** A session of `day` with `setsByExerciseId`. `fields` go to each of its exercises. */
function buildDaySession(day, { setsByExerciseId, fields = {}, ...overrides }) {
  const exercises = day.items.map((item) => ({
    exerciseId: item.exerciseId,
    sets: setsByExerciseId[item.exerciseId],
    unit: item.exerciseId === 'latPulldown' ? 'lb' : 'kg',
    item,
    ...fields[item.exerciseId],
  }));
  return buildSession({ routineDayId: day.id, dayName: day.name, exercises, ...overrides });
}

/**
 * Returns the `data` option of a scene, with the first routine day due.
 * - `checkIn`: options of `buildCheckIn` for today. `earlierCheckIns` lists those of other days.
 * - `session`: options of `buildDaySession` for one more session, today by default.
 */
export function createTodayData({
  checkIn,
  earlierCheckIns = [],
  session,
  hasHistory = true,
} = {}) {
  return ({ now, language }) => {
    const routine = createDemoRoutine({ language, createdAt: toIsoString(now) });
    const [firstDay] = routine.routineDays;
    const todayCheckIn = checkIn && buildCheckIn({ date: TODAY, ...checkIn });
    const sessions = [
      session &&
        buildDaySession(firstDay, {
          date: TODAY,
          startedAt: `${session.date ?? TODAY}T16:00:00.000Z`,
          checkInId: todayCheckIn?.id ?? null,
          ...session,
        }),
      hasHistory &&
        buildSession({
          date: '2027-01-08',
          routineDayId: routine.routineDays.at(-1).id,
          exercises: [{ exerciseId: 'deadlift', sets: '100×4,4,4' }],
        }),
      hasHistory && buildDaySession(firstDay, { date: '2027-01-04', setsByExerciseId: LAST_SETS }),
    ];
    const checkIns = [...earlierCheckIns.map(buildCheckIn), todayCheckIn];
    return { ...routine, sessions: sessions.filter(Boolean), checkIns: checkIns.filter(Boolean) };
  };
}

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Clicks the button whose label starts with the name of the demo exercise `exerciseId`. */
export function clickExercise(page, exerciseId, language) {
  const { exercises } = createDemoRoutine({ language, createdAt: '' });
  const { name } = exercises.find(({ id }) => id === exerciseId);
  return page.getByRole('button', { name: `${name}. ` }).click();
}
