import { getSearchKey } from '../../utils/text';
import { parseUnit } from '../values/parseNumbers';

export const REQUIRED_COLUMNS = ['date', 'exercise', 'weight', 'reps'];

// Header names as `getHeaderKey` returns them. When a file has several, the first listed wins.
const COLUMN_ALIASES = {
  date: ['date', 'start time', 'fecha', 'datum', 'workout date', 'date time', 'day', 'dia'],
  endTime: ['end time'],
  workout: [
    'workout name',
    'nombre de entrenamiento',
    'nombre del entrenamiento',
    'nom de l entrainement',
    'title',
    'workout',
    'entrenamiento',
    'routine',
    'rutina',
    'session',
    'sesion',
    'day',
    'dia',
  ],
  duration: ['workout duration', 'duration sec', 'duration', 'duracion', 'dauer', 'duree'],
  exercise: [
    'exercise name',
    'exercise title',
    'nombre del ejercicio',
    'name der ubung',
    'nom de l exercice',
    'exercise',
    'exercises',
    'ejercicio',
    'ejercicios',
    'lift',
    'movement',
  ],
  category: ['category', 'categoria', 'muscle', 'muscle group', 'musculo', 'grupo muscular'],
  setOrder: ['set order', 'orden de la serie', 'reihenfolge festlegen', 'ordre de la serie'],
  setType: ['set type', 'kind', 'tipo de serie', 'set', 'serie'],
  isWarmup: ['iswarmup', 'is warmup', 'warmup', 'warm up', 'calentamiento'],
  setCount: [
    'sets',
    'series',
    'set count',
    'total sets',
    'working sets',
    'series realizadas',
    'series efectivas',
  ],
  weight: ['weight', 'peso', 'gewicht', 'poids', 'load', 'carga'],
  unit: ['weight unit', 'unit', 'units', 'unidad', 'unidades', 'unidad de peso'],
  reps: ['reps', 'rep', 'repetitions', 'repeticiones', 'repes', 'wiederh', 'wiederholungen'],
  feel: ['feel'],
  isReduced: ['reduced'],
  state: ['state'],
};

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
 * `columns`, the `unit` in the weight column's name, the `{ index, unit }` of a second weight column
 * as `otherWeight`, the number of named columns as `width`, and `hasRepeatedReps`.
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
  return {
    source,
    columns,
    otherWeight:
      otherWeightIndex === -1
        ? null
        : { index: otherWeightIndex, unit: headers[otherWeightIndex].unit },
    unit: headers[columns.weight]?.unit ?? null,
    width: fields.map((field) => field.trim() !== '').lastIndexOf(true) + 1,
    hasRepeatedReps: names.lastIndexOf(names[columns.reps]) > columns.reps,
  };
}
