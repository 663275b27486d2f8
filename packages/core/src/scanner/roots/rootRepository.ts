import { buildInsert, buildUpdate, countRows } from '../../database';
import { buildSubtreeCondition, FILES_WITH_TRACKS } from '../../library';
import type { SqlDatabase, SqlStatement } from '../../platform';
import type { Folder, SourceLocation } from '../../sources';
import { joinPath } from '../../text';
import { selectDirectoryPaths } from '../jobs/fileRepository';
import { IS_PROTECTED } from '../saving/removeFiles';
import { buildDirectoryInserts } from '../saving/writeStatements';

/** A mounted folder, or a server directory that was added. Roots never overlap. */
export interface LibraryRoot extends SourceLocation {
  id: string;
  sourceId: string;
  sourceType: 'folder' | 'webdav';
  lastScanAt: string | null;
  /** 1 for a server root whose scan has started, and has neither ended nor been cancelled. */
  isScanPending: number;
}

export function selectRoots(database: SqlDatabase): Promise<LibraryRoot[]> {
  return database.query<LibraryRoot>(
    `SELECT libraryRoots.*, type AS sourceType FROM libraryRoots JOIN sources ON sources.id = sourceId
    ORDER BY libraryRoots.rowid`,
  );
}

export function buildRootDeletion(rootId: string): SqlStatement {
  return { sql: 'DELETE FROM libraryRoots WHERE id = ?', parameters: [rootId] };
}

export function insertRoot(
  database: SqlDatabase,
  root: Pick<LibraryRoot, 'id' | 'sourceId' | 'path' | 'documentId'>,
  replacedRootIds: readonly string[],
): Promise<void> {
  return database.executeBatch([
    ...replacedRootIds.map(buildRootDeletion),
    buildInsert('libraryRoots', { ...root, isScanPending: 1 }),
  ]);
}

export function updateRoot(
  database: SqlDatabase,
  rootId: string,
  changes: Partial<Pick<LibraryRoot, 'lastScanAt' | 'isScanPending'>>,
): Promise<void> {
  return database.executeBatch([buildUpdate('libraryRoots', rootId, changes)]);
}

/** Moves the files of `child` to `parent`, which contains it. The next scan reads them again. */
export async function moveNestedFolderFiles(
  database: SqlDatabase,
  child: Folder,
  parent: Folder,
): Promise<void> {
  const prefix = child.location.slice(parent.location.length + 1);
  const paths = (await selectDirectoryPaths(database, child.id)).map((path) =>
    path === '' ? prefix : joinPath(prefix, path),
  );
  await database.executeBatch([
    ...buildDirectoryInserts(parent.id, paths),
    {
      sql: `UPDATE files SET sourceId = ?, path = ? || path,
          directoryPath = rtrim(? || directoryPath, '/'), sidecarSignature = NULL
        WHERE sourceId = ?`,
      parameters: [parent.id, `${prefix}/`, `${prefix}/`, child.id],
    },
    {
      sql: 'UPDATE OR REPLACE playlistFiles SET sourceId = ?, path = ? || path WHERE sourceId = ?',
      parameters: [parent.id, `${prefix}/`, child.id],
    },
  ]);
}

/** Counts the missing tracks that removing the directory from the library deletes. */
export function countRemovableMissingTracks(
  database: SqlDatabase,
  sourceId: string,
  path: string,
): Promise<number> {
  const { sql, parameters } = buildSubtreeCondition(sourceId, path);
  return countRows(database, FILES_WITH_TRACKS, {
    sql: `${sql} AND files.id = tracks.fileId AND tracks.isInLibrary AND missing AND NOT ${IS_PROTECTED}`,
    parameters,
  });
}
