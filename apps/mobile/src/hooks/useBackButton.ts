import { useEffect, useEffectEvent } from 'react';
import { useNativeUi } from './useNativeUi';

/** Handles Android's Back button while the component is mounted, ahead of older components. */
export function useBackButton(onBack: () => void): void {
  const { subscribeToBackButton } = useNativeUi();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => subscribeToBackButton(() => handleBack()), [subscribeToBackButton]);
}
