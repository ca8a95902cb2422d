/** True when the lifter moves their own body, so the weight is an added load or assistance. */
export function isBodyweightBased(exercise) {
  return exercise.isAssisted || exercise.equipment === 'bodyweight';
}
