import { FEELS } from '../../constants/records';
import { getMatchKey } from '../names';

const SET_LABEL_PATTERNS = {
  warmup: /^(w|p|warmup(set)?|calentamiento)$/,
  drop: /^(d|drop(set)?|descendente)$/,
  extra: /^extra$/,
  notSet: /^(resttimer|ruhezeit|temporizadordedescanso|minuteurderepos|note|nota|notiz)$/,
};

const getLabelKey = (cell) => getMatchKey(cell).replace(/_/g, '');

/** Returns 'warmup', 'drop', 'extra', 'notSet' or, for a number or any other label, 'working'. */
export function parseSetLabel(cell) {
  const key = getLabelKey(cell);
  const labels = Object.keys(SET_LABEL_PATTERNS);
  return labels.find((label) => SET_LABEL_PATTERNS[label].test(key)) ?? 'working';
}

export function parseBoolean(cell) {
  return /^(true|yes|y|1|x|si|verdadero|wahr|vrai)$/.test(getLabelKey(cell));
}

export function parseFeel(cell) {
  const key = getLabelKey(cell);
  return FEELS.find((feel) => feel.toLowerCase() === key) ?? null;
}

export function parseSessionState(cell) {
  return getLabelKey(cell) === 'unfinished' ? 'abandoned' : 'finished';
}
