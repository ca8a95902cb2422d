import * as v from 'valibot';

import { CountSchema, SuggestedWeightSchema, UnitSchema, ZoneSchema } from './valueSchemas';

const RED_CHANGES = ['setsAndLoad', 'setsAndAssistance', 'sets', 'load', 'assistance', 'none'];
const JUMP_PARAM_NAMES = ['repMin', 'repMax', 'weight', 'jumpWeight', 'unit'];

/** Each reason code, with the params that its message needs. */
export const REASON_PARAM_NAMES = {
  chooseWeight: ['repMin'],
  firstTime: ['repMin'],
  extraRep: [],
  repeat: [],
  reachTop: ['repMax'],
  weightRestored: [],
  jump: JUMP_PARAM_NAMES,
  jumpAccepted: JUMP_PARAM_NAMES,
  jumpKept: JUMP_PARAM_NAMES,
  jumpWithheld: ['repMax'],
  noAssistanceLeft: ['repMax'],
  weightLimit: ['repMax'],
  red: ['change'],
  redJumpWaits: ['change'],
  redChooseWeight: ['change', 'repMin'],
  setAside: ['zones'],
  trainLight: ['zones'],
};

const ParamsSchema = v.partial(
  v.object({
    repMin: CountSchema,
    repMax: CountSchema,
    weight: SuggestedWeightSchema,
    jumpWeight: SuggestedWeightSchema,
    unit: UnitSchema,
    hasMixedWeights: v.boolean(),
    change: v.picklist(RED_CHANGES),
    zones: v.array(ZoneSchema),
  }),
);

export const ReasonSchema = v.pipe(
  v.object({ code: v.picklist(Object.keys(REASON_PARAM_NAMES)), params: ParamsSchema }),
  v.check(({ code, params }) => REASON_PARAM_NAMES[code].every((name) => name in params)),
);
