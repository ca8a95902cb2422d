/** Names what the weight of `exercise` is: 'external', 'added' to the body, or 'assistance'. */
export function getLoadKind({ isAssisted, equipment }) {
  if (isAssisted) return 'assistance';
  return equipment === 'bodyweight' ? 'added' : 'external';
}

/** True when the lifter moves their own body, so the weight is an added load or assistance. */
export function isBodyweightBased(exercise) {
  return getLoadKind(exercise) !== 'external';
}

/** Returns the hardest weight among `rows`. With assistance, less is harder. */
export function getTopWeight(rows, exercise) {
  const weights = rows.map((row) => row.weight);
  return exercise.isAssisted ? Math.min(...weights) : Math.max(...weights);
}
