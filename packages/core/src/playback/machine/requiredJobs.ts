import { isPlayRequested } from '../PlaybackState';
import { getCurrentEntry } from '../queue/queueNavigation';
import { getStreamingServerId } from '../sources/playbackSource';
import type { MachineState } from './MachineState';
import type { JobSlot, PlaybackJob } from './PlaybackJob';
import { isHoldingSilence } from './playerCommands';
import { getEntryToPreload } from './preload';
import { getNextSleepStepMs } from './sleepTimer';
import { getAlbumOrderJob } from './volume';

function getLoadJob(state: MachineState): PlaybackJob | null {
  const { loadStep, queue, queueJob, recovery, settings } = state;
  if (!loadStep || loadStep.type === 'readItem' || loadStep.type === 'awaitQueue') return null;
  if (loadStep.type !== 'findFallback') return loadStep;
  if (queueJob) return null;
  const { direction, skippedItemIds } = recovery;
  return { type: 'findFallback', queue, direction, skippedItemIds, repeat: settings.repeat };
}

function getDeadlineJob(state: MachineState): PlaybackJob | null {
  const waitDeadlines = state.wait ? [state.wait.postponeAtMs, state.wait.pauseAtMs] : [];
  const timeMs = Math.min(
    getNextSleepStepMs(state),
    ...waitDeadlines.filter((deadlineMs) => deadlineMs > state.timeMs),
  );
  return Number.isFinite(timeMs) ? { type: 'awaitDeadline', timeMs } : null;
}

/** The job that a state needs in each slot. Jobs start in this order. */
export const REQUIRED_JOBS: Record<JobSlot, (state: MachineState) => PlaybackJob | null> = {
  /** iOS suspends a background app that is silent, which would end a load. */
  suspension(state) {
    const isLoading = isPlayRequested(state) && state.status !== 'playing';
    return isLoading && !isHoldingSilence(state) ? { type: 'deferSuspension' } : null;
  },
  currentItem({ queue, itemRevision }) {
    const entry = getCurrentEntry(queue);
    return entry ? { type: 'readCurrentItem', entry, itemRevision } : null;
  },
  load: getLoadJob,
  queue: ({ queueJob }) => queueJob,
  albumOrder: getAlbumOrderJob,
  followingItem(state) {
    const entry = getEntryToPreload(state);
    return entry && { type: 'readFollowingItem', entry, itemRevision: state.itemRevision };
  },
  preload: ({ preloadRequest, nextSource }) =>
    preloadRequest && !nextSource ? { type: 'openNextSource', request: preloadRequest } : null,
  stream({ source, isStreamStarved }) {
    const serverId = getStreamingServerId(source);
    return serverId === null ? null : { type: 'holdStream', serverId, isStarved: isStreamStarved };
  },
  stall({ source, isBuffering, loadStep, status, progress }) {
    if (!source || !isBuffering || loadStep || !isPlayRequested({ status })) return null;
    return { type: 'detectStall', source, bufferedMs: progress.bufferedMs };
  },
  localEntry({ wait, loadStep, timeMs, queue, queueJob, itemRevision, settings }) {
    // Another entry would repeat without end in place of the waiting one.
    if (settings.repeat === 'one') return null;
    const isDue = wait && timeMs >= wait.postponeAtMs && loadStep?.type === 'awaitServer';
    return isDue && !queueJob ? { type: 'findLocalEntry', queue, itemRevision } : null;
  },
  postponement({ postponement, status }) {
    const serverId = postponement?.awaitedServerId;
    if (!serverId || !isPlayRequested({ status })) return null;
    return { type: 'awaitPostponedServer', serverId };
  },
  deadline: getDeadlineJob,
};
