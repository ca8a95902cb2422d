import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';

import { OverlayHostContext } from './OverlayHost';
import { ConfirmContext } from './useConfirm';

/** Renders `children` in the OverlayHost, with the contexts that are provided below the host. */
export function Portal({ children }) {
  const id = useId();
  const { setOverlay, removeOverlay } = useContext(OverlayHostContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const confirm = useContext(ConfirmContext);

  useLayoutEffect(() => {
    setOverlay(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ConfirmContext value={confirm}>{children}</ConfirmContext>
        </NavigationRouteContext>
      </NavigationContext>,
    );
  }, [id, setOverlay, navigation, route, confirm, children]);

  useLayoutEffect(() => () => removeOverlay(id), [id, removeOverlay]);

  return null;
}
