import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
} from 'strtok3/core';
import type { AudioFile } from './AudioTags';
import { HEAD_BYTES } from './contentHash';

/** Serves music-metadata's many small reads from a few ranged reads. */
export class RangeTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo;
  private readonly file: AudioFile;
  private readonly ranges: { start: number; bytes: Uint8Array }[];

  constructor(file: AudioFile) {
    super();
    this.file = file;
    this.fileInfo = { size: file.size, path: file.name };
    this.ranges = [{ start: 0, bytes: file.head }];
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const end = Math.min(position + length, this.file.size);
    if (end - position < length && !mayBeLess) throw new EndOfStreamError();
    if (end <= position) return 0;

    let range = this.ranges.find(
      ({ start, bytes }) => start <= position && end <= start + bytes.length,
    );
    if (!range) {
      const readEnd = Math.min(Math.max(end, position + HEAD_BYTES), this.file.size);
      range = { start: position, bytes: await this.file.readRange(position, readEnd) };
      this.ranges.push(range);
    }
    target.set(range.bytes.subarray(position - range.start, end - range.start));
    return end - position;
  }
}
