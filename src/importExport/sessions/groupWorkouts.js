import { ABANDON_AFTER_HOURS } from '../../constants/rules';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import { memoize } from '../memoize';
import { getMatchKey, shortenName } from '../names';
import { PROGRESS_RANGES, visitInChunks } from '../progress';
import { createLoadResolver } from '../rows/createLoadResolver';
import { parseDuration } from '../values/parseDuration';
import { parseFeel, parseSessionState } from '../values/parseLabels';

const CHUNKS = { chunkSize: 2000, range: PROGRESS_RANGES.workouts };

// A later date is a typing error or a planned workout, and would become every baseline.
const MAX_TIME_ZONE_LEAD_MS = DAY_MS;

/** Returns null for a missing duration and for that of a workout that was left running. */
function readDuration(cells, start, { readEnd, readDurationText }) {
  if (start.isDateOnly) return null;
  const end = cells.endText ? readEnd(cells.endText) : null;
  const duration = end ? end.timestamp - start.timestamp : readDurationText(cells.durationText);
  return duration > 0 && duration <= ABANDON_AFTER_HOURS * HOUR_MS ? duration : null;
}

function addRow(workout, row) {
  workout.unit ??= row.set.unit;
  workout.rows.push(row);
}

/**
 * Fills in each row's weight and groups the valid rows by start time and workout name. Returns
 * `[{ start, name, nameKey, duration, feel, state, unit, rows }]`, oldest first, where `unit` is the
 * first that a row states.
 */
export function* groupWorkouts({ rows, conventions, skipLog, now }) {
  const { readStart, readEnd, readWeight } = conventions;
  const latestStart = now + MAX_TIME_ZONE_LEAD_MS;
  const resolveLoad = createLoadResolver(readWeight);
  const workouts = new Map();
  const readNameKey = memoize((name) => getMatchKey(shortenName(name)));
  const readFeel = memoize(parseFeel);
  const readDurationText = memoize(parseDuration);
  const readState = memoize(parseSessionState);

  const findWorkout = memoize((cells) => {
    const start = readStart(cells.dateText);
    if (!start) return null;
    const nameKey = readNameKey(cells.name);
    const key = `${start.wallClock}|${nameKey}`;
    if (!workouts.has(key)) {
      workouts.set(key, {
        start,
        name: shortenName(cells.name),
        nameKey,
        duration: readDuration(cells, start, { readEnd, readDurationText }),
        feel: readFeel(cells.feelText),
        state: readState(cells.stateText),
        unit: null,
        rows: [],
      });
    }
    return workouts.get(key);
  });

  yield* visitInChunks(rows, CHUNKS, (row) => {
    const { rowNumber, block } = row;
    const loadFault = resolveLoad(row);
    const workout = findWorkout(block.workout);
    if (!workout) skipLog.add('invalidDate', rowNumber);
    else if (workout.start.timestamp > latestStart) skipLog.add('futureDate', rowNumber);
    else if (loadFault) skipLog.add(loadFault.skipReason, rowNumber);
    else addRow(workout, row);
  });

  return [...workouts.values()]
    .filter((workout) => workout.rows.length > 0)
    .sort((first, second) => first.start.timestamp - second.start.timestamp);
}
