import { getErrorCode, LinnetError } from '../../errors';
import type { AudioFile } from '../AudioTags';
import { HEAD_BYTES } from '../contentHash';
import { MAX_TAG_BYTES } from '../tagLimits';
import { concatBytes } from './byteArrays';
import type { ByteSource } from './ByteSource';

const BLOCK_BYTES = 2048;
const MAX_BLOCK_COUNT = Math.floor(MAX_TAG_BYTES / BLOCK_BYTES);
/** Covers the usual padding of an ID3v2 tag and the 16 KiB of audio that music-metadata inspects. */
const DEFAULT_READ_AHEAD_BYTES = 20 * 1024;
/** A run of sequential reads fetches up to this fraction of its length in advance. */
const READ_AHEAD_RATIO = 0.5;
const MAX_READ_AHEAD_BYTES = 1024 * 1024;
const MAX_SEQUENTIAL_GAP_BLOCKS = 16;
/** They hold the end of a skipped cover, for its fingerprint, or the body of a trailing tag. */
const READ_BEHIND_BLOCKS = 2;

export interface CachedSource extends ByteSource {
  /** True once a read has resolved with no bytes because it would exceed `MAX_TAG_BYTES`. */
  isLimitExceeded: () => boolean;
  /** Rethrows the error of a failed read, which a parser may have taken for damaged content. */
  throwIfReadFailed: () => void;
}

interface FetchedRange {
  start: number;
  bytes: Uint8Array;
}

/** Serves the parsers' many small reads from a few ranged reads of `file`. */
export function createCachedSource(file: AudioFile): CachedSource {
  /** The range that holds each fetched block, by the block's index. */
  const blocks = new Map<number, FetchedRange>();
  let fetchedBlockCount = 0;
  let previousEndIndex = HEAD_BYTES / BLOCK_BYTES;
  let runStartIndex = 0;
  let isLimitExceeded = false;
  let readFailure: { error: unknown } | null = null;

  function throwIfReadFailed(): void {
    if (readFailure) throw readFailure.error;
  }

  function storeRange(start: number, end: number, bytes: Uint8Array): void {
    if (bytes.length !== end - start) {
      throw new LinnetError(
        'file_io_failed',
        `range ${start}-${end} of ${file.name} has ${bytes.length} bytes, so the file has changed`,
      );
    }
    const range = { start, bytes };
    for (let offset = start; offset < end; offset += BLOCK_BYTES) {
      blocks.set(offset / BLOCK_BYTES, range);
      fetchedBlockCount += 1;
    }
  }

  async function fetchBlocks(startIndex: number, endIndex: number): Promise<void> {
    throwIfReadFailed();
    previousEndIndex = endIndex;
    const start = startIndex * BLOCK_BYTES;
    const end = Math.min(endIndex * BLOCK_BYTES, file.size);
    try {
      storeRange(start, end, await file.readRange(start, end));
    } catch (error) {
      // A server that ignores Range has a lower limit, which its source reports with this code.
      if (getErrorCode(error) === 'tags_too_large') isLimitExceeded = true;
      else readFailure = { error };
      throwIfReadFailed();
    }
  }

  /** Also reads the blocks just behind a seek, and further ahead while reads are sequential. */
  async function fetchWithNeighbors(
    startIndex: number,
    endIndex: number,
    readAheadEnd: number,
  ): Promise<void> {
    const fetchStartIndex = blocks.has(startIndex - 1)
      ? startIndex
      : startIndex - READ_BEHIND_BLOCKS;
    const maxEndIndex = fetchStartIndex + MAX_BLOCK_COUNT - fetchedBlockCount;
    if (endIndex > maxEndIndex) {
      isLimitExceeded = true;
      return;
    }
    if (Math.abs(startIndex - previousEndIndex) > MAX_SEQUENTIAL_GAP_BLOCKS)
      runStartIndex = startIndex;
    const runBytes = (startIndex - runStartIndex) * BLOCK_BYTES;
    const runEnd =
      endIndex * BLOCK_BYTES + Math.min(runBytes * READ_AHEAD_RATIO, MAX_READ_AHEAD_BYTES);
    const fetchEndIndex = blocks.has(endIndex)
      ? endIndex
      : Math.max(endIndex, Math.ceil(Math.max(readAheadEnd, runEnd) / BLOCK_BYTES));
    await fetchBlocks(fetchStartIndex, Math.min(fetchEndIndex, maxEndIndex));
  }

  async function fetchMissingBlocks(
    startIndex: number,
    endIndex: number,
    readAheadEnd: number,
  ): Promise<void> {
    let missingStart = startIndex;
    let missingEnd = endIndex;
    while (missingStart < missingEnd && blocks.has(missingStart)) missingStart += 1;
    while (missingStart < missingEnd && blocks.has(missingEnd - 1)) missingEnd -= 1;
    if (missingStart < missingEnd) await fetchWithNeighbors(missingStart, missingEnd, readAheadEnd);
  }

  async function readBytes(
    offset: number,
    length: number,
    readAheadBytes = DEFAULT_READ_AHEAD_BYTES,
  ): Promise<Uint8Array> {
    const end = Math.min(offset + length, file.size);
    if (end <= offset) return new Uint8Array();
    const startIndex = Math.floor(offset / BLOCK_BYTES);
    const endIndex = Math.ceil(end / BLOCK_BYTES);
    await fetchMissingBlocks(startIndex, endIndex, end + readAheadBytes);

    const parts: Uint8Array[] = [];
    for (let position = offset; position < end;) {
      const range = blocks.get(Math.floor(position / BLOCK_BYTES));
      if (!range) return new Uint8Array();
      const part = range.bytes.subarray(position - range.start, end - range.start);
      if (part.length === end - offset) return part;
      parts.push(part);
      position += part.length;
    }
    return concatBytes(parts);
  }

  storeRange(0, Math.min(HEAD_BYTES, file.size), file.head);
  return { size: file.size, readBytes, isLimitExceeded: () => isLimitExceeded, throwIfReadFailed };
}
