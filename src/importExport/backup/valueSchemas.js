// A backup holds about a million values. One predicate is much faster than a `v.pipe` of checks.

import * as v from 'valibot';

import { UNITS, ZONES } from '../../constants/exercise';
import { LIMITS } from '../../constants/limits';

const TIMESTAMP =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const SHORTEST_MONTH_DAYS = 28;

/** Records are sorted and filed by this text, so it must be exactly what `toISOString` writes. */
function isTimestamp(value) {
  if (typeof value !== 'string' || !TIMESTAMP.test(value)) return false;
  if (Number(value.slice(8, 10)) <= SHORTEST_MONTH_DAYS) return true;
  return new Date(value).toJSON() === value;
}

export function createNumberSchema({ min, max }) {
  return v.custom((value) => Number.isFinite(value) && value >= min && value <= max);
}

export function createIntegerSchema({ min, max }) {
  return v.custom((value) => Number.isSafeInteger(value) && value >= min && value <= max);
}

export function createTextSchema({ min, max }) {
  return v.pipe(
    v.string(),
    v.check((text) => text.trim().length >= min && [...text].length <= max),
  );
}

export const IdSchema = v.custom((value) => typeof value === 'string' && value !== '');
export const NameSchema = createTextSchema(LIMITS.nameLength);
export const TimestampSchema = v.custom(isTimestamp);
export const DateSchema = v.pipe(
  v.string(),
  v.check((date) => isTimestamp(`${date}T00:00:00.000Z`)),
);
export const CountSchema = createIntegerSchema({ min: 0, max: Infinity });
export const UnitSchema = v.picklist(UNITS);
export const ZoneSchema = v.picklist(ZONES);
export const WeightSchema = createNumberSchema(LIMITS.weight);

/** A weight that the app suggested. LIMITS bounds only what the lifter enters. */
export const SuggestedWeightSchema = createNumberSchema({ min: 0, max: Infinity });

/** The fields that a routine item shares with the copy in a session exercise. */
export const ItemSchema = v.pipe(
  v.object({
    sets: createIntegerSchema(LIMITS.sets),
    repMin: createIntegerSchema(LIMITS.targetReps),
    repMax: createIntegerSchema(LIMITS.targetReps),
    restSec: createIntegerSchema(LIMITS.restSec),
    startWeight: v.nullable(SuggestedWeightSchema),
  }),
  v.check(({ repMin, repMax }) => repMin <= repMax),
);
