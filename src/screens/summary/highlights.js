/** How each highlight type of `getSessionHighlights` looks. A green one is progress earned. */
export const HIGHLIGHT_APPEARANCE = {
  jumpTaken: { icon: 'trophy', tone: 'green', isCelebrated: true },
  jumpEarned: { icon: 'arrow-up', tone: 'green', isCelebrated: true },
  weightRecord: { icon: 'medal', tone: 'green' },
  repRecord: { icon: 'medal', tone: 'green' },
  repsGained: { icon: 'trending-up', tone: 'green' },
  firstPerformance: { icon: 'flag', tone: 'action' },
  jumpWaiting: { icon: 'hourglass', tone: 'action' },
  jumpWithheld: { icon: 'pause', tone: 'action' },
  baselineKept: { icon: 'shield-checkmark', tone: 'action' },
};

const TYPES_BY_RANK = Object.keys(HIGHLIGHT_APPEARANCE);

/** These read differently for an assisted exercise, whose weight falls as it gets harder. */
const LOAD_CHANGE_TYPES = ['jumpTaken', 'jumpEarned', 'jumpWaiting', 'weightRecord'];

/** Returns the type among `highlights` that comes first in HIGHLIGHT_APPEARANCE, or undefined. */
export function getLeadingType(highlights) {
  return TYPES_BY_RANK.find((type) => highlights.some((highlight) => highlight.type === type));
}

function getMessageName({ type, isRecord }, weight, exercise) {
  if (exercise.isAssisted && LOAD_CHANGE_TYPES.includes(type)) {
    return weight === 0 ? `${type}Unassisted` : `${type}Assisted`;
  }
  return isRecord ? `${type}Record` : type;
}

export function describeHighlight(highlight, exercise, { t, format }) {
  const { set, rows, repCount } = highlight;
  const { weight, unit } = set ?? highlight;
  return t(`summary.highlight.${getMessageName(highlight, weight, exercise)}`, {
    count: repCount,
    weight: unit && format.formatLoad(weight, exercise, unit),
    set: set && format.formatSet(set, exercise),
    plan: rows && format.formatPlan(rows, exercise),
  });
}
