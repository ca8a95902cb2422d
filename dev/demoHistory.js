// Simulates a lifter who trains the demo routine through the app's own rules.

import { DEFAULT_SETTINGS } from '../src/constants/records';
import { RATING_NAMES } from '../src/constants/rules';
import { createHistory } from '../src/training/history';
import { planDay } from '../src/training/planFromHistory';
import { createCheckIn } from '../src/training/readiness';
import { applyPlan, createSessionExercise } from '../src/training/session/applyPlan';
import { toFinishedSession } from '../src/training/session/closeSession';
import { getLoggedSetCount } from '../src/training/session/progress';
import { changeRow, confirmRow } from '../src/training/session/rows';
import { indexById } from '../src/utils/collections';
import { createId } from '../src/utils/createId';
import { MINUTE_MS, SECOND_MS, toIsoString, toLocalDate } from '../src/utils/time';
import { createRandom } from './createRandom';
import { createDemoRoutine, DEMO_DAY_COUNT } from './demoRoutine';

const DEMO_WEEKDAYS = [1, 2, 4, 6];
const LARGE_HISTORY_WEEKDAYS = [1, 2, 3, 4, 5, 6];
const SESSIONS_PER_MONTH = 17;
const MIN_SETS_PER_SESSION = 13;
// Enough recent sessions to hold two baselines of every exercise.
const PLANNING_WINDOW = 48;

/** Returns the start times of `count` sessions on `weekdays` before the day of `now`, oldest first. */
function listStartTimes({ now, count, weekdays, random }) {
  const date = new Date(now);
  const startTimes = [];
  while (startTimes.length < count) {
    date.setDate(date.getDate() - 1);
    date.setHours(18, Math.floor(random() * 45), 0, 0);
    if (weekdays.includes(date.getDay())) startTimes.push(date.getTime());
  }
  return startTimes.reverse();
}

function simulateCheckIn({ startTime, random, isGoodDay }) {
  const mean = isGoodDay ? 4.5 : 2 + 2.8 * Math.sqrt(random());
  const generateRating = () => Math.min(5, Math.max(1, Math.round(mean + random() - 0.7)));
  return createCheckIn({
    id: createId(),
    date: toLocalDate(startTime),
    createdAt: toIsoString(startTime - 5 * MINUTE_MS),
    ratings: Object.fromEntries(RATING_NAMES.map((name) => [name, generateRating()])),
    pains: !isGoodDay && random() < 0.04 ? [{ zone: 'knee', kind: 'dull' }] : [],
    skipped: false,
  });
}

/** Gains come quickly near the starting weight and stall at about one and a half times it. */
function simulateReps({ row, item, exercise, random }) {
  const gain = exercise.isAssisted ? 0 : row.weight / (item.startWeight ?? 30) - 1;
  const change = random() < 0.75 - gain * 1.4 ? 1 : -Number(random() < 0.2 + gain);
  return Math.min(item.repMax, Math.max(item.repMin, row.reps + change));
}

function simulateSession({ history, exercisesById, day, checkIn, startTime, random, earnsJump }) {
  const sessionId = createId();
  let time = startTime;
  const exercises = planDay(history, { day, exercisesById, checkIn }).map(
    ({ item, exercise, plan }, order) => {
      const { id: routineItemId, exerciseId } = item;
      const unplanned = createSessionExercise({
        sessionId,
        exerciseId,
        routineItemId,
        item,
        order,
      });
      const reachesTop = earnsJump && order === 0;
      const answer = { isJumpAnswered: true, jumpAccepted: !reachesTop };
      const planned = applyPlan({ ...unplanned, ...answer }, plan, exercise);
      time += 2 * MINUTE_MS;
      return planned.rows.reduce((current, row) => {
        const reps = reachesTop ? item.repMax : simulateReps({ row, item, exercise, random });
        time += (item.restSec + 30 + Math.floor(random() * 45)) * SECOND_MS;
        return confirmRow(changeRow(current, row.id, { reps }), row.id, toIsoString(time));
      }, planned);
    },
  );
  const session = {
    id: sessionId,
    routineDayId: day.id,
    dayName: day.name,
    checkInId: checkIn.id,
    date: checkIn.date,
    startedAt: toIsoString(startTime),
    source: 'app',
    exercises,
  };
  const feel = !earnsJump && random() < 0.08 ? 'veryHeavy' : 'right';
  return toFinishedSession(session, feel, time + MINUTE_MS);
}

function takeNewestSessions(sessions, setCount) {
  let total = 0;
  return sessions.filter((session) => {
    const isNeeded = total < setCount;
    total += getLoggedSetCount(session);
    return isNeeded;
  });
}

/**
 * Returns store data that ends the day before `now`, with the first day due and a jump earned on
 * its first exercise. It covers `monthCount` months, or about `setCount` sets when that is given.
 */
export function generateDemoHistory({ now, monthCount = 5, setCount, seed = 1, language = 'en' }) {
  const random = createRandom(seed);
  const minCount = setCount ? setCount / MIN_SETS_PER_SESSION : monthCount * SESSIONS_PER_MONTH;
  const startTimes = listStartTimes({
    now,
    // Whole cycles of the routine, so that its first day is due.
    count: Math.ceil(minCount / DEMO_DAY_COUNT) * DEMO_DAY_COUNT,
    weekdays: setCount ? LARGE_HISTORY_WEEKDAYS : DEMO_WEEKDAYS,
    random,
  });
  const { exercises, routineDays } = createDemoRoutine({
    language,
    createdAt: toIsoString(startTimes[0]),
  });
  const exercisesById = indexById(exercises);
  const allSessions = [];
  const checkIns = startTimes.map((startTime, index) => {
    const earnsJump = index === startTimes.length - routineDays.length;
    const day = routineDays[index % routineDays.length];
    const checkIn = simulateCheckIn({ startTime, random, isGoodDay: earnsJump });
    const history = createHistory({ sessions: allSessions.slice(0, PLANNING_WINDOW), routineDays });
    allSessions.unshift(
      simulateSession({ history, exercisesById, day, checkIn, startTime, random, earnsJump }),
    );
    return checkIn;
  });

  const sessions = takeNewestSessions(allSessions, setCount ?? Infinity);
  return {
    settings: { ...DEFAULT_SETTINGS, language, disclaimerAccepted: true },
    exercises,
    routineDays,
    checkIns: checkIns.slice(-sessions.length),
    sessions,
  };
}
