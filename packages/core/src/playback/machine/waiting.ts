// A transient failure never drops a track: it waits at its position until its server returns.
import { moveEntry } from '../queue/queueEdits';
import { findEntryIndex, getCurrentEntry } from '../queue/queueNavigation';
import { NO_FAILURES, type MachineState } from './MachineState';
import type { EventHandlers } from './PlaybackEvent';
import { loadEntry, pausePlayback, startEntry, unloadEntry } from './transitions';

const POSTPONE_DELAY_MS = 30_000;
const WAIT_TIMEOUT_MS = 15 * 60_000;
/** A server can answer the probe and still refuse the file, so later attempts are spaced out. */
const RETRY_DELAY_STEP_MS = 1000;
const MAX_RETRY_DELAY_MS = 4000;

export function waitForServer(state: MachineState, serverId: string): MachineState {
  const { timeMs, recovery, postponement, queue } = state;
  // An entry that was postponed has already waited for this outage.
  const hasWaited =
    postponement?.awaitedServerId === serverId &&
    postponement.entryId === getCurrentEntry(queue)?.entryId &&
    recovery.trigger === 'advance';
  const { postponeAtMs, pauseAtMs } = state.wait ?? {
    postponeAtMs: timeMs + (hasWaited ? 0 : POSTPONE_DELAY_MS),
    pauseAtMs: timeMs + WAIT_TIMEOUT_MS,
  };
  const delayMs = Math.min(recovery.attemptCount * RETRY_DELAY_STEP_MS, MAX_RETRY_DELAY_MS);
  return {
    ...unloadEntry(state),
    status: 'waiting',
    isPlayerStarted: true,
    wait: { serverId, postponeAtMs, pauseAtMs },
    loadStep: { type: 'awaitServer', serverId, delayMs },
    recovery: { ...recovery, attemptCount: recovery.attemptCount + 1 },
  };
}

/** The status stays 'waiting' or 'reconnecting' until the player has audio. */
export function retryEntry(state: MachineState): MachineState {
  const { attemptCount } = state.recovery;
  return loadEntry({ ...state, recovery: { ...state.recovery, ...NO_FAILURES, attemptCount } });
}

/** Call it when the current entry has become audible. */
export function endWait(state: MachineState): MachineState {
  const isPostponedEntry = state.postponement?.entryId === getCurrentEntry(state.queue)?.entryId;
  return { ...state, wait: null, postponement: isPostponedEntry ? null : state.postponement };
}

export function applyWaitTimeout(state: MachineState): MachineState {
  return state.wait && state.timeMs >= state.wait.pauseAtMs ? pausePlayback(state) : state;
}

export function getWaitLabel({ wait, servers, availability }: MachineState): string | null {
  if (!wait) return null;
  const server = servers.find(({ id }) => id === wait.serverId);
  return `Waiting for ${server && availability.isConnected ? server.name : 'network'}`;
}

export const WAITING_HANDLERS = {
  retryDue: retryEntry,
  /** Moves the entry in front of the waiting one, so the queue shows the order that will play. */
  localEntryFound(state, { entryId }) {
    const { queue, wait, progress } = state;
    const waitingEntry = getCurrentEntry(queue);
    if (!wait || !waitingEntry) return state;
    const nextState = {
      ...state,
      queue: moveEntry(queue, findEntryIndex(queue, entryId), queue.currentIndex),
      postponement: {
        entryId: waitingEntry.entryId,
        positionMs: progress.positionMs,
        awaitedServerId: wait.serverId,
      },
    };
    return startEntry(nextState, queue.currentIndex, { shouldPlay: true, trigger: 'advance' });
  },
  postponedServerReturned: (state) => ({
    ...state,
    postponement: state.postponement && { ...state.postponement, awaitedServerId: null },
  }),
} satisfies Partial<EventHandlers>;
