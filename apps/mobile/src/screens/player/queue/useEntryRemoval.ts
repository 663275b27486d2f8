import { useRef } from 'react';
import { showToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';

/** The next row moves under the finger, where the second tap of a double tap would remove it too. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export type RemoveEntry = (entryId: number, title: string) => void;

/** All rows must share the returned function. */
export function useEntryRemoval(): RemoveEntry {
  const { playback } = useCore();
  const lastRemovalTimeMs = useRef(-Infinity);

  return (entryId, title) => {
    if (Date.now() - lastRemovalTimeMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastRemovalTimeMs.current = Date.now();
    const undoRemoval = playback.removeEntry(entryId);
    showToast(`Removed “${title}”`, { action: { label: 'Undo', onPress: undoRemoval } });
  };
}
