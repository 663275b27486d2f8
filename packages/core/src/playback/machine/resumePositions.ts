// A long recording continues where its previous play ended.

import { isPlayRequested } from '../PlaybackState';
import type { PlaybackItem, PlaybackTrack } from '../sources/PlaybackItem';
import type { MachineState } from './MachineState';
import type { PlaybackEffect } from './PlaybackEffect';
import { addEffect, getCurrentEntryItem } from './transitions';

/** A play that ends this close to the start has not begun. */
const START_MARGIN_MS = 5000;
/** A play that ends this close to the end has finished. */
const END_MARGIN_MS = 10_000;
/** Each save reloads screens. The saved queue covers a termination in between. */
const SAVE_INTERVAL_MS = 60_000;

interface ResumePoint {
  item: PlaybackTrack;
  /** Null when the next play starts at the beginning. */
  positionMs: number | null;
}

function isResumable(positionMs: number, durationMs: number): boolean {
  return positionMs >= START_MARGIN_MS && positionMs < (durationMs || Infinity) - END_MARGIN_MS;
}

/** The stored position can be past the end of a file that was replaced. */
export function getResumePositionMs(item: PlaybackItem): number {
  if (item.itemType !== 'track' || item.resumePositionMs === null) return 0;
  return isResumable(item.resumePositionMs, item.track.durationMs) ? item.resumePositionMs : 0;
}

/** Call it when the current entry's `item` has been read. */
export function applyResumePosition(state: MachineState, item: PlaybackItem): MachineState {
  if (!state.needsResumePosition) return state;
  const progress = { ...state.progress, positionMs: getResumePositionMs(item) };
  return { ...state, progress, needsResumePosition: false };
}

function getResumePoint(state: MachineState): ResumePoint | null {
  const item = getCurrentEntryItem(state);
  if (item?.itemType !== 'track' || !item.recording.isLong || state.needsResumePosition)
    return null;
  const { positionMs, durationMs } = state.progress;
  return { item, positionMs: isResumable(positionMs, durationMs) ? Math.round(positionMs) : null };
}

function buildSave({ item, positionMs }: ResumePoint): PlaybackEffect {
  return { type: 'saveResumePosition', trackId: item.itemId, positionMs };
}

/** Call it when the current track has played to its end. */
export function clearResumePosition(state: MachineState): MachineState {
  const point = getResumePoint(state);
  return point ? addEffect(state, buildSave({ ...point, positionMs: null })) : state;
}

/** A save is due at each interval of playback, at a pause, and at each seek while paused. */
function isSaveDue(previous: MachineState, state: MachineState): boolean {
  const getIntervalIndex = ({ progress }: MachineState): number =>
    Math.floor(progress.positionMs / SAVE_INTERVAL_MS);
  if (isPlayRequested(state)) return getIntervalIndex(state) !== getIntervalIndex(previous);
  return isPlayRequested(previous) || state.progress.positionMs !== previous.progress.positionMs;
}

export function listResumeSaves(previous: MachineState, state: MachineState): PlaybackEffect[] {
  const previousPoint = getResumePoint(previous);
  const point = getResumePoint(state);
  if (point && point.item.itemId === previousPoint?.item.itemId)
    return isSaveDue(previous, state) ? [buildSave(point)] : [];

  const saves: PlaybackEffect[] = [];
  if (previousPoint && isPlayRequested(previous)) saves.push(buildSave(previousPoint));
  // After a termination, the position of the restored queue is the newer one.
  if (point && point.positionMs !== point.item.resumePositionMs) saves.push(buildSave(point));
  return saves;
}
