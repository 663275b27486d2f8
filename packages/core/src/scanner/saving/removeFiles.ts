import type { CoreContext } from '../../context';
import { buildForEachChunk, buildPlaceholders, queryByValues, queryInChunks } from '../../database';
import { buildSubtreeCondition, FILES_WITH_TRACKS } from '../../library';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { IS_IN_PLAYLIST } from '../../playlists';
import { forEachInChunks, processInChunks } from '../../scheduling';
import type { SourceType } from '../../sources';
import { buildLinkDeletions, buildUnlinkedFileUpdates, type TrackLink } from './imageStatements';

export const IS_PROTECTED = `(tracks.isFavorite = 1 OR ${IS_IN_PLAYLIST})`;

const HAS_OTHER_FILE = `EXISTS (SELECT 1 FROM trackFiles AS others
  WHERE others.trackId = tracks.id AND others.fileId != files.id)`;

const HAS_FILE_OF_OTHER_TYPE = `EXISTS (SELECT 1 FROM trackLocations AS others
  WHERE others.trackId = trackFiles.trackId AND others.fileId != files.id
    AND others.sourceType != sources.type)`;

const HAS_DOWNLOAD = `EXISTS (SELECT 1 FROM localCopies
  WHERE localCopies.fileId = files.id AND kind = 'download' AND localCopies.path IS NOT NULL)`;

/** Fills one statement of each kind. */
const FILES_PER_STEP = 900;

type WriteContext = Pick<CoreContext, 'database' | 'events'>;

interface RemovedFile extends TrackLink {
  /** 1 when the track stays, because it has another file. */
  keepsTrack: number;
}

/**
 * Puts files with nearby ids together. Their rows share pages, which makes SQLite's deletion a
 * third faster. A full sort would be one long step.
 */
async function clusterFiles(files: readonly RemovedFile[]): Promise<RemovedFile[]> {
  const clusters = new Map<number, RemovedFile[]>();
  await forEachInChunks(files, (file) => {
    const clusterKey = Math.floor(file.fileId / FILES_PER_STEP);
    const cluster = clusters.get(clusterKey) ?? [];
    cluster.push(file);
    clusters.set(clusterKey, cluster);
  });
  return ([] as RemovedFile[]).concat(...clusters.values());
}

/**
 * Deletes the files, and each track that has no other with its links. An image stays while it holds
 * a track that is not among `files`.
 */
async function deleteFiles(
  { events }: WriteContext,
  connection: SqlDatabase,
  files: readonly RemovedFile[],
  furtherStatements: readonly SqlStatement[] = [],
): Promise<number> {
  const deletedIds = new Set<string>();
  const statements: SqlStatement[] = [];

  function addDeletions(chunk: RemovedFile[]): void {
    const trackIds: string[] = [];
    for (const { trackId, keepsTrack } of chunk) {
      if (keepsTrack || deletedIds.has(trackId)) continue;
      deletedIds.add(trackId);
      trackIds.push(trackId);
    }
    statements.push(
      ...buildForEachChunk(trackIds, (ids) => `DELETE FROM tracks WHERE id IN (${ids})`),
      ...buildLinkDeletions(chunk.filter((file) => file.keepsTrack)),
      ...buildUnlinkedFileUpdates(chunk.map(({ fileId }) => fileId)),
    );
  }

  await processInChunks(await clusterFiles(files), addDeletions, { chunkSize: FILES_PER_STEP });
  await connection.executeBatch([...statements, ...furtherStatements]);
  if (deletedIds.size > 0) events.emit('itemsDeleted', 'track', deletedIds);
  return deletedIds.size;
}

/** Deletes those files of `trackIds` whose source is of `sourceType`. */
export function deleteTrackFiles(
  context: WriteContext,
  trackIds: readonly string[],
  sourceType: SourceType,
): Promise<number> {
  return context.database.runExclusively(async (connection) => {
    const files = await queryInChunks<RemovedFile>(connection, trackIds, (ids) => ({
      sql: `SELECT files.id AS fileId, trackId, ${HAS_FILE_OF_OTHER_TYPE} AS keepsTrack
        FROM trackFiles CROSS JOIN files ON files.id = trackFiles.fileId
        CROSS JOIN sources ON sources.id = files.sourceId
        WHERE type = ? AND trackId IN (${buildPlaceholders(ids)})`,
      parameters: [sourceType, ...ids],
    }));
    return deleteFiles(context, connection, files);
  });
}

/**
 * Deletes the source's files within `directoryPath`. A downloaded file, and the only file of a
 * favorite or a playlist track, is kept as absent, so that it can be matched again.
 */
export function removeSubtree(
  context: WriteContext,
  sourceId: string,
  directoryPath: string,
): Promise<number> {
  const { sql, parameters } = buildSubtreeCondition(sourceId, directoryPath);
  return context.database.runExclusively(async (connection) => {
    const files = await connection.query<RemovedFile>(
      `SELECT files.id AS fileId, trackId, ${HAS_OTHER_FILE} AS keepsTrack FROM ${FILES_WITH_TRACKS}
      WHERE ${sql} AND NOT ${HAS_DOWNLOAD} AND (keepsTrack OR NOT ${IS_PROTECTED})`,
      parameters,
    );
    return deleteFiles(context, connection, files, [
      { sql: `DELETE FROM files WHERE ${sql} AND contentHash IS NULL`, parameters },
      { sql: `UPDATE files SET isAbsent = 1 WHERE ${sql}`, parameters },
    ]);
  });
}

/** Deletes those of `trackIds` that are still missing, and resolves with their number. */
export function deleteMissingTracks(
  context: WriteContext,
  trackIds: readonly string[],
  protectOnCleanup: boolean,
): Promise<number> {
  return context.database.runExclusively(async (connection) => {
    const files = await queryByValues<RemovedFile>(
      connection,
      trackIds,
      (ids) => `SELECT trackFiles.fileId, trackId, 0 AS keepsTrack
        FROM trackFiles CROSS JOIN tracks ON tracks.id = trackId
        WHERE trackId IN (${ids}) AND missing ${protectOnCleanup ? `AND NOT ${IS_PROTECTED}` : ''}`,
    );
    return deleteFiles(context, connection, files);
  });
}
