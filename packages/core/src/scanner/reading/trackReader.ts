import type { LimitFunction } from 'p-limit';
import { getErrorCode, LinnetError, throwIfAborted, type ErrorCode } from '../../errors';
import { hasTimestamps } from '../../lyrics';
import type { LibrarySource, SourceEntry, TrackFiles } from '../../sources';
import {
  computeContentHash,
  EMPTY_TAGS,
  HEAD_BYTES,
  MAX_ARTWORK_BYTES,
  MAX_LYRICS_BYTES,
  readTags,
  type AudioTags,
} from '../../tags';
import { decodeText, type LegacyTagEncoding } from '../../text';
import { recordEntryFailure, type ScanResult } from '../jobs/ScanResult';
import type { ArtworkStorage } from './artworkStorage';
import { interpretTags } from './interpretTags';
import type { ScannedTrack } from './ScannedTrack';

/** Reading the same bytes again would fail in the same way. */
const PERMANENT_FAILURE_CODES = new Set<ErrorCode>([
  'artwork_too_large',
  'artwork_unreadable',
  'lyrics_too_large',
  'tags_too_large',
]);

/** Lyrics text or an artwork path. A track is saved even when reading one fails. */
interface OptionalValue {
  value: string | null;
  needsRetry: boolean;
}

const ABSENT_VALUE: OptionalValue = { value: null, needsRetry: false };

interface TrackReaderOptions {
  source: LibrarySource;
  artworkStorage: ArtworkStorage;
  legacyTagEncoding: LegacyTagEncoding;
  limitRequests: LimitFunction;
  /** Receives the failures that do not prevent saving a track. */
  result: ScanResult;
  signal: AbortSignal | undefined;
}

export type ReadTrack = (files: TrackFiles<SourceEntry>) => Promise<ScannedTrack>;

export function getSidecarSignature({ lyrics, cover }: TrackFiles<SourceEntry>): string {
  return [lyrics, cover]
    .map((file) => (file ? `${file.name}:${file.size}:${file.modifiedAt}` : ''))
    .join('/');
}

/** Creates the reader for one scan. It reads each distinct cover once. */
export function createTrackReader({
  source,
  artworkStorage,
  legacyTagEncoding,
  limitRequests,
  result,
  signal,
}: TrackReaderOptions): ReadTrack {
  const coversByKey = new Map<string, Promise<OptionalValue>>();

  function readRange(file: SourceEntry, start: number, end: number): Promise<Uint8Array> {
    return limitRequests(() => {
      throwIfAborted(signal);
      return end > start ? source.readRange(file, start, end) : new Uint8Array();
    });
  }

  async function readWholeFile(
    file: SourceEntry,
    maxBytes: number,
    limitCode: ErrorCode,
  ): Promise<Uint8Array> {
    if (file.size > maxBytes)
      throw new LinnetError(limitCode, `size ${file.size} of ${file.path} exceeds ${maxBytes}`);
    return readRange(file, 0, file.size);
  }

  async function readOptionalValue(
    path: string,
    readValue: () => Promise<string | null>,
  ): Promise<OptionalValue> {
    try {
      return { value: await readValue(), needsRetry: false };
    } catch (error) {
      recordEntryFailure(result, path, error);
      return { value: null, needsRetry: !PERMANENT_FAILURE_CODES.has(getErrorCode(error)) };
    }
  }

  function saveCoverOnce(
    key: string,
    path: string,
    readBytes: () => Promise<Uint8Array>,
  ): Promise<OptionalValue> {
    const cover =
      coversByKey.get(key) ??
      readOptionalValue(path, async () => artworkStorage.saveArtwork(await readBytes()));
    coversByKey.set(key, cover);
    return cover;
  }

  async function readArtwork(
    { audio, cover }: TrackFiles<SourceEntry>,
    tags: AudioTags,
    albumKey: string,
  ): Promise<OptionalValue> {
    const embedded = tags.cover
      ? await saveCoverOnce(
          `${albumKey}\n${tags.cover.fingerprint}`,
          audio.path,
          tags.cover.readBytes,
        )
      : ABSENT_VALUE;
    if (embedded.value !== null || embedded.needsRetry || !cover) return embedded;
    return saveCoverOnce(cover.path, cover.path, () =>
      readWholeFile(cover, MAX_ARTWORK_BYTES, 'artwork_too_large'),
    );
  }

  async function readLyrics(sidecar: SourceEntry | null, tags: AudioTags): Promise<OptionalValue> {
    if (tags.lyricsText !== null || !sidecar) return { value: tags.lyricsText, needsRetry: false };
    return readOptionalValue(sidecar.path, async () => {
      const text = decodeText(await readWholeFile(sidecar, MAX_LYRICS_BYTES, 'lyrics_too_large'));
      return text.trim() === '' ? null : text;
    });
  }

  /** A scan never downloads an iCloud file, so its tags are read once it is on the device. */
  function describePlaceholder(audio: SourceEntry): ScannedTrack {
    return {
      ...interpretTags(source, audio, EMPTY_TAGS),
      contentHash: `placeholder:${audio.path}`,
      sidecarSignature: null,
      artworkPath: null,
      lyricsText: null,
      lyricsTimed: false,
      isInLibrary: true,
    };
  }

  return async function readTrack(files) {
    const { audio } = files;
    if (audio.isPlaceholder) return describePlaceholder(audio);

    const head = await readRange(audio, 0, Math.min(HEAD_BYTES, audio.size));
    const tags = await readTags({
      name: audio.name,
      size: audio.size,
      head,
      readRange: (start, end) => readRange(audio, start, end),
      legacyTagEncoding,
    });
    for (const code of tags.exceededLimits) result.failures.push({ path: audio.path, code });
    const fields = interpretTags(source, audio, tags);
    const artwork = await readArtwork(files, tags, fields.albumKey);
    const lyrics = await readLyrics(files.lyrics, tags);
    return {
      ...fields,
      contentHash: computeContentHash(head, audio.size),
      sidecarSignature: artwork.needsRetry || lyrics.needsRetry ? null : getSidecarSignature(files),
      artworkPath: artwork.value,
      lyricsText: lyrics.value,
      lyricsTimed: lyrics.value !== null && hasTimestamps(lyrics.value),
      isInLibrary: true,
    };
  };
}
