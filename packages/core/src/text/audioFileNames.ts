import { getExtension } from './filePaths';

const FORMAT_NAMES = new Map(
  Object.entries({
    mp3: 'MP3',
    aac: 'AAC',
    m4a: 'AAC',
    m4b: 'AAC',
    flac: 'FLAC',
    wav: 'WAV',
    aif: 'AIFF',
    aiff: 'AIFF',
    aifc: 'AIFF',
    ogg: 'Ogg Vorbis',
    oga: 'Ogg Vorbis',
    opus: 'Opus',
    ape: 'APE',
    wv: 'WavPack',
    mpc: 'Musepack',
    tta: 'TTA',
    tak: 'TAK',
    dsf: 'DSF',
    dff: 'DFF',
    wma: 'WMA',
    mka: 'Matroska',
  }),
);

export function isAudioFileName(fileName: string): boolean {
  return FORMAT_NAMES.has(getExtension(fileName));
}

/** `detectedFormat` is null for a file whose content has not been read. */
export function getFormatName(fileName: string, detectedFormat: string | null): string {
  const extension = getExtension(fileName);
  return detectedFormat ?? FORMAT_NAMES.get(extension) ?? extension.toUpperCase();
}
