import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen. It is ready whenever NavigationEffects is mounted. */
export const navigationRef = createNavigationContainerRef();

/**
 * Shows `routeName` in the tab `tabName`, and returns to it when it is already open. A mounted tab takes
 * two actions, because a nested `{ screen, pop }` removes screens without the unsaved-changes guard.
 */
export function openInTab(tabName, routeName, params) {
  const isTabMounted = navigationRef
    .getRootState()
    .routes.some(({ name, state }) => name === tabName && state);
  if (!isTabMounted) {
    navigationRef.navigate(tabName, { screen: routeName, params, initial: false });
    return;
  }
  navigationRef.navigate(tabName);
  navigationRef.navigate(routeName, params, { pop: true });
}
