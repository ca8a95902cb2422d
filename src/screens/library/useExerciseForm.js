import { useState } from 'react';

import { useNumberField } from '../../components/useNumberField';
import { DEFAULT_INCREMENTS, EQUIPMENT } from '../../constants/exercise';
import { LIMITS } from '../../constants/limits';
import { selectExercises, selectSettings } from '../../store/selectors';
import { useSelector } from '../../store/StoreContext';
import { getFollowingIncrement } from '../../training/exerciseEdits';
import { findByName, validateName } from '../../training/validateName';

const INCREMENT_CHOICES = [0.25, 0.5, 1, 1.25, 2, 2.5, 4, 5, 7.5, 10, 15, 20, 25, 50];

function stepIncrement(increment, direction) {
  const choice =
    direction > 0
      ? INCREMENT_CHOICES.find((other) => other > increment)
      : INCREMENT_CHOICES.findLast((other) => other < increment);
  return choice ?? increment;
}

function getInitialValues(exercise, draft, defaultUnit) {
  const source = exercise ?? draft;
  const equipment = source.equipment ?? EQUIPMENT[0];
  const unit = source.unit ?? defaultUnit;
  return {
    name: source.name ?? '',
    primaryMuscle: source.primaryMuscle ?? null,
    loadZones: source.loadZones ?? [],
    equipment,
    unit,
    increment: source.increment ?? DEFAULT_INCREMENTS[equipment][unit],
    isAssisted: source.isAssisted ?? false,
    note: source.note ?? '',
  };
}

/**
 * The state of the editor for `exercise`, or without it for a new one that starts from `draft`.
 * `submit()` shows every error and returns the name of the first invalid field, or null.
 */
export function useExerciseForm({ exercise, draft = {} }) {
  const { defaultUnit } = useSelector(selectSettings);
  const otherExercises = useSelector(selectExercises).filter(({ id }) => id !== exercise?.id);
  const [initialValues] = useState(() => getInitialValues(exercise, draft, defaultUnit));
  const [enteredValues, setEnteredValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const incrementField = useNumberField({
    initialValue: initialValues.increment,
    limit: LIMITS.increment,
    getSteppedValue: stepIncrement,
  });
  const values = { ...enteredValues, increment: incrementField.value };

  const nameError = validateName(values.name, otherExercises);
  const namesake = findByName(otherExercises, values.name);
  // An imported exercise can be saved with its muscle still unknown, and then keeps `needsReview`.
  const isMuscleMissing = values.primaryMuscle === null && !exercise?.needsReview;

  function updateValues(changes) {
    setEnteredValues({ ...enteredValues, ...changes });
    if (!changes.equipment && !changes.unit) return;
    // Returning to the saved equipment and unit brings the saved increment back.
    const { equipment, unit } = { ...values, ...changes };
    const source = unit === values.unit && incrementField.isValid ? values : initialValues;
    incrementField.setValue(getFollowingIncrement(source, { equipment, unit }));
  }

  function submitForm() {
    setIsSubmitted(true);
    const isIncrementValid = incrementField.validate();
    if (nameError) return 'name';
    if (isMuscleMissing) return 'primaryMuscle';
    return isIncrementValid ? null : 'increment';
  }

  return {
    values,
    incrementField,
    nameError: isSubmitted || nameError === 'tooLong' ? nameError : null,
    archivedNamesake: namesake?.archived ? namesake : null,
    isMuscleErrorVisible: isSubmitted && isMuscleMissing,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    update: updateValues,
    submit: submitForm,
  };
}
