import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which opens a
 * dialog and resolves to true when it is confirmed and to false when it is cancelled.
 * Leaving the caller's screen cancels it.
 */
export function useConfirm() {
  const confirm = useContext(ConfirmContext);
  const navigation = useContext(NavigationContext);
  return useCallback((options) => confirm(options, navigation), [confirm, navigation]);
}
