// Store data for the scenes of Today, the check-in and the summary.

import { createDemoRoutine } from '../../dev/demoRoutine';
import { toIsoString } from '../../src/utils/time';
import { buildCheckIn, buildSession } from '../../test/support/builders';

const TODAY = '2027-01-11';

/** The sets of each exercise of the first routine day, a week before TODAY. */
export const LAST_SETS = {
  benchPress: '60×12,12,12',
  barbellRow: '55×9,9,9',
  latPulldown: '120×11,11,11',
  pullUp: '0×7,7,7',
  lateralRaise: '8×13,13,13',
};

/** A session of `day` with `setsByExerciseId`. `fields` maps an exercise id to its overrides. */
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
