import type { ICommonTagsResult, ITag } from 'music-metadata';
import type { ErrorCode } from '../errors';
import type { StreamInfo } from './AudioTags';
import type { ByteSource } from './bytes/ByteSource';

export interface Picture {
  /** `other` is any stated role but the front cover, such as the back cover or the artist. */
  role: 'front' | 'unspecified' | 'other';
  image: ByteSource;
}

/** One of a file's tags. An MP3 file, for example, can have an ID3v2, an APE and an ID3v1 tag. */
export interface ParsedTag {
  /** The values under music-metadata's format-independent names. */
  common: ICommonTagsResult;
  /** The values under the names that the file uses. */
  entries: ITag[];
  pictures: Picture[];
  exceededLimits: ErrorCode[];
}

export interface ParsedAudio {
  /** Null when no audio stream was found. */
  stream: StreamInfo | null;
  /** In order of precedence. */
  tags: ParsedTag[];
}
