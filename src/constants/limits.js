/** Inclusive bounds on what the lifter can enter or import. */
export const LIMITS = {
  nameLength: { min: 1, max: 60 },
  noteLength: { min: 0, max: 200 },
  sets: { min: 1, max: 10 },
  targetReps: { min: 1, max: 50 },
  loggedReps: { min: 1, max: 500 },
  restSec: { min: 15, max: 600 },
  weight: { min: 0, max: 1000 },
  increment: { min: 0.25, max: 50 },
};

export function isWithinLimit(value, limit) {
  return value >= limit.min && value <= limit.max;
}

export function clampToLimit(value, limit) {
  return Math.min(limit.max, Math.max(limit.min, value));
}
