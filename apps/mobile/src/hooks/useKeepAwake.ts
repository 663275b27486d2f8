import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useNativeUi } from './useNativeUi';

let requestCount = 0;

/**
 * Keeps the display on while `isWorking` and the screen is focused, because iOS suspends the app
 * soon after the phone locks.
 */
export function useKeepAwake(isWorking: boolean): void {
  const { setKeepAwake } = useNativeUi();
  useFocusEffect(
    useCallback(() => {
      if (!isWorking) return undefined;
      requestCount++;
      setKeepAwake(true);
      return () => {
        requestCount--;
        setKeepAwake(requestCount > 0);
      };
    }, [isWorking, setKeepAwake]),
  );
}
