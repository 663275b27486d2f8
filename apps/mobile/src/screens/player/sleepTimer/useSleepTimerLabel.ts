import { useCallback, useSyncExternalStore } from 'react';
import { formatClockTime } from '../../../messages/formatValues';
import { usePlayback } from '../../../stores/usePlayback';
import { useSettings } from '../../../stores/useSettings';

/** Shorter than a second, so that timer drift never skips a number. */
const POLL_INTERVAL_MS = 250;

function formatCountdown(sleepEndsAt: string): string {
  const remainingSeconds = Math.ceil((Date.parse(sleepEndsAt) - Date.now()) / 1000);
  return remainingSeconds > 0 ? formatClockTime(remainingSeconds * 1000) : 'Fading out';
}

/** Returns "14:59", "Fading out", "Chapter end" or "End of track"; null when no timer is set. */
export function useSleepTimerLabel(): string | null {
  const sleepEndsAt = useSettings((settings) => settings.sleepEndsAt);
  const isEndOfTrack = useSettings((settings) => settings.sleepEndOfTrack);
  const isEndOfChapter = usePlayback((state) => state.sleepsAtChapterEnd);
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const timer = sleepEndsAt === null ? undefined : setInterval(onTick, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [sleepEndsAt],
  );
  const countdown = useSyncExternalStore(subscribeToClock, () =>
    sleepEndsAt === null ? null : formatCountdown(sleepEndsAt),
  );
  if (isEndOfChapter) return 'Chapter end';
  return isEndOfTrack ? 'End of track' : countdown;
}
