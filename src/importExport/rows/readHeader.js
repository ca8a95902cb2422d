import { getSearchKey } from '../../utils/text';
import { isBlankField } from '../csv/records';
import { parseUnit } from '../values/parseNumbers';
import { COLUMN_ALIASES } from './columns';

// Strong for iOS translates every header but the last, and keeps their order in every language.
const STRONG_IOS_WIDTH = 12;
const STRONG_IOS_COLUMNS = {
  date: 0,
  workout: 1,
  duration: 2,
  exercise: 3,
  setOrder: 4,
  weight: 5,
  reps: 6,
};

// "Number of sets", "# of sets" and "Nº de series" are the column "sets".
const COUNT_PREFIX = /^((n|no|nr|nro|num|number|numero) )?(of |de )?(?=sets$|series$|rep)/;

function getHeaderKey(cell) {
  return getSearchKey(cell.replace(/([a-z])([A-Z])(?=[a-z])/g, '$1 $2'))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(COUNT_PREFIX, '');
}

/** Splits a header such as `weight kg`, `peso en kg` or `kg` into its name and its unit. */
function splitHeaderUnit(key) {
  const words = key.split(' ');
  const unit = parseUnit(words.pop());
  if (!unit) return { name: key, unit };
  return { name: words.filter((word) => !/^(in|en)$/.test(word)).join(' ') || 'weight', unit };
}

function findColumns(names) {
  const columns = {};
  for (const [column, aliases] of Object.entries(COLUMN_ALIASES)) {
    const index = aliases
      .map((alias) => names.indexOf(alias))
      .find((candidate) => candidate !== -1 && !Object.values(columns).includes(candidate));
    if (index !== undefined) columns[column] = index;
  }
  const hasStrongLayout =
    names.length === STRONG_IOS_WIDTH && names[STRONG_IOS_WIDTH - 1] === 'rpe';
  const isTranslated =
    !('exercise' in columns) && !('setOrder' in columns) && !('setCount' in columns);
  return hasStrongLayout && isTranslated ? { ...STRONG_IOS_COLUMNS } : columns;
}

function detectSource(columns, names) {
  if ('isReduced' in columns && 'feel' in columns) return 'setlight';
  if ('setOrder' in columns) return 'strong';
  if (names.includes('exercise title')) return 'hevy';
  if ('isWarmup' in columns && names.includes('multiplier')) return 'fitbod';
  if ('category' in columns && names.includes('distance unit')) return 'fitNotes';
  return 'spreadsheet';
}

/**
 * Reads `fields` as a header. Returns its `source`, the index of each recognized column in
 * `columns`, the `unit` in the weight column's name, the `otherUnit` in that of a second weight
 * column, the number of named columns as `width`, and `hasRepeatedReps`.
 */
export function readHeader(fields) {
  const headers = fields.map((field) => splitHeaderUnit(getHeaderKey(field)));
  const names = headers.map((header) => header.name);
  const columns = findColumns(names);
  const source = detectSource(columns, names);
  // In a spreadsheet, a duration may be that of a set, in any unit.
  if (source === 'spreadsheet') delete columns.duration;
  const otherWeightIndex = headers.findIndex(
    ({ name, unit }, index) => name === 'weight' && unit && index !== columns.weight,
  );
  if (otherWeightIndex !== -1) columns.otherWeight = otherWeightIndex;
  return {
    source,
    columns,
    unit: headers[columns.weight]?.unit ?? null,
    otherUnit: headers[columns.otherWeight]?.unit ?? null,
    width: fields.findLastIndex((field) => !isBlankField(field)) + 1,
    hasRepeatedReps: names.lastIndexOf(names[columns.reps]) > columns.reps,
  };
}
