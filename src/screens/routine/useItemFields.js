import { useState } from 'react';

import { useNumberField } from '../../components/useNumberField';
import { LIMITS } from '../../constants/limits';
import { DEFAULT_ITEM } from '../../constants/records';
import { REST_ADJUSTMENT_SEC } from '../../constants/rules';
import { stepExerciseWeight } from '../../training/plates';
import { isChangedBy } from '../../training/routineEdits';
import { convertToExerciseUnit } from '../../training/weights';

function stepRest(restSec, direction) {
  // A field that is still empty steps from 0.
  if (restSec === 0) return DEFAULT_ITEM.restSec;
  const roundStepCount = direction > 0 ? Math.floor : Math.ceil;
  return (roundStepCount(restSec / REST_ADJUSTMENT_SEC) + direction) * REST_ADJUSTMENT_SEC;
}

function stepSets(sets, direction) {
  return sets === 0 ? DEFAULT_ITEM.sets : Math.round(sets) + direction;
}

/** The sets and rest fields, which the item editor and the bulk edit share. */
export function useSetsAndRestFields({ sets, restSec }, { isOptional = false } = {}) {
  const options = { isInteger: true, isOptional };
  return {
    sets: useNumberField({
      ...options,
      initialValue: sets,
      limit: LIMITS.sets,
      getSteppedValue: stepSets,
    }),
    restSec: useNumberField({
      ...options,
      initialValue: restSec,
      limit: LIMITS.restSec,
      getSteppedValue: stepRest,
    }),
  };
}

function useStartWeightField(item, exercise) {
  const field = useNumberField({
    initialValue: item.startWeight,
    limit: LIMITS.weight,
    isOptional: true,
    getSteppedValue: (weight, direction) => stepExerciseWeight(weight, exercise, direction),
  });

  // The exercise editor can change the unit while this form is open beneath it.
  const [unit, setUnit] = useState(exercise.unit);
  if (unit !== exercise.unit) {
    setUnit(exercise.unit);
    if (field.value !== null)
      field.setValue(convertToExerciseUnit({ weight: field.value, unit }, exercise));
  }
  return field;
}

/** The item editor's state. `submit()` shows every error and names the first invalid field, or null. */
export function useItemFields(item, exercise) {
  const repOptions = { limit: LIMITS.targetReps, isInteger: true };
  const fields = {
    ...useSetsAndRestFields(item),
    repMin: useNumberField({ ...repOptions, initialValue: item.repMin }),
    repMax: useNumberField({ ...repOptions, initialValue: item.repMax }),
    startWeight: useStartWeightField(item, exercise),
  };
  const { repMin, repMax } = fields;
  const values = Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, field.value]),
  );
  const isRangeInverted = repMin.isValid && repMax.isValid && repMax.value < repMin.value;
  const isValid = !isRangeInverted && Object.values(fields).every((field) => field.isValid);

  function submitForm() {
    Object.values(fields).forEach((field) => field.validate());
    const invalidName = Object.keys(fields).find((name) => !fields[name].isValid);
    return invalidName ?? (isRangeInverted ? 'repMax' : null);
  }

  return {
    fields,
    values,
    isRangeInverted,
    isDirty: !isValid || isChangedBy(item, values),
    submit: submitForm,
  };
}
