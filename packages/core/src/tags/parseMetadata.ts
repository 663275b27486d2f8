import {
  parseFromTokenizer,
  type IAudioMetadata,
  type IFormat,
  type IOptions,
  type IPicture,
} from 'music-metadata';
import { createMemorySource, type ByteSource } from './bytes/ByteSource';
import { SourceTokenizer } from './bytes/SourceTokenizer';
import { getRoleOfAttachment } from './embeddedCover';
import type { ParsedTag, Picture } from './ParsedTag';
import { MAX_TAG_BYTES } from './tagLimits';

export type StreamProperties = Pick<
  IFormat,
  'codec' | 'duration' | 'numberOfSamples' | 'sampleRate' | 'bitsPerSample'
>;

interface Metadata {
  format: StreamProperties;
  tag: ParsedTag;
  /** False when the parser stopped at damaged or oversized content. */
  isComplete: boolean;
}

interface ParserOutput {
  format: StreamProperties;
  native: IAudioMetadata['native'];
  common: ParsedTag['common'];
}

const DEFAULT_OPTIONS: IOptions = {
  // The default, '/', splits the artist "AC/DC".
  id3v23Separator: '',
  maxMemoryAllocation: MAX_TAG_BYTES,
  mkvUseIndex: true,
};

function getPictureRole({ type = 'Other', name = '' }: IPicture): Picture['role'] {
  if (type === 'Other') return getRoleOfAttachment(name);
  return type === 'Cover (front)' ? 'front' : 'other';
}

function convertTag({ common, native }: ParserOutput): ParsedTag {
  const pictures = (common.picture ?? []).map((picture) => ({
    role: getPictureRole(picture),
    image: createMemorySource(picture.data),
  }));
  return { common, entries: Object.values(native).flat(), pictures, exceededLimits: [] };
}

/** music-metadata has no error type for `maxMemoryAllocation`. */
function isAllocationError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('allocation limit');
}

/** Runs music-metadata. When it fails, resolves with what it had read, since the audio may play. */
export async function parseMetadata(source: ByteSource, options?: IOptions): Promise<Metadata> {
  let output: ParserOutput = { format: {}, native: {}, common: {} };
  try {
    output = await parseFromTokenizer(new SourceTokenizer(source), {
      ...DEFAULT_OPTIONS,
      ...options,
      observer: ({ metadata }) => {
        output = metadata;
      },
    });
    return { format: output.format, tag: convertTag(output), isComplete: true };
  } catch (error) {
    const tag = convertTag(output);
    if (isAllocationError(error) && source.size > MAX_TAG_BYTES)
      tag.exceededLimits.push('tags_too_large');
    return { format: output.format, tag, isComplete: false };
  }
}
