import { isQueueShuffled } from '../PlaybackState';
import { getFollowingIndex } from '../queue/queueNavigation';
import {
  chooseGain,
  convertDbToFactor,
  type AppliedGain,
  type FileLoudness,
} from '../sound/leveling';
import type { PlaybackSource } from '../sources/playbackSource';
import type { MachineState } from './MachineState';
import type { PlaybackJob } from './PlaybackJob';
import { getSleepFade } from './sleepTimer';

/** Exceeds the distance between two progress events, also at the highest speed. */
const NEXT_GAIN_LEAD_MS = 1000;

function getLoudness(source: PlaybackSource | null): FileLoudness | undefined {
  if (!source?.location) return undefined;
  const { file } = source.location;
  const { loudness } = source.item;
  return 'fileId' in file ? loudness.find(({ fileId }) => fileId === file.fileId) : loudness[0];
}

export function getSourceGain(state: MachineState, source: PlaybackSource): AppliedGain | null {
  const loudness = getLoudness(source);
  const isInAlbumOrder = !isQueueShuffled(state.queue) && state.albumOrder.get(source.entryId);
  return loudness ? chooseGain(loudness, state.settings, isInAlbumOrder) : null;
}

/** The order is read only while it decides the gain of a loaded track. */
export function getAlbumOrderJob(state: MachineState): PlaybackJob | null {
  const { queue, queueJob, settings } = state;
  if (settings.levelingMode !== 'automatic' || queueJob || isQueueShuffled(queue)) return null;
  const hasAlbumGain = [state.source, state.nextSource].some(
    (source) => typeof getLoudness(source)?.albumGainDb === 'number',
  );
  const followingIndex = getFollowingIndex(queue, settings.repeat) ?? queue.currentIndex;
  return hasAlbumGain ? { type: 'readAlbumOrder', queue, followingIndex } : null;
}

/**
 * The player reports a gapless change only after it, and keeps its volume across it. A lower gain of
 * the next track therefore applies from just before the change.
 */
function getLevelingGainDb(state: MachineState): number {
  const { source, nextSource, progress } = state;
  const isNearEnd = progress.durationMs - progress.positionMs <= NEXT_GAIN_LEAD_MS;
  const getGainDb = (loadedSource: PlaybackSource | null): number =>
    (loadedSource && getSourceGain(state, loadedSource)?.gainDb) ?? 0;
  return Math.min(getGainDb(source), isNearEnd ? getGainDb(nextSource) : 0);
}

/** The only source of the player's volume, which is from 0 to 1. */
export function getVolume(state: MachineState): number {
  return convertDbToFactor(getLevelingGainDb(state)) * getSleepFade(state);
}
