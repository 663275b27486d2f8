import type { SourceLocation } from '@linnet/core/sources';
import { StackActions, useNavigation } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

/** Returns a function that goes back to a directory if it is open, and otherwise pushes it. */
export function useOpenDirectory(serverId: string): (directory: SourceLocation) => void {
  const navigation = useNavigation();
  return ({ path, documentId }) => {
    const params = { serverId, path, documentId };
    const routes = navigation.getState()?.routes ?? [];
    const routeIndex = routes.findIndex((route) => shallow<unknown>(route.params, params));
    const popCount = routes.length - 1 - routeIndex;
    if (routeIndex === -1) navigation.dispatch(StackActions.push('RemoteBrowser', params));
    else if (popCount > 0) navigation.dispatch(StackActions.pop(popCount));
  };
}
