// An entry that cannot play is replaced by the nearest one that can, in the direction of travel.
import type { ErrorCode } from '../../errors';
import { isPlayRequested } from '../PlaybackState';
import { findEntryIndex } from '../queue/queueNavigation';
import { SkippedItemError } from '../SkippedItemError';
import { INITIAL_RECOVERY, type MachineState } from './MachineState';
import type { EventHandlers } from './PlaybackEvent';
import { addEffect, failEntry, startEntry, unloadEntry } from './transitions';
import { waitForServer } from './waiting';

/** Bounds the loads when a fault that `Availability` does not cover affects the whole queue. */
const MAX_CONSECUTIVE_SKIPS = 25;

/** `awaitedServerId` is the server whose return would make the current entry playable. */
export function skipUnplayableEntry(
  state: MachineState,
  errorCode: ErrorCode,
  awaitedServerId: string | null,
): MachineState {
  const skippedItemIds = state.recovery.skippedItemIds.concat(state.currentItem?.itemId ?? []);
  if (skippedItemIds.length >= MAX_CONSECUTIVE_SKIPS) return failEntry(state, errorCode);
  return {
    ...unloadEntry(state),
    recovery: { ...state.recovery, skippedItemIds },
    loadStep: { type: 'findFallback', errorCode, awaitedServerId },
  };
}

function reportFirstSkip(state: MachineState, errorCode: ErrorCode): MachineState {
  const { currentItem: item, recovery } = state;
  if (!item || recovery.skippedItemIds.length > 1) return state;
  return addEffect(state, { type: 'reportError', error: new SkippedItemError(errorCode, item) });
}

export const SKIPPING_HANDLERS = {
  fallbackFound(state, { entryId }) {
    if (state.loadStep?.type !== 'findFallback') return state;
    const { errorCode, awaitedServerId } = state.loadStep;
    const { trigger, direction, skippedItemIds } = state.recovery;
    const shouldPlay = isPlayRequested(state);
    if (entryId !== null) {
      const index = findEntryIndex(state.queue, entryId);
      const options = { shouldPlay, trigger: 'advance', direction, skippedItemIds } as const;
      return startEntry(reportFirstSkip(state, errorCode), index, options);
    }
    // When a whole list is on a server that did not answer earlier, the server may be asleep.
    const mayWake = trigger === 'listStart' && shouldPlay && state.availability.isConnected;
    return mayWake && awaitedServerId !== null
      ? waitForServer({ ...state, recovery: INITIAL_RECOVERY }, awaitedServerId)
      : failEntry(reportFirstSkip(state, errorCode), errorCode);
  },
} satisfies Partial<EventHandlers>;
