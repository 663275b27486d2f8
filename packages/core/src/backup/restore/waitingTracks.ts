import type { SqlStatement } from '../../platform';
import {
  buildWriteStatements,
  describeFile,
  planFileWrites,
  type ScannedFile,
} from '../../scanner';
import type { SourceEntry } from '../../sources';
import { EMPTY_TAGS } from '../../tags';
import { getFileName } from '../../text';
import { buildAwaitedSourceUpsert, type AwaitedSource } from '../awaitedSources';
import type { BackupFile } from './matchTracks';

function createList(value: string | null): string[] {
  return value === null ? [] : [value];
}

/** The file is not in the library, so only favorites, playlists and the history show its track. */
function describeWaitingFile(
  { track, directoryPath, startSample }: BackupFile,
  sourceId: string,
): ScannedFile {
  const { tags, durationMs, file } = track;
  const { path, fileSize: size, modifiedAt, contentHash, audioKey } = file;
  const audio: SourceEntry = {
    name: getFileName(path),
    path,
    documentId: null,
    size,
    modifiedAt,
    isDirectory: false,
    isPlaceholder: false,
  };
  const scannedFile = describeFile(
    { sourceId, sourceType: 'folder' },
    { audio, directoryPath },
    {
      ...EMPTY_TAGS,
      ...tags,
      artists: createList(tags.artist),
      albumArtists: createList(tags.albumArtist),
      durationMs,
      audioKey,
    },
    contentHash,
  );
  return { ...scannedFile, startSample, isInLibrary: false };
}

/**
 * Plans a missing track for each of `files`, with an absent file in the stand-in for `source`. The
 * scan that finds the file continues that track, as it does after a folder was removed and added.
 */
export function planWaitingTracks(
  files: readonly BackupFile[],
  source: AwaitedSource,
  lastFileId: number,
): { trackIds: string[]; statements: SqlStatement[] } {
  const matches = files.map((file) => ({
    file: describeWaitingFile(file, source.id),
    previousFile: undefined,
    trackIds: [],
  }));
  const writes = planFileWrites(matches, [], lastFileId);
  return {
    trackIds: writes.map(({ trackId }) => trackId),
    statements: [
      ...buildAwaitedSourceUpsert(source),
      ...buildWriteStatements(source.id, writes, new Date().toISOString()),
      { sql: 'UPDATE files SET isAbsent = 1 WHERE id > ?', parameters: [lastFileId] },
    ],
  };
}
