import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Navigates from outside a screen, such as a toast action or a confirmed queue entry. */
export function navigateTo(routeName, params) {
  if (navigationRef.isReady()) navigationRef.navigate(routeName, params);
}
