import { getNameKey } from '../../utils/text';
import { isBlankField } from '../csv/records';
import { memoize } from '../memoize';
import {
  isWeight,
  parseReps,
  parseStatedUnit,
  parseUnit,
  UNKNOWN_UNIT,
} from '../values/parseNumbers';

const MAX_COMMA_COUNT = 10;

// What FitNotes writes in each column, in its order. A cell from another column fails the check.
const CELL_CHECKS = {
  date: (cell) => /\d/.test(cell),
  exercise: (cell) => !isBlankField(cell),
  category: (cell) => !isWeight(cell) && !parseUnit(cell),
  weight: isWeight,
  unit: (cell) => parseStatedUnit(cell) !== UNKNOWN_UNIT,
  reps: (cell) => !Number.isNaN(parseReps(cell)),
};

/**
 * Returns a function from the `fields` of a FitNotes row to the number of commas in its exercise
 * name, or to undefined when no number puts every cell in its column. The surplus of fields only
 * breaks ties, because a spreadsheet adds or drops empty cells at the end of a row.
 */
export function createCommaCounter({ columns, width, fields: columnNames }) {
  const checks = Object.entries(CELL_CHECKS)
    .filter(([column]) => column in columns)
    .map(([column, isValid]) => ({ index: columns[column], isValid: memoize(isValid) }));
  const isReordered =
    checks.some(({ index }, order) => index !== checks[0].index + order) ||
    getNameKey(columnNames[columns.reps + 1] ?? '') !== 'distance';

  function listCandidates(fields) {
    const candidates = [];
    for (let commaCount = 0; commaCount <= MAX_COMMA_COUNT; commaCount += 1) {
      if (isBlankField(fields[columns.exercise + commaCount] ?? '')) break;
      const readCell = (index) => fields[index + (index > columns.exercise ? commaCount : 0)] ?? '';
      if (!checks.every(({ index, isValid }) => isValid(readCell(index)))) continue;
      candidates.push({
        commaCount,
        isComplete: !checks.some(({ index }) => isBlankField(readCell(index))),
        hasReps: !isBlankField(readCell(columns.reps)),
      });
    }
    return candidates;
  }

  return (fields) => {
    const getDistance = ({ commaCount }) => Math.abs(fields.length - width - commaCount);
    const candidates = listCandidates(fields).sort((a, b) => getDistance(a) - getDistance(b));
    const completeCandidate = candidates.find(({ isComplete }) => isComplete);
    if (isReordered) {
      // FitNotes never reorders its columns. A spreadsheet that did had already split the name, so
      // the cells beside it may not be its parts, and a set with blank cells can fit by chance.
      const candidate = completeCandidate ?? candidates.find(({ hasReps }) => !hasReps);
      return candidate?.commaCount === 0 ? 0 : undefined;
    }
    if (completeCandidate) return completeCandidate.commaCount;
    // A weight in its own column has not shifted, whatever else is wrong with the row.
    const weightCell = fields[columns.weight] ?? '';
    return !isBlankField(weightCell) && isWeight(weightCell) ? 0 : candidates[0]?.commaCount;
  };
}
