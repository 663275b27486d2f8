import { useEffect, useState } from 'react';
import { usePlayback } from '../../stores/usePlayback';

/** A local file buffers for less than this, so a track change shows no flicker. */
const BUFFERING_DELAY_MS = 400;

/** Returns what playback is waiting for, or null when it is not waiting noticeably. */
export function useLoadingLabel(): string | null {
  const status = usePlayback((state) => state.status);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (status !== 'buffering') return;
    const timer = setTimeout(() => setHasDelayElapsed(true), BUFFERING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [status]);

  if (status === 'reconnecting') return 'Reconnecting…';
  return hasDelayElapsed ? 'Buffering…' : null;
}
