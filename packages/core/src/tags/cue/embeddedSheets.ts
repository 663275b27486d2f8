import { readBigEndian } from '../bytes/byteArrays';
import type { ParsedTag } from '../ParsedTag';
import { EMPTY_CUE_FIELDS, type CueSheet, type CueTrack } from './CueSheet';

/** The id of the entry that holds the bytes of FLAC's CUESHEET block. */
export const FLAC_SHEET_ID = 'METADATA_BLOCK_CUESHEET';

/** The block's catalog number, lead-in, flags and track count. */
const HEADER_BYTES = 396;
/** A track and an index both start with a sample offset, which their number follows. */
const SAMPLE_OFFSET_BYTES = 8;
const TRACK_FLAGS_OFFSET = 21;
const DATA_TRACK_FLAG = 0x80;
/** The last of these bytes is the number of indexes that follow. */
const TRACK_BYTES = 36;
const INDEX_BYTES = 12;

export interface EmbeddedSheets {
  /** The CUESHEET tag, unparsed. */
  text: string | null;
  /** FLAC's block, which has positions but no titles. */
  block: CueSheet | null;
}

/** Also matches a prefix, as in "TXXX:CUESHEET". */
export function isCueSheetId(id: string): boolean {
  return /(?:^|:)cuesheet$/i.test(id);
}

/** The lead-out has no index, so it gives no track. */
function parseFlacBlock(bytes: Uint8Array, sampleRate: number): CueSheet | null {
  const readByte = (offset: number): number => bytes[offset] ?? 0;
  const readSamples = (offset: number): number => readBigEndian(bytes, offset, SAMPLE_OFFSET_BYTES);
  const tracks: CueTrack[] = [];
  for (let trackOffset = HEADER_BYTES; trackOffset < bytes.length;) {
    const indexesOffset = trackOffset + TRACK_BYTES;
    const indexOffsets = Array.from(
      { length: readByte(indexesOffset - 1) },
      (_, index) => indexesOffset + index * INDEX_BYTES,
    );
    const startOffset = indexOffsets.find((offset) => readByte(offset + SAMPLE_OFFSET_BYTES) === 1);
    const isAudio = (readByte(trackOffset + TRACK_FLAGS_OFFSET) & DATA_TRACK_FLAG) === 0;
    if (isAudio && startOffset !== undefined) {
      tracks.push({
        ...EMPTY_CUE_FIELDS,
        trackNo: readByte(trackOffset + SAMPLE_OFFSET_BYTES),
        startSeconds: (readSamples(trackOffset) + readSamples(startOffset)) / sampleRate,
      });
    }
    trackOffset = indexesOffset + indexOffsets.length * INDEX_BYTES;
  }
  return tracks.length === 0 ? null : { ...EMPTY_CUE_FIELDS, files: [{ name: '', tracks }] };
}

export function selectEmbeddedSheets(
  tags: readonly ParsedTag[],
  sampleRate: number | null,
): EmbeddedSheets {
  const entries = tags.flatMap((tag) => tag.entries);
  const text = entries.find(({ id }) => isCueSheetId(id))?.value;
  const block = entries.find(({ id }) => id === FLAC_SHEET_ID)?.value;
  return {
    text: typeof text === 'string' && text.trim() !== '' ? text : null,
    block: block instanceof Uint8Array && sampleRate ? parseFlacBlock(block, sampleRate) : null,
  };
}
