import { buildForEachChunk, splitIntoChunks } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { buildEntryExpansion } from '../../playlists';
import { IMPORTED_SOURCE_ID } from '../../sources';
import type { FileWrite } from './planFileWrites';
import { buildTrackMerge, COPY_FAVORITE } from './trackMerge';

const COPIED_COLUMNS = `sourceId, directoryPath, path, isInLibrary, fileSize, modifiedAt,
  contentHash, audioKey, parserVersion, format, codec, sampleRate, bitDepth`;

/** The row with an import's storage path owns that file, and deletes it with its last track. */
const COPIED_DOCUMENT_ID = `CASE WHEN sourceId != '${IMPORTED_SOURCE_ID}' THEN documentId END`;
/** Each link takes two of a statement's 999 parameters. */
const LINKS_PER_STATEMENT = 450;

export interface TrackLink {
  trackId: string;
  fileId: number;
}

/**
 * Deletes each of `fileIds` that has lost its last track. An image that has lost only some is read
 * again by the next scan that lists it.
 */
export function buildUnlinkedFileUpdates(fileIds: readonly number[]): SqlStatement[] {
  return [
    ...buildEmptyFileDeletions(fileIds),
    ...buildForEachChunk(
      fileIds,
      (ids) => `UPDATE files SET sidecarSignature = NULL WHERE id IN (${ids})`,
    ),
  ];
}

function buildEmptyFileDeletions(fileIds: readonly number[]): SqlStatement[] {
  return buildForEachChunk(
    [...new Set(fileIds)],
    (ids) => `DELETE FROM files WHERE id IN (${ids})
      AND NOT EXISTS (SELECT 1 FROM trackFiles WHERE fileId = files.id)`,
  );
}

export function buildLinkDeletions(links: readonly TrackLink[]): SqlStatement[] {
  return splitIntoChunks(links, LINKS_PER_STATEMENT).map((chunk) => ({
    sql: `DELETE FROM trackFiles WHERE rowid IN (
      SELECT trackFiles.rowid FROM (VALUES ${chunk.map(() => '(?, ?)').join(', ')})
      CROSS JOIN trackFiles ON trackId = column1 AND fileId = column2)`,
    parameters: chunk.flatMap(({ trackId, fileId }) => [trackId, fileId]),
  }));
}

function mapAbsentCopyIds(writes: readonly FileWrite[]): Map<number, number> {
  return new Map(
    writes.flatMap(({ fileId, absentCopyId }) =>
      absentCopyId === null ? [] : [[fileId, absentCopyId] as const],
    ),
  );
}

/** Precedes `writes`. Moves the stored tracks of each image to its `absentCopyId`. */
export function buildImageDetachments(writes: readonly FileWrite[]): SqlStatement[] {
  return [...mapAbsentCopyIds(writes)].flatMap(([fileId, absentCopyId]) =>
    [
      `INSERT INTO files (id, isAbsent, documentId, ${COPIED_COLUMNS})
        SELECT ?, 1, ${COPIED_DOCUMENT_ID}, ${COPIED_COLUMNS} FROM files WHERE id = ?`,
      'UPDATE trackFiles SET fileId = ? WHERE fileId = ?',
    ].map((sql) => ({ sql, parameters: [absentCopyId, fileId] })),
  );
}

/** Follows `writes`. Removes each written track from the row that it has left. */
export function buildReplacedLinkDeletions(writes: readonly FileWrite[]): SqlStatement[] {
  const absentCopyIds = mapAbsentCopyIds(writes);
  const links = writes.flatMap(({ trackId, fileId, replacedFileId }) => {
    if (replacedFileId === null) return [];
    const previousId = absentCopyIds.get(replacedFileId) ?? replacedFileId;
    return previousId === fileId ? [] : { trackId, fileId: previousId };
  });
  return [
    ...buildLinkDeletions(links),
    ...buildEmptyFileDeletions(links.map(({ fileId }) => fileId)),
  ];
}

/**
 * Follows `writes`. Passes the favorite and the playlist entries of each image that was one track
 * to all of its tracks. The first one also gets its plays.
 */
export async function buildImageSplits(
  database: SqlDatabase,
  writes: readonly FileWrite[],
): Promise<SqlStatement[]> {
  const statements: SqlStatement[] = [];
  for (const { splitTrack, fileId, trackId } of writes) {
    if (!splitTrack) continue;
    const imageId = splitTrack.trackId;
    const trackIds = writes
      .filter((write) => write.fileId === fileId)
      .map((write) => write.trackId);
    const entries = await database.query<{ entryId: number }>(
      'SELECT entryId FROM playlistItems WHERE trackId = ?',
      [imageId],
    );
    statements.push(
      ...entries.flatMap(({ entryId }) => buildEntryExpansion(entryId, trackIds)),
      ...trackIds.map((id) => ({ sql: COPY_FAVORITE, parameters: [id, imageId] })),
      {
        sql: 'UPDATE trackStats SET resumePositionMs = NULL WHERE trackId = ?',
        parameters: [imageId],
      },
      ...buildLinkDeletions([splitTrack]),
      ...buildEmptyFileDeletions([splitTrack.fileId]),
      ...(splitTrack.hasOtherFile ? [] : buildTrackMerge(imageId, trackId)),
    );
  }
  return statements;
}
