import { NavigationContext } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { ConfirmContext } from './useConfirm';

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const resolveRef = useRef(null);

  const confirm = useCallback((options, navigation) => {
    // A request that is still open resolves as cancelled.
    resolveRef.current?.(false);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
      setRequest({ options, navigation, resolve });
    });
  }, []);

  function handleAnswer(isConfirmed) {
    // One blur event can both cancel this request and open the next one.
    setRequest((latestRequest) => (latestRequest === request ? null : latestRequest));
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <NavigationContext value={request.navigation}>
          <ConfirmDialog {...request.options} onAnswer={handleAnswer} />
        </NavigationContext>
      )}
    </ConfirmContext>
  );
}
