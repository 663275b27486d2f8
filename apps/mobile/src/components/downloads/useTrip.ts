import type { Trip } from '@linnet/core/transfers';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { createScreenAction } from '../../navigation/screenActions';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';

export function useTrip(): UseQueryResult<Trip | null> {
  return useCoreQuery({ key: ['trip'], topics: ['downloads'], load: useCore().trips.getTrip });
}

/** Shows a toast, on whichever screen is open, when the last song of the trip has been verified. */
export function useTripReadyToast(): void {
  const isVerified = useTrip().data?.isVerified;
  const wasVerified = useRef(isVerified);
  useEffect(() => {
    if (isVerified && wasVerified.current === false)
      showToast('Your trip is on this phone', { action: createScreenAction('View', 'Trip') });
    wasVerified.current = isVerified;
  }, [isVerified]);
}
