import {
  ABANDON_AFTER_HOURS,
  GREEN_EXTRA_REPS,
  LATE_FINISH_MINUTES,
  MAX_RATING,
  RECURRING_PAIN_DAY_COUNT,
  RECURRING_PAIN_WINDOW_DAYS,
  RED_SET_REDUCTION,
  RED_WEIGHT_REDUCTION_PERCENT,
  REPS_IN_RESERVE,
  TRAIN_LIGHT_PERCENT,
} from '../constants/rules';

/** The engine's thresholds, under the names that the messages of `rules` use. */
export const RULE_PARAMS = {
  maxRating: MAX_RATING,
  extraReps: GREEN_EXTRA_REPS,
  setReduction: RED_SET_REDUCTION,
  redPercent: RED_WEIGHT_REDUCTION_PERCENT,
  lightPercent: TRAIN_LIGHT_PERCENT,
  reserveMin: REPS_IN_RESERVE.min,
  reserveMax: REPS_IN_RESERVE.max,
  painDayCount: RECURRING_PAIN_DAY_COUNT,
  painWindowDays: RECURRING_PAIN_WINDOW_DAYS,
  abandonHours: ABANDON_AFTER_HOURS,
  lateMinutes: LATE_FINISH_MINUTES,
};

/** Returns the keys of the sentences under `rules.applied` that explain `reason`. */
function getSentenceKeys({ code, params }, exercise) {
  const jumpKey = exercise.isAssisted ? 'jumpAssisted' : 'jump';
  switch (code) {
    case 'red':
      return [`red.${params.change}`, 'baselineKept'];
    case 'redJumpWaits':
      return [`red.${params.change}`, 'jumpWaits'];
    case 'redChooseWeight':
      return ['red.firstTime', 'chooseWeight'];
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
