/** "Chest · Barbell" */
export function describeOption(t, { primaryMuscle, equipment }) {
  return [primaryMuscle && t(`common.muscle.${primaryMuscle}`), t(`common.equipment.${equipment}`)]
    .filter(Boolean)
    .join(' · ');
}
