// The speed, the chapters and the lock-screen buttons that follow from the kind of a recording.

import { getChapterEndMs, DEFAULT_RECORDING, type Recording } from '../../library';
import type { JumpIntervalsMs } from '../../platform';
import type { Chapter } from '../../tags';
import type { PlaybackItem } from '../sources/PlaybackItem';
import type { MachineState } from './MachineState';
import { getCurrentEntryItem } from './transitions';

export const JUMP_INTERVALS_MS: JumpIntervalsMs = { backward: 15_000, forward: 30_000 };

export function getRecording(item: PlaybackItem | null): Recording {
  return item?.itemType === 'track' ? item.recording : DEFAULT_RECORDING;
}

/** A station is live, so it always plays at the normal speed. */
export function getItemSpeed({ settings }: MachineState, item: PlaybackItem | null): number {
  if (item?.itemType !== 'track') return 1;
  return item.recording.isAudiobook ? settings.audiobookSpeed : settings.musicSpeed;
}

/** The player ignores a speed until its first load. */
export function getPlayerSpeed(state: MachineState): number {
  return state.source ? getItemSpeed(state, state.currentItem) : 1;
}

export function getJumpIntervals({ currentItem }: MachineState): JumpIntervalsMs | null {
  return getRecording(currentItem).isLong ? JUMP_INTERVALS_MS : null;
}

export function getCurrentChapters(state: MachineState): readonly Chapter[] {
  return getRecording(getCurrentEntryItem(state)).chapters;
}

/** Makes "End of chapter" refer to the chapter at the present position. */
export function setSleepChapter(state: MachineState): MachineState {
  const sleepChapterEndMs = getChapterEndMs(getCurrentChapters(state), state.progress.positionMs);
  return { ...state, sleepChapterEndMs };
}
