/** "22.5 kg × 10". It omits the word "assistance", which does not fit a large figure. */
export function formatTopSet(topSet, exercise, format) {
  if (!exercise.isAssisted || topSet.weight === 0) return format.formatSet(topSet, exercise);
  return `${format.formatWeight(topSet.weight, topSet.unit)} × ${topSet.reps}`;
}
