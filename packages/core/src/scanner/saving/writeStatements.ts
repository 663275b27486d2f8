import {
  buildForEachChunk,
  buildInserts,
  buildPlaceholders,
  buildUpdate,
  buildUpserts,
  splitIntoChunks,
  type ColumnValues,
} from '../../database';
import type { SqlStatement } from '../../platform';
import { groupByKey } from '../../scheduling';
import { createNameKey, getParentPath, hasTimestamps } from '../../text';
import { PARSER_VERSION, type ScannedFile, type TrackDescription } from '../reading/ScannedFile';
import { buildImageDetachments, buildReplacedLinkDeletions } from './imageStatements';
import { buildChapterStatements } from './chapterStatements';
import type { FileWrite } from './planFileWrites';
import { buildTrackMerge } from './trackMerge';

/** After the insert, triggers maintain these. */
const INSERT_ONLY_COLUMNS = [
  'addedAt',
  'fileId',
  'isInLibrary',
  'sourceType',
  'sourceId',
  'format',
  'fileSize',
  'durationMs',
];

function listAncestorPaths(path: string): string[] {
  return path === '' ? [''] : [...listAncestorPaths(getParentPath(path)), path];
}

export function buildDirectoryInserts(
  sourceId: string,
  directoryPaths: readonly string[],
): SqlStatement[] {
  const paths = new Set([...new Set(directoryPaths)].flatMap(listAncestorPaths));
  return buildInserts(
    'directories',
    [...paths].map((path) => ({ sourceId, path })),
    'ON CONFLICT DO NOTHING',
  );
}

/** Replaces the credits and genres of each track. */
export function buildCreditStatements(
  tracks: readonly { trackId: string; track: TrackDescription }[],
): SqlStatement[] {
  const trackIds = tracks.map(({ trackId }) => trackId);
  const credits = tracks.flatMap(({ trackId, track }) =>
    track.credits.map((credit) => ({ trackId, ...credit })),
  );
  const genres = tracks.flatMap(({ trackId, track }) =>
    track.genres.map((name, position) => ({
      trackId,
      position,
      genreKey: createNameKey(name),
      name,
    })),
  );
  return [
    ...buildForEachChunk(trackIds, (ids) => `DELETE FROM trackCredits WHERE trackId IN (${ids})`),
    ...buildForEachChunk(trackIds, (ids) => `DELETE FROM trackGenres WHERE trackId IN (${ids})`),
    ...buildInserts('trackCredits', credits),
    ...buildInserts('trackGenres', genres),
  ];
}

function buildTagStatements(writes: readonly FileWrite[], addedAt: string): SqlStatement[] {
  const rows = writes.map(({ trackId, fileId, file }) => ({
    ...file.track.columns,
    id: trackId,
    artworkPath: file.artworkPath,
    artistImagePath: file.artistImagePath,
    addedAt,
    fileId,
    isInLibrary: file.isInLibrary,
    sourceType: file.sourceType,
    sourceId: file.sourceType === 'imported' ? null : file.sourceId,
    format: file.stream.format,
    fileSize: file.fileSize,
    durationMs: file.durationMs,
  }));
  return [
    ...buildUpserts('tracks', rows, ['id'], INSERT_ONLY_COLUMNS),
    ...buildCreditStatements(writes.map(({ trackId, file }) => ({ trackId, track: file.track }))),
  ];
}

function buildLyricsStatements(writes: readonly FileWrite[]): SqlStatement[] {
  const replacedIds = writes
    .filter(({ replacesLyrics }) => replacesLyrics)
    .map(({ trackId }) => trackId);
  const rows = writes.flatMap(({ trackId, file: { lyricsText } }) =>
    lyricsText === null ? [] : { trackId, lyricsText, lyricsTimed: hasTimestamps(lyricsText) },
  );
  return [
    ...buildForEachChunk(replacedIds, (ids) => `DELETE FROM trackLyrics WHERE trackId IN (${ids})`),
    ...buildInserts('trackLyrics', rows, 'ON CONFLICT DO NOTHING'),
  ];
}

function createFileRow({ fileId, file }: FileWrite): ColumnValues {
  const { sourceId, directoryPath, path, documentId, isInLibrary, fileSize, modifiedAt } = file;
  const { contentHash, audioKey, sidecarSignature } = file;
  return {
    id: fileId,
    sourceId,
    directoryPath,
    path,
    documentId,
    isAbsent: false,
    isInLibrary,
    fileSize,
    modifiedAt,
    contentHash,
    audioKey,
    sidecarSignature,
    parserVersion: PARSER_VERSION,
    ...file.stream,
  };
}

function createTrackFileRow({ trackId, fileId, file }: FileWrite): ColumnValues {
  const { durationMs, tagKey, checksum, albumTitleKey, albumDirectory, discNo, trackNo } = file;
  return {
    trackId,
    fileId,
    durationMs,
    startSample: file.startSample,
    endSample: file.endSample,
    tagKey,
    checksum,
    albumTitleKey,
    albumDirectory,
    discNo,
    trackNo,
    ...file.loudness,
  };
}

/** Deletes the rows that only recorded that these files were listed. */
function buildUnreadFileDeletions(sourceId: string, files: readonly ScannedFile[]): SqlStatement[] {
  return [...groupByKey(files, ({ directoryPath }) => directoryPath)].flatMap(
    ([directoryPath, group]) =>
      splitIntoChunks(group.map(({ path }) => path)).map((paths) => ({
        sql: `DELETE FROM files WHERE sourceId = ? AND directoryPath = ?
          AND path IN (${buildPlaceholders(paths)}) AND contentHash IS NULL`,
        parameters: [sourceId, directoryPath, ...paths],
      })),
  );
}

/** `addedAt` applies to the new tracks. */
export function buildWriteStatements(
  sourceId: string,
  writes: readonly FileWrite[],
  addedAt: string,
): SqlStatement[] {
  const files = writes.map(({ file }) => file);
  const writesByFileId = new Map(writes.map((write) => [write.fileId, write]));
  return [
    ...writes.flatMap(({ trackId, mergedTrackIds }) =>
      mergedTrackIds.flatMap((droppedId) => buildTrackMerge(droppedId, trackId)),
    ),
    ...buildDirectoryInserts(
      sourceId,
      files.map(({ directoryPath }) => directoryPath),
    ),
    ...buildUnreadFileDeletions(sourceId, files),
    ...buildImageDetachments(writes),
    ...buildUpserts('files', [...writesByFileId.values()].map(createFileRow), ['id']),
    ...buildTagStatements(
      writes.filter(({ replacesTags }) => replacesTags),
      addedAt,
    ),
    ...writes
      .filter(({ replacesTags }) => !replacesTags)
      .map(({ trackId, file: { artworkPath, artistImagePath } }) =>
        buildUpdate('tracks', trackId, { artworkPath, artistImagePath }),
      ),
    ...buildUpserts('trackFiles', writes.map(createTrackFileRow), ['trackId', 'fileId']),
    ...buildReplacedLinkDeletions(writes),
    ...buildLyricsStatements(writes),
    ...buildChapterStatements(writes),
  ];
}
