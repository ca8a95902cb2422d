// The records of docs/data-model.md other than sessions.

import * as v from 'valibot';

import { EQUIPMENT, MUSCLES } from '../../constants/exercise';
import { LIMITS } from '../../constants/limits';
import { LANGUAGES, LIGHTS, PAIN_KINDS, THEMES } from '../../constants/records';
import { MAX_RATING, MAX_SCORE, RATING_NAMES } from '../../constants/rules';
import {
  CountSchema,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  ItemSchema,
  NameSchema,
  TimestampSchema,
  UnitSchema,
  ZoneSchema,
} from './valueSchemas';

const TimeSchema = v.pipe(v.string(), v.isoTime());

const GymReminderSchema = v.object({
  time: TimeSchema,
  weekdays: v.pipe(
    v.array(createIntegerSchema({ min: 0, max: 6 })),
    v.check((weekdays) => weekdays.length > 0 && new Set(weekdays).size === weekdays.length),
  ),
});

export const SettingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  defaultUnit: UnitSchema,
  theme: v.picklist(THEMES),
  checkInReminder: v.nullable(TimeSchema),
  gymReminder: v.nullable(GymReminderSchema),
  previousReminders: v.optional(
    v.object({
      checkInReminder: v.optional(TimeSchema),
      gymReminder: v.optional(GymReminderSchema),
    }),
  ),
  disclaimerAccepted: v.boolean(),
  lastExportedAt: v.nullable(TimestampSchema),
});

export const ExerciseSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  primaryMuscle: v.nullable(v.picklist(MUSCLES)),
  loadZones: v.array(ZoneSchema),
  equipment: v.picklist(EQUIPMENT),
  unit: UnitSchema,
  increment: createNumberSchema(LIMITS.increment),
  createdAt: TimestampSchema,
  note: createTextSchema(LIMITS.noteLength),
  isAssisted: v.boolean(),
  archived: v.boolean(),
  needsReview: v.boolean(),
  clearedZones: v.optional(v.array(ZoneSchema)),
  isPlaceholder: v.optional(v.boolean()),
});

export const RoutineDaySchema = v.object({
  id: IdSchema,
  name: NameSchema,
  order: CountSchema,
  items: v.array(
    v.intersect([v.object({ id: IdSchema, exerciseId: IdSchema, order: CountSchema }), ItemSchema]),
  ),
});

const RatingSchema = createIntegerSchema({ min: 1, max: MAX_RATING });

export const CheckInSchema = v.object({
  id: IdSchema,
  date: DateSchema,
  createdAt: TimestampSchema,
  ...v.entriesFromList(RATING_NAMES, RatingSchema),
  score: createIntegerSchema({ min: RATING_NAMES.length, max: MAX_SCORE }),
  light: v.picklist(LIGHTS),
  pains: v.array(v.object({ zone: ZoneSchema, kind: v.picklist(PAIN_KINDS) })),
  skipped: v.boolean(),
});
