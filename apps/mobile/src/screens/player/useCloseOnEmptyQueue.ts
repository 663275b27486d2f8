import { useEffect } from 'react';
import { useOverlay } from '../../components/ui/useOverlay';
import { usePlayback } from '../../stores/usePlayback';

/** Closes the overlay that contains the calling component when the queue becomes empty. */
export function useCloseOnEmptyQueue(): void {
  const { close } = useOverlay();
  const isQueueEmpty = usePlayback((state) => state.currentItem === null);
  useEffect(() => {
    if (isQueueEmpty) close();
  }, [isQueueEmpty, close]);
}
