import { isWithinLimit, LIMITS } from '../constants/limits';

/** True when a set has a weight and both of its numbers are within their limits. */
export function isLoggable({ weight, reps }) {
  return (
    weight !== null &&
    isWithinLimit(weight, LIMITS.weight) &&
    isWithinLimit(reps, LIMITS.loggedReps)
  );
}
