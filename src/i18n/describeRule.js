import {
  GREEN_EXTRA_REPS,
  RED_SET_REDUCTION,
  RED_WEIGHT_REDUCTION_PERCENT,
  REPS_IN_RESERVE,
  TRAIN_LIGHT_PERCENT,
} from '../constants/rules';

const RULE_PARAMS = {
  extraReps: GREEN_EXTRA_REPS,
  setReduction: RED_SET_REDUCTION,
  redPercent: RED_WEIGHT_REDUCTION_PERCENT,
  lightPercent: TRAIN_LIGHT_PERCENT,
  reserveMin: REPS_IN_RESERVE.min,
  reserveMax: REPS_IN_RESERVE.max,
};

/** Returns the keys of the sentences under `rules.applied` that explain `reason`. */
function getSentenceKeys({ code, params }, exercise) {
  const jumpKey = exercise.isAssisted ? 'jumpAssisted' : 'jump';
  switch (code) {
    case 'red':
      return [`red.${params.change}`, 'baselineKept'];
    case 'redJumpWaits':
      return [`red.${params.change}`, 'jumpWaits'];
    case 'jump':
    case 'jumpAccepted':
      return [jumpKey];
    case 'setAside':
      return ['setAside', 'trainLight'];
    case 'trainLight':
      return ['trainLight', 'baselineKept'];
    default:
      return [code];
  }
}

/** States the rule behind a plan's `reason` in full sentences, with the numbers of `item`. */
export function describeRule(reason, { exercise, item }, { t, format }) {
  const params = {
    ...RULE_PARAMS,
    repMin: item.repMin,
    repMax: item.repMax,
    increment: format.formatWeight(exercise.increment, exercise.unit),
  };
  return getSentenceKeys(reason, exercise)
    .map((key) => t(`rules.applied.${key}`, params))
    .join(' ');
}
