import CRC32 from 'crc-32';
import pLimit, { type LimitFunction } from 'p-limit';
import { getErrorCode, LinnetError, throwIfAborted, type ErrorCode } from '../../errors';
import { findCover, type LibrarySource, type SourceEntry, type TrackFiles } from '../../sources';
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
import { createCueSheetReader } from './cueSheetReader';
import { describeFile } from './interpretTags';
import type { ScannedFile } from './ScannedFile';
import { getSidecarSignature } from './sidecarSignature';

/** Bounds the memory of a scan, since a cover can have 20 MB. */
const COVER_CONCURRENCY = 6;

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
  /** Absent for an embedded value. */
  sidecar?: SourceEntry;
}

const ABSENT_VALUE: OptionalValue = { value: null, needsRetry: false };

interface FileReaderOptions {
  source: LibrarySource;
  artworkStorage: ArtworkStorage;
  legacyTagEncoding: LegacyTagEncoding;
  limitRequests: LimitFunction;
  /** Receives the failures that do not prevent saving a track. */
  result: ScanResult;
  signal: AbortSignal | undefined;
}

/** Resolves with one element per track of the audio file. */
export type ReadFile = (files: TrackFiles) => Promise<ScannedFile[]>;

/** Creates the reader for one scan. It reads each distinct cover once. */
export function createFileReader({
  source,
  artworkStorage,
  legacyTagEncoding,
  limitRequests,
  result,
  signal,
}: FileReaderOptions): ReadFile {
  const coversByKey = new Map<string, Promise<OptionalValue>>();
  const limitCovers = pLimit(COVER_CONCURRENCY);
  const readFileTracks = createCueSheetReader({ readWholeFile, legacyTagEncoding, result });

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
      limitCovers(readOptionalValue, path, async () =>
        artworkStorage.saveArtwork(await readBytes()),
      );
    coversByKey.set(key, cover);
    return cover;
  }

  async function saveImageFile(image: SourceEntry | null | undefined): Promise<OptionalValue> {
    if (!image) return ABSENT_VALUE;
    const readBytes = (): Promise<Uint8Array> =>
      readWholeFile(image, MAX_ARTWORK_BYTES, 'artwork_too_large');
    return { ...(await saveCoverOnce(image.path, image.path, readBytes)), sidecar: image };
  }

  async function readArtwork(
    { audio, images }: TrackFiles,
    { cover, albumTitle }: AudioTags,
  ): Promise<OptionalValue> {
    const embedded = cover
      ? await saveCoverOnce(
          `${albumTitle ?? ''}\n${cover.fingerprint}`,
          audio.path,
          cover.readBytes,
        )
      : ABSENT_VALUE;
    if (embedded.value !== null || embedded.needsRetry) return embedded;
    return saveImageFile(
      images.coverGroups.map((group) => findCover(group, albumTitle)).find(Boolean),
    );
  }

  async function readLyrics(sidecar: SourceEntry | null, tags: AudioTags): Promise<OptionalValue> {
    if (tags.lyricsText !== null || !sidecar) return { value: tags.lyricsText, needsRetry: false };
    const lyrics = await readOptionalValue(sidecar.path, async () => {
      const bytes = await readWholeFile(sidecar, MAX_LYRICS_BYTES, 'lyrics_too_large');
      const text = decodeText(bytes, legacyTagEncoding);
      return text.trim() === '' ? null : text;
    });
    return { ...lyrics, sidecar };
  }

  return async function readFile(files) {
    const { audio } = files;
    // A scan never downloads an iCloud file, so its tags are read once it is on the device.
    if (audio.isPlaceholder)
      return [describeFile(source, files, EMPTY_TAGS, `placeholder:${audio.path}`)];

    const head = await readRange(audio, 0, Math.min(HEAD_BYTES, audio.size));
    const tags = await readTags({
      name: audio.name,
      size: audio.size,
      head,
      readRange: (start, end) => readRange(audio, start, end),
      legacyTagEncoding,
    });
    for (const code of tags.exceededLimits) result.failures.push({ path: audio.path, code });

    const { tracks, usedSheet, hasUnreadSheet } = await readFileTracks(files, tags);
    const artwork = await readArtwork(files, tracks[0]?.tags ?? tags);
    const artistImage = await saveImageFile(files.images.artistImage);
    // The lyrics of a whole image fit none of its tracks.
    const lyrics = tracks.length > 1 ? ABSENT_VALUE : await readLyrics(files.lyrics, tags);
    const needsRetry =
      artwork.needsRetry || artistImage.needsRetry || lyrics.needsRetry || hasUnreadSheet;
    const contentHash = computeContentHash(head, audio.size);
    const sidecarFields = {
      sidecarSignature: needsRetry ? null : getSidecarSignature(files),
      artworkPath: artwork.value,
      artistImagePath: artistImage.value,
      lyricsText: lyrics.value,
      usedSidecars: [artwork, lyrics]
        .flatMap(({ value, sidecar }) => (value !== null && sidecar ? sidecar : []))
        .concat(usedSheet ?? []),
      hasUnreadSheet,
    };
    return tracks.map((track) => {
      const file = {
        ...describeFile(source, files, track.tags, contentHash),
        ...track.range,
        ...sidecarFields,
      };
      return { ...file, checksum: CRC32.str(JSON.stringify(file)) };
    });
  };
}
