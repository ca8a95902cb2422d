import { unescapeFormula } from '../csv/formatCsv';
import { getField } from '../csv/records';
import { memoize } from '../memoize';
import { cleanName } from '../names';

/**
 * `parseBlock(keyCells, record)` returns the block of a row, `{ workout, exerciseName, category }`.
 * Consecutive rows of one exercise share the block, and consecutive blocks of one workout share its
 * `workout`. The date stays text, because only all `dateTexts` together tell the date order.
 */
export function createBlockParser({ source, columns }) {
  const parseName = memoize((cell) =>
    source === 'setlight' ? unescapeFormula(cleanName(cell)) : cleanName(cell),
  );
  const dateTexts = new Set();
  let previousCells = {};
  let block = null;

  function parseWorkout(keyCells, record) {
    dateTexts.add(keyCells.date);
    return {
      dateText: keyCells.date,
      name: parseName(keyCells.workout),
      endText: getField(record, columns.endTime),
      durationText: getField(record, columns.duration),
      feelText: getField(record, columns.feel),
      stateText: getField(record, columns.state),
    };
  }

  function parseBlock(keyCells, record) {
    const isSameWorkout =
      keyCells.date === previousCells.date && keyCells.workout === previousCells.workout;
    if (isSameWorkout && keyCells.exercise === previousCells.exercise) return block;
    previousCells = keyCells;
    block = {
      workout: isSameWorkout ? block.workout : parseWorkout(keyCells, record),
      exerciseName: parseName(keyCells.exercise),
      category: getField(record, columns.category),
    };
    return block;
  }

  return { parseBlock, dateTexts };
}
