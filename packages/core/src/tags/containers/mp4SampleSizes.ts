import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { overwriteBytes, type ByteSource } from '../bytes/ByteSource';
import { ATOM_TYPE_OFFSET, findAtom, getRootAtomList } from './mp4Atoms';

/**
 * Renames the `stsz` atom of a leading audio track to `free`, so that music-metadata skips it. It
 * has 10 kB per minute of AAC, and only gives the bit rate.
 */
export async function hideAudioSampleSizes(file: ByteSource): Promise<ByteSource> {
  const media = await findAtom(file, getRootAtomList(file), ['moov', 'trak', 'mdia', 'minf']);
  const isAudioTrack = media && (await findAtom(file, media, ['smhd']));
  const sampleSizes = isAudioTrack && (await findAtom(file, media, ['stbl', 'stsz']));
  if (!sampleSizes) return file;
  return overwriteBytes(file, sampleSizes.offset + ATOM_TYPE_OFFSET, utf8fromStringLoose('free'));
}
