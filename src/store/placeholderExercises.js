import { createExercise } from '../training/createExercise';
import { getReferencedExerciseIds } from '../training/exerciseEdits';
import { toIsoString } from '../utils/time';

function findMissingExerciseIds(data) {
  const referencedIds = getReferencedExerciseIds(data);
  for (const { id } of data.exercises) referencedIds.delete(id);
  return [...referencedIds];
}

/** Adds an exercise for each id that `data` refers to but lacks, so its history stays usable. */
export function addPlaceholderExercises(store, data) {
  const missingIds = findMissingExerciseIds(data);
  if (missingIds.length === 0) return data;

  const { language, defaultUnit } = data.settings;
  const placeholders = missingIds.map((id, index) => {
    const number = data.exercises.length + index + 1;
    const exercise = createExercise({
      id,
      name: store.i18n.t('storage.placeholderExercise', { lng: language, number }),
      primaryMuscle: null,
      loadZones: [],
      equipment: 'machine',
      unit: defaultUnit,
      createdAt: toIsoString(store.services.clock.now()),
    });
    return { ...exercise, isPlaceholder: true };
  });
  return { ...data, exercises: [...data.exercises, ...placeholders] };
}
