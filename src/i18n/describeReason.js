const JUMP_CODES = ['jump', 'jumpAccepted', 'jumpKept'];

function getMessageName({ code, params }, exercise) {
  if (!JUMP_CODES.includes(code)) return code;
  if (code === 'jump' && params.hasMixedWeights) {
    return exercise.isAssisted ? 'variant.jumpMixedAssisted' : 'variant.jumpMixed';
  }
  if (exercise.isAssisted) return `variant.${code}Assisted`;
  return params.weight === 0 ? `variant.${code}Unloaded` : code;
}

/** "Lower back, Knee" */
export function describeZones(zones, t) {
  return zones.map((zone) => t(`common.zone.${zone}`)).join(', ');
}

/** Renders a plan's `{ code, params }` as its one-line reason in the current language. */
export function describeReason(reason, exercise, { t, format }) {
  const { weight, unit, change, zones } = reason.params;
  return t(`reason.${getMessageName(reason, exercise)}`, {
    ...reason.params,
    weight: unit && format.formatLoad(weight, exercise, unit),
    change: change && t(`reason.change.${change}`),
    zones: zones && describeZones(zones, t),
  });
}

/** "Jump to 62.5 kg", for a reason with the code 'jump'. */
export function describeJumpOffer({ params }, exercise, { t, format }) {
  if (params.jumpWeight === 0) return t('reason.offer.unassisted');
  const weight = format.formatLoad(params.jumpWeight, exercise, params.unit);
  return t(exercise.isAssisted ? 'reason.offer.assisted' : 'reason.offer.load', { weight });
}
