import type { ProxyDecoding } from '../../platform';
import type { PlayableFile } from './PlaybackItem';

/** Describes the audio of the track within `file`: all of it, or the range of a CUE track. */
export function getProxyDecoding({
  durationMs,
  startSample,
  endSample,
  sampleRate,
}: Pick<PlayableFile, 'durationMs' | 'startSample' | 'endSample' | 'sampleRate'>): ProxyDecoding {
  if (startSample === null || sampleRate === null) return { durationMs };
  return {
    durationMs: Math.round((startSample * 1000) / sampleRate) + durationMs,
    sampleRange: { start: startSample, end: endSample, sampleRate },
  };
}
