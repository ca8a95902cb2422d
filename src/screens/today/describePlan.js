const FIRST_TIME_CODES = ['firstTime', 'chooseWeight'];
const JUMP_CODES = ['jump', 'jumpAccepted'];
const PAIN_CODES = ['setAside', 'trainLight'];

function getRedMessageName(reasons) {
  const changes = new Set(reasons.map(({ params }) => params.change ?? 'none'));
  return changes.size === 1 ? `red.${[...changes][0]}` : 'red.mixed';
}

function getMessageName(light, reasons, jumpCount) {
  if (reasons.length === 0) return 'allSetAside';
  if (light === 'red') return getRedMessageName(reasons);
  const hasExtraRep = reasons.some(({ code }) => code === 'extraRep');
  if (jumpCount > 0) return hasExtraRep ? 'repsAndJumps' : 'jumps';
  if (hasExtraRep) return 'extraReps';
  if (reasons.every(({ code }) => FIRST_TIME_CODES.includes(code))) return 'firstTime';
  return light === 'green' ? 'followNumbers' : 'usual';
}

/** Sums up a day in one sentence that claims only what the `reasons` of its exercises say. */
export function describePlan(light, reasons, t) {
  const trainedReasons = reasons.filter(({ code }) => !PAIN_CODES.includes(code));
  const count = reasons.filter(({ code }) => JUMP_CODES.includes(code)).length;
  return t(`today.plan.${getMessageName(light, trainedReasons, count)}`, { count });
}
