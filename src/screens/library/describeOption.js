import { joinDetails } from '../../utils/text';

/** "Chest · Barbell" */
export function describeOption(t, { primaryMuscle, equipment }) {
  return joinDetails([
    primaryMuscle && t(`common.muscle.${primaryMuscle}`),
    t(`common.equipment.${equipment}`),
  ]);
}
