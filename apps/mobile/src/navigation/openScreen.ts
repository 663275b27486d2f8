import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import { closeAllOverlays } from '../stores/overlayStore';
import { getTabRouteName, type StackParams, type TabName } from './routes';

export const navigationRef = createNavigationContainerRef<StackParams>();

export function isScreenShown<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === name && shallow<unknown>(route.params, params);
}

/**
 * Closes all overlays and pushes a screen, unless it is already shown. `navigate` would replace
 * one artist with another in place, so Back could not return to the first.
 */
export function openScreen<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
): void {
  closeAllOverlays();
  if (!isScreenShown(name, params)) navigationRef.dispatch(StackActions.push(name, params));
}

/** Closes all overlays and shows the first screen of the tab `name`. */
export function showTab(name: TabName): void {
  closeAllOverlays();
  navigationRef.dispatch(
    CommonActions.navigate(getTabRouteName(name), { screen: name, pop: true }),
  );
}
