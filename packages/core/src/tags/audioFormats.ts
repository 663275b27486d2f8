import { getExtension } from '../text/filePaths';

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

export function getFormatName(fileName: string, codec: string | null): string {
  const extension = getExtension(fileName);
  if (codec === 'ALAC') return 'ALAC';
  return FORMAT_NAMES.get(extension) ?? extension.toUpperCase();
}
