import type { Track } from '../../library';
import type { DeviceInfo } from '../../platform';
import { getExtension } from '../../text';

interface NativeFormat {
  codec: string;
  isSupportedOnAndroid: boolean;
  /** iOS identifies a file by its extension, whereas Android inspects the content. */
  iosExtensions: string[];
}

/** What the OS players decode, by `Track.format`. */
const NATIVE_FORMATS: Partial<Record<string, NativeFormat>> = {
  MP3: { codec: 'MP3', isSupportedOnAndroid: true, iosExtensions: ['mp3'] },
  AAC: { codec: 'AAC', isSupportedOnAndroid: true, iosExtensions: ['aac', 'm4a', 'm4b'] },
  FLAC: { codec: 'FLAC', isSupportedOnAndroid: true, iosExtensions: ['flac'] },
  WAV: { codec: 'PCM', isSupportedOnAndroid: true, iosExtensions: ['wav'] },
  ALAC: { codec: 'ALAC', isSupportedOnAndroid: false, iosExtensions: ['m4a', 'm4b'] },
  AIFF: { codec: 'PCM', isSupportedOnAndroid: false, iosExtensions: ['aif', 'aiff', 'aifc'] },
  'Ogg Vorbis': { codec: 'Vorbis', isSupportedOnAndroid: true, iosExtensions: [] },
  Opus: { codec: 'Opus', isSupportedOnAndroid: true, iosExtensions: [] },
};

/** False when the media proxy must decode `track`. An unknown codec is judged by its format. */
export function isNativelyDecodable(
  track: Pick<Track, 'path' | 'format' | 'codec'>,
  operatingSystem: DeviceInfo['operatingSystem'],
): boolean {
  const format = NATIVE_FORMATS[track.format];
  if (!format || (track.codec !== null && track.codec !== format.codec)) return false;
  return operatingSystem === 'android'
    ? format.isSupportedOnAndroid
    : format.iosExtensions.includes(getExtension(track.path));
}

/** iOS seeks FLAC exactly only with precise timing, for which it would read a whole stream first. */
export function isStreamSeekExact(
  { format }: Pick<Track, 'format'>,
  operatingSystem: DeviceInfo['operatingSystem'],
): boolean {
  return operatingSystem !== 'ios' || format !== 'FLAC';
}
