import { isWithinLimit, LIMITS } from '../../constants/limits';
import { memoize } from '../collections';
import { isBlankRecord } from '../csv/createCsvReader';
import { unescapeFormula } from '../csv/formatCsv';
import { cleanName } from '../names';
import { parseBoolean, parseSetLabel } from '../values/parseLabels';
import { parseDecimal, parseReps, parseUnit, parseWeight } from '../values/parseNumbers';

const SET_COUNT_LIMIT = { min: 1, max: 100 };

/** Rejoins an exercise name that FitNotes wrote with unquoted commas. */
function joinSplitName(fields, { columns, width }) {
  const isWeight = (cell = '') => !Number.isNaN(parseWeight(cell, '.').weight);
  let surplusCount = 0;
  while (width + surplusCount < fields.length && !isWeight(fields[columns.weight + surplusCount])) {
    surplusCount += 1;
  }
  const nameEnd = columns.exercise + surplusCount + 1;
  const name = fields.slice(columns.exercise, nameEnd).join(',');
  return [...fields.slice(0, columns.exercise), name, ...fields.slice(nameEnd)];
}

/**
 * `parseRow` turns a record into `{ isIgnored }`, `{ skipReason }` or a row. The date and the
 * weight of a row stay text, because only the whole file tells how to read them; later stages
 * fill in `weight` and `exerciseId`. `dateTexts` and `weightTexts` collect the distinct cells.
 */
export function createRowParser(header) {
  const { source, columns, otherWeight, width } = header;
  const createCellReader = (column, parse = (cell) => cell) => {
    const index = columns[column];
    if (index === undefined) {
      const emptyValue = parse('');
      return () => emptyValue;
    }
    return (fields) => parse(fields[index] ?? '');
  };
  const parseName = memoize((cell) =>
    source === 'setlight' ? unescapeFormula(cleanName(cell)) : cleanName(cell),
  );
  const readLabel = createCellReader(
    'setOrder' in columns ? 'setOrder' : 'setType',
    memoize(parseSetLabel),
  );
  const readIsWarmup = createCellReader('isWarmup', memoize(parseBoolean));
  const readIsReduced = createCellReader('isReduced', memoize(parseBoolean));
  const readReps = createCellReader('reps', memoize(parseReps));
  const readSetCount = createCellReader('setCount', (cell) =>
    cell.trim() ? parseDecimal(cell) : 1,
  );
  const readUnit = createCellReader('unit', memoize(parseUnit));
  const readExerciseName = createCellReader('exercise', parseName);
  const readWorkoutName = createCellReader('workout', parseName);
  const readCategory = createCellReader('category', parseName);
  const [readEndTime, readDuration, readFeel, readState] = [
    'endTime',
    'duration',
    'feel',
    'state',
  ].map((column) => createCellReader(column));

  // Consecutive rows of one workout share this object, so its cells are kept and parsed once.
  let workout = null;
  const dateTexts = new Set();
  function readWorkout(fields) {
    const dateText = fields[columns.date] ?? '';
    const name = readWorkoutName(fields);
    if (workout?.dateText !== dateText || workout.name !== name) {
      dateTexts.add(dateText);
      workout = {
        dateText,
        name,
        endText: readEndTime(fields),
        durationText: readDuration(fields),
        feelText: readFeel(fields),
        stateText: readState(fields),
      };
    }
    return workout;
  }

  // Rows share one string for each distinct weight.
  const weightTexts = [];
  const shareWeightText = memoize((cell) => {
    weightTexts.push(cell);
    return cell;
  });
  const mainWeight = { index: columns.weight, unit: header.unit };
  // A sheet with a kg and a lb column may fill only one of them in each row.
  const chooseWeightColumn = (fields) =>
    otherWeight && !/[1-9]/.test(fields[mainWeight.index] ?? '') ? otherWeight : mainWeight;

  function parseRow(record, rowNumber) {
    const hasSurplus = record.length > width;
    const fields = hasSurplus && source === 'fitNotes' ? joinSplitName(record, header) : record;
    const label = readLabel(fields);
    const isRepeatedHeader = fields[columns.reps] === header.fields[columns.reps];
    if (label === 'notSet' || isRepeatedHeader) return { isIgnored: true };
    // An unquoted decimal comma shifts the cells after it: 62,5 would read as 5 reps of 62.
    if (hasSurplus && source === 'spreadsheet' && !isBlankRecord(fields.slice(width))) {
      return { skipReason: 'extraCells' };
    }

    const reps = readReps(fields);
    if (reps === 0) return { skipReason: 'noReps' };
    if (!isWithinLimit(reps, LIMITS.loggedReps)) return { skipReason: 'invalidReps' };
    const exerciseName = readExerciseName(fields);
    if (!exerciseName) return { skipReason: 'noExerciseName' };
    const setCount = readSetCount(fields);
    if (!Number.isInteger(setCount) || !isWithinLimit(setCount, SET_COUNT_LIMIT)) {
      return { skipReason: 'invalidSetCount' };
    }

    const weightColumn = chooseWeightColumn(fields);
    return {
      rowNumber,
      workout: readWorkout(fields),
      exerciseName,
      exerciseId: null,
      category: readCategory(fields),
      label: readIsWarmup(fields) ? 'warmup' : label,
      isReduced: readIsReduced(fields),
      setCount,
      reps,
      weightText: shareWeightText(fields[weightColumn.index] ?? ''),
      weight: NaN,
      unit: readUnit(fields) ?? weightColumn.unit,
    };
  }

  return { parseRow, dateTexts, weightTexts };
}
