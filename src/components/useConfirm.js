import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which opens a
 * dialog and resolves to true when it is confirmed and to false when it is cancelled.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
