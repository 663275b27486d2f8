import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';
import type { StackParams } from '../navigation/routes';
import { closeAllOverlays } from '../stores/overlayStore';

type OpenDetailScreen = <Name extends 'Album' | 'Artist' | 'Playlist'>(
  name: Name,
  params: StackParams[Name],
) => void;

/**
 * Returns a function that closes all overlays and pushes a screen, unless it is already shown.
 * `navigate` would replace one artist with another in place, so Back could not return to the first.
 */
export function useOpenDetailScreen(): OpenDetailScreen {
  const navigation = use(NavigationContainerRefContext);
  return (name, params) => {
    closeAllOverlays();
    const route = navigation?.getCurrentRoute();
    const isShown = route?.name === name && JSON.stringify(route.params) === JSON.stringify(params);
    if (!isShown) navigation?.dispatch(StackActions.push(name, params));
  };
}
