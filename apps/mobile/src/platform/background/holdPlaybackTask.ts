import type { Core } from '@linnet/core';
import { isPlayRequested } from '@linnet/core/playback';

/** Lets the timers that save the queue and the position run after a pause, a skip or a seek. */
export const RELEASE_DELAY_MS = 5000;

/**
 * Holds a background task while audio is expected, because on Android the sleep timer and
 * reconnection need its timers, and decoding needs its wake lock.
 */
export function holdPlaybackTask({ playback, services }: Core): void {
  let endTask: (() => void) | null = null;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function releaseTask(): void {
    endTask?.();
    endTask = null;
  }

  function renewTask(): void {
    endTask ??= services.backgroundTasks.beginTask('playback');
    clearTimeout(releaseTimer);
    if (!isPlayRequested(playback.store.getState()))
      releaseTimer = setTimeout(releaseTask, RELEASE_DELAY_MS);
  }

  playback.store.subscribe(renewTask);
  playback.progressStore.subscribe(renewTask);
}
