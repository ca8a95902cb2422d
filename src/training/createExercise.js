import { DEFAULT_INCREMENTS } from '../constants/exercise';

/** Returns a complete Exercise record. The increment defaults by equipment and unit. */
export function createExercise({
  id,
  name,
  primaryMuscle,
  loadZones,
  equipment,
  unit,
  createdAt,
  increment = DEFAULT_INCREMENTS[equipment][unit],
  isAssisted = false,
  note = '',
}) {
  return {
    id,
    name,
    primaryMuscle,
    loadZones,
    equipment,
    unit,
    increment,
    createdAt,
    note,
    isAssisted,
    archived: false,
    needsReview: primaryMuscle === null,
  };
}
