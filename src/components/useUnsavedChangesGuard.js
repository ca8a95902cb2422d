import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before the screen is left while `isDirty`. Returns `disableGuard()`, to call after a save
 * and before navigating away.
 */
export function useUnsavedChangesGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
