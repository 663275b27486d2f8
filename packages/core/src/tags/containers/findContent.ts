import { readLatin1 } from '../bytes/byteArrays';
import type { ByteSource } from '../bytes/ByteSource';
import { findMpegFrames } from './mpegFrames';

const SIGNATURES = [
  { type: 'id3v2', pattern: /ID3[^\0 -\xff]\0/ },
  { type: 'flac', pattern: /fLaC/ },
  { type: 'ogg', pattern: /OggS\0/ },
  { type: 'mp4', pattern: /\0.{3}(?:ftyp|moov)/s },
  { type: 'wav', pattern: /(?:RIFF|RF64|BW64).{4}WAVE/s },
  { type: 'aiff', pattern: /FORM.{4}AIF[FC]/s },
  { type: 'dff', pattern: /FRM8.{8}DSD /s },
  { type: 'dsf', pattern: /DSD .\0{7}/s },
  { type: 'asf', pattern: /0&\xb2u\x8ef\xcf/ },
  // eslint-disable-next-line no-control-regex -- The EBML signature starts with a control byte.
  { type: 'matroska', pattern: /\x1aE\xdf\xa3/ },
  { type: 'ape', pattern: /MAC .[^ -\xff]/s },
  { type: 'wavPack', pattern: /wvpk/ },
  { type: 'musepack', pattern: /MPCKSH|MP\+[^ -\xff]/ },
  { type: 'tta', pattern: /TTA1/ },
  { type: 'tak', pattern: /tBaK/ },
] as const;
const MAX_SIGNATURE_BYTES = 16;
/** The first size holds a few audio frames. The last limits the unrecognized bytes to skip. */
const SEARCH_SIZES = [4 * 1024, 64 * 1024, 1024 * 1024];

type ContentType = (typeof SIGNATURES)[number]['type'] | 'mpeg';
export type ContainerType = Exclude<ContentType, 'id3v2'>;

interface Content {
  type: ContentType;
  offset: number;
}

function findSignature(bytes: Uint8Array): Content | undefined {
  const text = readLatin1(bytes);
  return SIGNATURES.map(({ type, pattern }) => ({ type, offset: text.search(pattern) }))
    .filter(({ offset }) => offset !== -1)
    .sort((first, second) => first.offset - second.offset)[0];
}

/** Finds the first ID3v2 tag or audio container in `source`, after any unrecognized bytes. */
export async function findContent(source: ByteSource): Promise<Content | null> {
  const leadingContent = findSignature(await source.readBytes(0, MAX_SIGNATURE_BYTES));
  if (leadingContent?.offset === 0) return leadingContent;

  for (const searchSize of SEARCH_SIZES) {
    const bytes = await source.readBytes(0, searchSize);
    const mpegOffset = findMpegFrames(bytes);
    const content = findSignature(bytes.subarray(0, mpegOffset ?? bytes.length));
    if (content) return content;
    if (mpegOffset !== null) return { type: 'mpeg', offset: mpegOffset };
  }
  return null;
}
