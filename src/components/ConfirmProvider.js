import { useCallback, useRef, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { ConfirmContext } from './useConfirm';

export function ConfirmProvider({ children }) {
  const [options, setOptions] = useState(null);
  const resolveRef = useRef(null);

  const confirm = useCallback((nextOptions) => {
    // A request that is still open resolves as cancelled.
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed) {
    setOptions(null);
    resolveRef.current(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && <ConfirmDialog {...options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
