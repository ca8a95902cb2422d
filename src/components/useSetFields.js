import { LIMITS } from '../constants/limits';
import { stepExerciseWeight } from '../training/plates';
import { useNumberField } from './useNumberField';

/**
 * Holds the typed weight and reps of `set`, a `{ weight, reps, unit }` of `exercise`, for SetFields.
 * `onChange` gets each valid `{ weight }` or `{ reps }`. `readValues()` returns `{ weight, reps }`,
 * or shows the errors and returns null.
 */
export function useSetFields({ set, exercise, onChange }) {
  const weightField = useNumberField({
    initialValue: set.weight,
    limit: LIMITS.weight,
    getSteppedValue: (weight, direction) => stepExerciseWeight(weight, exercise, direction),
    onChange: (weight) => onChange?.({ weight }),
  });
  const repsField = useNumberField({
    initialValue: set.reps,
    limit: LIMITS.loggedReps,
    isInteger: true,
    onChange: (reps) => onChange?.({ reps }),
  });

  function readValues() {
    const isValid = [weightField.validate(), repsField.validate()].every(Boolean);
    return isValid ? { weight: weightField.value, reps: repsField.value } : null;
  }

  const isDirty = weightField.value !== set.weight || repsField.value !== set.reps;
  return { isDirty, exercise, unit: set.unit, weightField, repsField, readValues };
}
