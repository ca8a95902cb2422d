import { isWithinLimit, LIMITS } from '../../constants/limits';
import { MAX_CACHED_SUFFIX_COUNT } from '../csv/createCsvReader';
import { isBlankField } from '../csv/records';
import { memoize } from '../memoize';
import { parseBoolean, parseSetLabel } from '../values/parseLabels';
import { parseDecimal, parseReps, parseStatedUnit } from '../values/parseNumbers';

const SET_COUNT_LIMIT = { min: 1, max: 100 };

// Every column that `parseSet` reads.
const SET_COLUMNS = [
  'setOrder',
  'setType',
  'isWarmup',
  'isReduced',
  'setCount',
  'weight',
  'otherWeight',
  'unit',
  'reps',
];

/** Returns the index of the first column that describes a set. */
export function getFirstSetIndex(columns) {
  return Math.min(...SET_COLUMNS.map((column) => columns[column] ?? Infinity));
}

/**
 * `parseSet` turns the suffix of a record, which starts at column `prefixFieldCount`, into
 * `{ isIgnored }`, `{ skipReason }` or the values of a set. Rows with the same suffix share the
 * result. The weight stays text, because only all `weightTexts` together tell the decimal mark.
 */
export function createSetParser(header, prefixFieldCount) {
  const { source, columns, width } = header;
  function createCellReader(column, parse = (cell) => cell) {
    if (!(column in columns)) {
      const emptyValue = parse('');
      return () => emptyValue;
    }
    const index = columns[column] - prefixFieldCount;
    return (suffix) => parse(suffix[index] ?? '');
  }
  const labelColumn = 'setOrder' in columns ? 'setOrder' : 'setType';
  const readLabel = createCellReader(labelColumn, memoize(parseSetLabel));
  const readIsWarmup = createCellReader('isWarmup', memoize(parseBoolean));
  const readIsReduced = createCellReader('isReduced', memoize(parseBoolean));
  const readIsHeader = createCellReader('reps', (cell) => cell === header.fields[columns.reps]);
  const readReps = createCellReader('reps', memoize(parseReps));
  const readSetCount = createCellReader('setCount', (cell) =>
    isBlankField(cell) ? 1 : parseDecimal(cell),
  );
  const readUnit = createCellReader('unit', memoize(parseStatedUnit));
  const readWeightText = createCellReader('weight');
  const readOtherWeightText = createCellReader('otherWeight');
  const weightTexts = new Set();

  function readLoad(suffix) {
    const weightText = readWeightText(suffix);
    if (!('otherWeight' in columns)) return { weightText, unit: readUnit(suffix) ?? header.unit };
    // A sheet with a kg and a lb column may fill only one of them in each row.
    if (/[1-9]/.test(weightText)) return { weightText, unit: header.unit ?? readUnit(suffix) };
    return { weightText: readOtherWeightText(suffix), unit: header.otherUnit };
  }

  function parseSet(suffix) {
    const label = readLabel(suffix);
    if (label === 'notSet' || readIsHeader(suffix)) return { isIgnored: true };
    // An unquoted decimal comma shifts the cells after it: 62,5 would read as 5 reps of 62.
    if (source === 'spreadsheet' && !suffix.slice(width - prefixFieldCount).every(isBlankField)) {
      return { skipReason: 'extraCells' };
    }
    const reps = readReps(suffix);
    if (reps === 0) return { skipReason: 'noReps' };
    if (!isWithinLimit(reps, LIMITS.loggedReps)) return { skipReason: 'invalidReps' };
    const setCount = readSetCount(suffix);
    if (!Number.isInteger(setCount) || !isWithinLimit(setCount, SET_COUNT_LIMIT)) {
      return { skipReason: 'invalidSetCount' };
    }

    const { weightText, unit } = readLoad(suffix);
    weightTexts.add(weightText);
    return {
      isIgnored: false,
      skipReason: null,
      label: readIsWarmup(suffix) ? 'warmup' : label,
      isReduced: readIsReduced(suffix),
      setCount,
      reps,
      weightText,
      weight: null,
      unit,
    };
  }

  return { parseSet: memoize(parseSet, MAX_CACHED_SUFFIX_COUNT), weightTexts };
}
