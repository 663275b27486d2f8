import { buildInsert, buildUpserts } from '../../database';
import type { SqlDatabase } from '../../platform';
import { buildSourceRemoval } from '../sourceRepository';

export interface Folder {
  id: string;
  displayName: string;
  bookmark: string;
  /** See `OpenedDirectory.location`. */
  location: string;
}

export function selectFolders(database: SqlDatabase): Promise<Folder[]> {
  return database.query<Folder>(
    `SELECT id, name AS displayName, bookmark, location FROM folders JOIN sources USING (id)
    ORDER BY name COLLATE NOCASE`,
  );
}

/** A new folder is saved together with its library root. */
export function upsertFolder(
  database: SqlDatabase,
  { id, displayName, bookmark, location }: Folder,
): Promise<void> {
  return database.executeBatch([
    ...buildUpserts('sources', [{ id, type: 'folder', name: displayName }], ['id']),
    ...buildUpserts('folders', [{ id, bookmark, location }], ['id']),
    buildInsert('libraryRoots', { id, sourceId: id, path: '' }, 'ON CONFLICT DO NOTHING'),
  ]);
}

export function deleteFolder(database: SqlDatabase, folderId: string): Promise<void> {
  return database.executeBatch(buildSourceRemoval('folders', folderId));
}
