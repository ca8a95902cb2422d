import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen. It is ready whenever NavigationEffects is mounted. */
export const navigationRef = createNavigationContainerRef();
