import {
  getCurrentEntry,
  type PlaybackProgress,
  type PlaybackState,
  type QueueState,
} from '@linnet/core/playback';
import { useStore } from 'zustand';
import type { SelectableItem } from './ItemCommand';
import { useCore } from './useCore';

export function usePlayback<Value>(select: (state: PlaybackState) => Value): Value {
  return useStore(useCore().playback.store, select);
}

export function useQueue<Value>(select: (state: QueueState) => Value): Value {
  return useStore(useCore().playback.queueStore, select);
}

/** Call this only in leaf components, because progress changes several times a second. */
export function usePlaybackProgress<Value>(select: (progress: PlaybackProgress) => Value): Value {
  return useStore(useCore().playback.progressStore, select);
}

/** Of the rows that hold one item in a playlist, only the one that was played is current. */
export function useIsCurrentItem({ itemId, entryId }: SelectableItem): boolean {
  return useQueue((queue) => {
    const entry = getCurrentEntry(queue);
    return entry?.itemId === itemId && (entryId === undefined || entryId === entry.listEntryId);
  });
}
