// The OS player buffers audio that is already equalized, so new gains need a new source.
import { shallow } from 'zustand/vanilla/shallow';
import { getUnavailability } from '../../items';
import type { EqualizerGains } from '../../settings';
import type { ErrorCode } from '../../errors';
import { addEqualizerPreamp } from '../sound/equalizerCurve';
import type { PlaybackTrack } from '../sources/PlaybackItem';
import type { SourceRequest } from '../sources/playbackSource';
import type { MachineState } from './MachineState';
import { getPlayerSpeed } from './recordings';
import { loadEntry, replaceSource } from './transitions';

/** A WAV file ends at 4 GiB, so the proxy would serve a longer track below 22 kHz. */
const MAX_EQUALIZED_DURATION_MS = 12 * 60 * 60 * 1000;
/** Twice the player's progress interval. An older position has been followed by a pause. */
const MAX_PROGRESS_AGE_MS = 500;
/** The failures of a stream that say nothing about its server. */
const PROXY_FAILURE_CODES: ErrorCode[] = ['decode_failed', 'playback_failed', 'proxy_unavailable'];

/** Includes the preamp. Returns undefined when `track` needs no equalizing. */
export function getEqualizerGains(
  { settings }: MachineState,
  { track }: PlaybackTrack,
): EqualizerGains | undefined {
  return isEqualizerAudible(settings) && track.durationMs <= MAX_EQUALIZED_DURATION_MS
    ? addEqualizerPreamp(settings.equalizerGainsDb)
    : undefined;
}

function isEqualizerAudible(settings: MachineState['settings']): boolean {
  if (!settings.isEqualizerEnabled) return false;
  return addEqualizerPreamp(settings.equalizerGainsDb).some((gainDb) => gainDb !== 0);
}

export function getCurrentEqualizerGains(
  state: MachineState,
  item: PlaybackTrack,
): EqualizerGains | undefined {
  return state.recovery.hasEqualizerFailed ? undefined : getEqualizerGains(state, item);
}

export function isEqualizerBypassed({ source, settings }: MachineState): boolean {
  return !!source?.location && !source.equalizerGainsDb && isEqualizerAudible(settings);
}

/** True when `request` might play without the equalizer. */
export function isEqualizerFailure(request: SourceRequest, errorCode: ErrorCode): boolean {
  if (!request.location || !request.equalizerGainsDb) return false;
  return request.location.serverId === null || PROXY_FAILURE_CODES.includes(errorCode);
}

/** Lasts for the current entry, so the next one tries the equalizer again. */
export function loadWithoutEqualizer(state: MachineState): MachineState {
  return loadEntry({ ...state, recovery: { ...state.recovery, hasEqualizerFailed: true } });
}

/** Adds the playback since the last progress event, which a reload would otherwise repeat. */
function estimatePositionMs(state: MachineState): number {
  const { progress, progressTimeMs, status, timeMs } = state;
  const ageMs = timeMs - progressTimeMs;
  const isAdvancing = status === 'playing' && ageMs > 0 && ageMs <= MAX_PROGRESS_AGE_MS;
  return progress.positionMs + (isAdvancing ? ageMs * getPlayerSpeed(state) : 0);
}

export function applyEqualizerChange(state: MachineState): MachineState {
  const { source, currentItem, availability, progress } = state;
  if (!source?.location) return state;
  if (shallow(source.equalizerGainsDb, getCurrentEqualizerGains(state, source.item))) return state;
  // During an outage, the buffered audio is all that there is of a stream.
  if (getUnavailability(currentItem ?? source.item, availability)) return state;
  const positionMs = estimatePositionMs(state);
  return replaceSource({ ...state, progress: { ...progress, positionMs } });
}
