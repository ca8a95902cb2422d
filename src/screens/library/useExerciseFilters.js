import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNextFrameValue } from '../../components/useNextFrameValue';
import { filterOptions } from '../../training/exerciseOptions';
import { describeOption } from './describeOption';

/** The search text and filters of an exercise list. `applyFilters(options)` returns the matches. */
export function useExerciseFilters({ query = '', muscle = null } = {}) {
  const { t } = useTranslation();
  const [values, setValues] = useState({ query, muscle, equipment: null });
  const deferredValues = useNextFrameValue(values, values);
  const applyFilters = useCallback(
    (options) => filterOptions(options, deferredValues, (option) => describeOption(t, option)),
    [deferredValues, t],
  );
  return {
    ...values,
    hasChipFilter: values.muscle !== null || values.equipment !== null,
    applyFilters,
    update: (changes) => setValues((current) => ({ ...current, ...changes })),
  };
}
