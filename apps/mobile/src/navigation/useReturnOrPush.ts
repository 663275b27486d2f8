import { StackActions, useNavigation } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import type { StackParams } from './routes';

/** Returns a function that goes back to the screen with `params` if it is open, and otherwise pushes it. */
export function useReturnOrPush<Name extends keyof StackParams>(
  name: Name,
): (params: StackParams[Name]) => void {
  const navigation = useNavigation();

  return (params) => {
    const routes = navigation.getState()?.routes ?? [];
    const routeIndex = routes.findIndex(
      (route) => route.name === name && shallow<unknown>(route.params, params),
    );
    const popCount = routes.length - 1 - routeIndex;
    if (routeIndex === -1) navigation.dispatch(StackActions.push(name, params));
    else if (popCount > 0) navigation.dispatch(StackActions.pop(popCount));
  };
}
