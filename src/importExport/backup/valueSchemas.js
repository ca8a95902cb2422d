import * as v from 'valibot';

import { UNITS, ZONES } from '../../constants/exercise';
import { LIMITS } from '../../constants/limits';
import { toIsoString } from '../../utils/time';

const TIMESTAMP_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

/** Records are sorted and filed by this text, so it must be exactly what `toISOString` writes. */
function isTimestamp(text) {
  const time = Date.parse(text);
  return text.length === TIMESTAMP_LENGTH && !Number.isNaN(time) && toIsoString(time) === text;
}

export function createNumberSchema({ min, max }) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema({ min, max }) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export function createTextSchema({ min, max }) {
  return v.pipe(
    v.string(),
    v.check((text) => text.trim().length >= min && [...text].length <= max),
  );
}

export const IdSchema = v.pipe(v.string(), v.nonEmpty());
export const NameSchema = createTextSchema(LIMITS.nameLength);
export const TimestampSchema = v.pipe(v.string(), v.check(isTimestamp));
export const DateSchema = v.pipe(
  v.string(),
  v.check((date) => isTimestamp(`${date}T00:00:00.000Z`)),
);
export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const UnitSchema = v.picklist(UNITS);
export const ZoneSchema = v.picklist(ZONES);
export const WeightSchema = createNumberSchema(LIMITS.weight);

/** A weight that the app suggested. LIMITS bounds only what the lifter enters. */
export const SuggestedWeightSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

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
