import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
} from 'strtok3/core';
import { LinnetError } from '../../errors';
import type { ByteSource } from './ByteSource';

/** Adapts a `ByteSource` to the reader interface of music-metadata. */
export class SourceTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo;
  private readonly source: ByteSource;

  constructor(source: ByteSource) {
    super();
    this.source = source;
    this.fileInfo = { size: source.size };
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const availableLength = Math.max(0, Math.min(length, this.source.size - position));
    if (availableLength < length && !mayBeLess) throw new EndOfStreamError();

    const bytes = await this.source.readBytes(position, availableLength);
    // After an EndOfStreamError, the parser would report the duration of the part that it has read.
    if (bytes.length < availableLength)
      throw new LinnetError(
        'tags_too_large',
        `length ${length} at ${position} exceeds the read limit`,
      );
    target.set(bytes);
    return bytes.length;
  }
}
