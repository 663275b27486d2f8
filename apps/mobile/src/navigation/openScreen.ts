import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import { closeAllOverlays } from '../stores/overlayStore';
import type { StackParams } from './routes';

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
