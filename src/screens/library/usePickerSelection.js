import { useCallback, useState } from 'react';

/**
 * The selection of the picker: option keys in the order of their taps. The exercise editor adds to
 * it through the route param `createdExerciseId`.
 */
export function usePickerSelection(createdExerciseId) {
  const [selectedKeys, setSelectedKeys] = useState([]);
  const [lastCreatedId, setLastCreatedId] = useState(createdExerciseId);
  if (createdExerciseId !== lastCreatedId) {
    setLastCreatedId(createdExerciseId);
    setSelectedKeys([...selectedKeys, createdExerciseId]);
  }

  const toggleOption = useCallback(({ key }) => {
    setSelectedKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );
  }, []);

  return { selectedKeys, toggleOption };
}
