import { buildInsert, buildUpdate, countRows } from '../../database';
import type { SqlDatabase } from '../../platform';
import type { Folder } from './Folder';

export function selectFolders(database: SqlDatabase): Promise<Folder[]> {
  return database.query<Folder>('SELECT * FROM folders ORDER BY displayName COLLATE NOCASE');
}

export function countSourceTracks(database: SqlDatabase, sourceId: string): Promise<number> {
  return countRows(database, 'tracks', {
    sql: 'sourceId = ? AND missing = 0',
    parameters: [sourceId],
  });
}

export async function insertFolder(database: SqlDatabase, folder: Folder): Promise<void> {
  await database.executeBatch([buildInsert('folders', { ...folder })]);
}

export async function updateFolder(
  database: SqlDatabase,
  folderId: string,
  changes: Partial<Omit<Folder, 'id'>>,
): Promise<void> {
  await database.executeBatch([buildUpdate('folders', folderId, changes)]);
}

export async function deleteFolder(database: SqlDatabase, folderId: string): Promise<void> {
  await database.executeBatch([
    { sql: 'DELETE FROM folders WHERE id = ?', parameters: [folderId] },
  ]);
}

/** Moves the tracks of `child` to `parent`, which contains it, and deletes `child`. */
export async function mergeNestedFolder(
  database: SqlDatabase,
  parent: Folder,
  child: Folder,
): Promise<void> {
  const pathPrefix = `${child.location.slice(parent.location.length + 1)}/`;
  await database.executeBatch([
    {
      sql: `UPDATE tracks SET sourceId = ?, path = ? || path,
              directoryPath = rtrim(? || directoryPath, '/'), sidecarSignature = NULL
            WHERE sourceId = ?`,
      parameters: [parent.id, pathPrefix, pathPrefix, child.id],
    },
    { sql: 'DELETE FROM folders WHERE id = ?', parameters: [child.id] },
  ]);
}
