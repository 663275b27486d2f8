import { shallow } from 'zustand/vanilla/shallow';
import type { MachineState } from './MachineState';
import type { PlaybackEffect } from './PlaybackEffect';
import type { JobSlot } from './PlaybackJob';
import { listPlayerCommands } from './playerCommands';
import { listPrefetchChanges } from './prefetch';
import { REQUIRED_JOBS } from './requiredJobs';
import { listResumeSaves } from './resumePositions';

/** The most playback that is repeated after the OS terminates the app. */
const POSITION_SAVE_INTERVAL_MS = 5000;
const JOB_SLOTS = Object.keys(REQUIRED_JOBS) as JobSlot[];

function listSourceClosures(previous: MachineState, state: MachineState): PlaybackEffect[] {
  return [previous.source, previous.nextSource].flatMap((source) => {
    const isReleased = source && source !== state.source && source !== state.nextSource;
    return isReleased ? [{ type: 'closeSource', source }] : [];
  });
}

function listJobChanges(previous: MachineState, state: MachineState): PlaybackEffect[] {
  return JOB_SLOTS.flatMap((slot) => {
    const job = REQUIRED_JOBS[slot](state);
    return shallow(job, REQUIRED_JOBS[slot](previous)) ? [] : [{ type: 'replaceJob', slot, job }];
  });
}

/** Changes at each interval of playback, and otherwise with every change of the position. */
function getCoarsePositionMs({ status, progress: { positionMs } }: MachineState): number {
  return status === 'playing' ? positionMs - (positionMs % POSITION_SAVE_INTERVAL_MS) : positionMs;
}

function listQueueSaves(previous: MachineState, state: MachineState): PlaybackEffect[] {
  const { queue, queueJob, progress } = state;
  const hasChanged =
    queue !== previous.queue || getCoarsePositionMs(state) !== getCoarsePositionMs(previous);
  if (queueJob || !hasChanged) return [];
  return [{ type: 'saveQueue', queue, positionMs: progress.positionMs }];
}

/** Most effects follow from the difference between two states, so no handler can forget one. */
export function listEffects(previous: MachineState, state: MachineState): PlaybackEffect[] {
  const commands = listPlayerCommands(previous, state);
  return [
    ...commands.map((command): PlaybackEffect => ({ type: 'commandPlayer', command })),
    ...listResumeSaves(previous, state),
    ...state.effects,
    ...listSourceClosures(previous, state),
    ...listJobChanges(previous, state),
    ...listPrefetchChanges(previous, state),
    ...listQueueSaves(previous, state),
  ];
}
