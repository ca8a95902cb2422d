// The three flat collections that hold sessions. docs/data-model.md describes their fields.

import * as v from 'valibot';

import { LIMITS } from '../../constants/limits';
import {
  FEELS,
  SESSION_EXERCISE_STATUSES,
  SESSION_SOURCES,
  SESSION_STATES,
  SET_KINDS,
} from '../../constants/records';
import { ReasonSchema } from './reasonSchema';
import {
  CountSchema,
  createIntegerSchema,
  DateSchema,
  IdSchema,
  ItemSchema,
  SuggestedWeightSchema,
  TimestampSchema,
  UnitSchema,
  WeightSchema,
} from './valueSchemas';

const RestSchema = v.object({
  sessionExerciseId: IdSchema,
  startedAt: TimestampSchema,
  endsAt: TimestampSchema,
});

export const SessionSchema = v.object({
  id: IdSchema,
  routineDayId: v.nullable(IdSchema),
  checkInId: v.nullable(IdSchema),
  dayName: v.string(),
  date: DateSchema,
  startedAt: TimestampSchema,
  endedAt: v.nullable(TimestampSchema),
  state: v.picklist(SESSION_STATES),
  source: v.picklist(SESSION_SOURCES),
  feel: v.nullable(v.picklist(FEELS)),
  isDateOnly: v.optional(v.boolean()),
  isSaveOfferDismissed: v.optional(v.boolean()),
  rest: v.nullish(RestSchema),
  currentSessionExerciseId: v.optional(IdSchema),
});

export const SessionExerciseSchema = v.object({
  id: IdSchema,
  sessionId: IdSchema,
  exerciseId: IdSchema,
  order: CountSchema,
  routineItemId: v.nullable(IdSchema),
  substitutedFromId: v.nullable(IdSchema),
  status: v.picklist(SESSION_EXERCISE_STATUSES),
  item: v.nullable(ItemSchema),
  plannedSets: v.nullable(CountSchema),
  targetReps: v.nullable(CountSchema),
  suggestedWeight: v.nullable(SuggestedWeightSchema),
  suggestedUnit: v.optional(UnitSchema),
  reason: v.nullable(ReasonSchema),
  jumpOffered: v.boolean(),
  jumpAccepted: v.boolean(),
  isReduced: v.boolean(),
  startedAt: v.nullable(TimestampSchema),
  endedAt: v.nullable(TimestampSchema),
});

const TargetSchema = v.object({ weight: v.nullable(SuggestedWeightSchema), reps: CountSchema });

const RowSchema = v.object({
  ...TargetSchema.entries,
  id: IdSchema,
  kind: v.picklist(SET_KINDS),
  unit: UnitSchema,
  targetIndex: v.nullable(CountSchema),
});

export const ActiveSessionExerciseSchema = v.object({
  ...SessionExerciseSchema.entries,
  item: ItemSchema,
  plannedSets: CountSchema,
  reason: ReasonSchema,
  rows: v.array(RowSchema),
  targets: v.pipe(v.array(TargetSchema), v.nonEmpty()),
  isJumpAnswered: v.boolean(),
});

export const SetLogSchema = v.object({
  id: IdSchema,
  sessionExerciseId: IdSchema,
  index: CountSchema,
  weight: WeightSchema,
  reps: createIntegerSchema(LIMITS.loggedReps),
  unit: UnitSchema,
  kind: v.picklist(SET_KINDS),
  confirmedAt: v.nullable(TimestampSchema),
  isExtra: v.optional(v.boolean()),
});
