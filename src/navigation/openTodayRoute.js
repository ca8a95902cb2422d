import { navigationRef } from './navigationRef';

/**
 * Shows `routeName` in the Today tab, and returns to it when it is already open. These are two
 * actions because a nested `{ screen, pop }` removes screens without the unsaved-changes guard.
 */
export function openTodayRoute(routeName) {
  navigationRef.navigate('TodayTab');
  navigationRef.navigate(routeName, undefined, { pop: true });
}
