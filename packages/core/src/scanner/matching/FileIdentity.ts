import type { SourceLocation, SourceType } from '../../sources';
import type { TrackRange } from '../../tags';
import { getFileName } from '../../text';

const DURATION_TOLERANCE_MS = 1000;
/** Two files with equal tags and durations this far apart can both match a third. */
export const CANDIDATE_RANGE_MS = 2 * DURATION_TOLERANCE_MS;

/** What `matchFiles` knows about a file, or about one CUE track of an image. */
export interface FileIdentity extends SourceLocation, TrackRange {
  sourceId: string;
  sourceType: SourceType;
  directoryPath: string;
  fileSize: number;
  modifiedAt: string;
  /** False for a remote file that was streamed but never added. */
  isInLibrary: boolean;
  /** Covers tag bytes, and is not unique. */
  contentHash: string;
  /** See `computeAudioKey`. */
  audioKey: string | null;
  /** Normalized title, artist and album tags; null when any of them is absent. */
  tagKey: string | null;
  durationMs: number;
  albumTitleKey: string | null;
  discNo: number | null;
  trackNo: number | null;
}

export interface StoredFile extends FileIdentity {
  fileId: number;
  trackId: string;
  /** True when an earlier scan found that the file is not at its path. */
  isAbsent: boolean;
}

export function isCueTrack({ startSample }: TrackRange): boolean {
  return startSample !== null;
}

/** Two imported files can have the same `path`, which is their picked name. */
export function getLocationKey({ sourceId, sourceType, path, documentId }: FileIdentity): string {
  return `${sourceId}/${sourceType === 'imported' ? (documentId ?? '') : path}`;
}

/** The name of the file and of its directory, which moving an album keeps. */
export function getPathSuffix({ directoryPath, path }: FileIdentity): string {
  return `${getFileName(directoryPath)}/${getFileName(path)}`;
}

/** Two files can match only when they have one of these keys in common. */
export function listMatchKeys(file: FileIdentity): string[] {
  const { contentHash, audioKey, tagKey, durationMs } = file;
  // Hundreds of files can have a ripper's tags, such as "Track 01", so the duration divides them.
  const bucketIndex = Math.floor(durationMs / DURATION_TOLERANCE_MS);
  const tagKeys = [bucketIndex, bucketIndex + 1].map((index) => tagKey && `${index}\n${tagKey}`);
  return [getLocationKey(file), contentHash, audioKey, ...tagKeys].filter((key) => key !== null);
}

/** An unknown value differs from none. */
export function areCompatible<Value>(first: Value | null, second: Value | null): boolean {
  return first === null || second === null || first === second;
}

export function canHaveSameAudio(first: FileIdentity, second: FileIdentity): boolean {
  return areCompatible(first.audioKey, second.audioKey);
}

export function haveSameDuration(first: FileIdentity, second: FileIdentity): boolean {
  return Math.abs(first.durationMs - second.durationMs) <= DURATION_TOLERANCE_MS;
}

export function haveSameAudio(first: FileIdentity, second: FileIdentity): boolean {
  return (
    first.audioKey !== null &&
    first.audioKey === second.audioKey &&
    first.startSample === second.startSample
  );
}

export function haveSameTags(first: FileIdentity, second: FileIdentity): boolean {
  return first.tagKey !== null && first.tagKey === second.tagKey && haveSameDuration(first, second);
}
