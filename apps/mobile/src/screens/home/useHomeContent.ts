import { getHomeContentKey, type HomeContent } from '@linnet/core/home';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';

/** Changes with what can play, and when the app returns to the foreground on another day. */
export function useHomeContentKey(): string {
  const { availability, services } = useCore();
  const subscribeToInputs = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        availability.subscribe(onChange),
        services.appLifecycle.subscribe(onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [availability, services],
  );
  return useSyncExternalStore(subscribeToInputs, () => getHomeContentKey(availability.getState()));
}

export function useHomeContent(): UseQueryResult<HomeContent> {
  return useCoreQuery({
    key: ['home', useHomeContentKey()],
    topics: ['tracks', 'history', 'stations'],
    load: useCore().home.getContent,
    // Home stays mounted, and would otherwise reload after each batch of a scan.
    isPaused: !useIsFocused(),
  });
}
