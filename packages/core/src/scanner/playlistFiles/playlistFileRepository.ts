import { buildUpdate } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { isPathWithin } from '../../text';

export interface StoredPlaylistFile {
  id: string;
  sourceId: string | null;
  path: string;
  /** Identifies the version that was read. Empty until its playlist is saved whole. */
  signature: string;
  checksum: number | null;
  isAbsent: number;
  isFollowed: number;
  playlistId: string | null;
}

export function selectPlaylistFiles(
  database: SqlDatabase,
  sourceId: string,
): Promise<StoredPlaylistFile[]> {
  return database.query('SELECT * FROM playlistFiles WHERE sourceId = ?', [sourceId]);
}

/** Returns the row at `path`, or else that of an absent file with the same content, which moved. */
export async function selectPreviousFile(
  database: SqlDatabase,
  sourceId: string,
  path: string,
  checksum: number | null,
): Promise<StoredPlaylistFile | undefined> {
  const [file] = await database.query<StoredPlaylistFile>(
    `SELECT * FROM playlistFiles WHERE sourceId = ? AND path = ?
     UNION ALL SELECT * FROM playlistFiles WHERE isAbsent AND checksum = ? LIMIT 1`,
    [sourceId, path, checksum],
  );
  return file;
}

export async function selectFollowedFile(
  database: SqlDatabase,
  playlistId: string,
): Promise<StoredPlaylistFile | undefined> {
  const [file] = await database.query<StoredPlaylistFile>(
    'SELECT * FROM playlistFiles WHERE playlistId = ? AND isFollowed',
    [playlistId],
  );
  return file;
}

const FOLLOWING_PLAYLIST =
  'id = (SELECT playlistId FROM playlistFiles WHERE id = ? AND isFollowed)';

/** The playlist is hidden and not deleted, because an unmounted share can list as empty. */
export function buildAbsenceUpdate(fileId: string, isAbsent: boolean): SqlStatement[] {
  return [
    buildUpdate('playlistFiles', fileId, { isAbsent }),
    {
      sql: `UPDATE playlists SET isHidden = ? WHERE ${FOLLOWING_PLAYLIST}`,
      parameters: [Number(isAbsent), fileId],
    },
  ];
}

/** The file stays followed, so a later change can show it again. */
export function buildFollowingPlaylistDeletion(fileId: string): SqlStatement {
  return { sql: `DELETE FROM playlists WHERE ${FOLLOWING_PLAYLIST}`, parameters: [fileId] };
}

function buildFileRemoval({ id, isFollowed, checksum }: StoredPlaylistFile): SqlStatement[] {
  if (!isFollowed) return buildAbsenceUpdate(id, true);
  return [
    buildFollowingPlaylistDeletion(id),
    { sql: 'DELETE FROM playlistFiles WHERE id = ?', parameters: [id] },
    // A copy in another source, which was not shown twice, is read again at its next scan.
    {
      sql: "UPDATE playlistFiles SET signature = '' WHERE checksum = ? AND playlistId IS NULL",
      parameters: [checksum],
    },
  ];
}

/**
 * Deletes the playlists that follow a file within `directoryPath`. The user's own playlists stay,
 * and their files stay hidden if the directory is added again.
 */
export async function removePlaylistFiles(
  database: SqlDatabase,
  sourceId: string,
  directoryPath: string,
): Promise<void> {
  const files = await selectPlaylistFiles(database, sourceId);
  await database.executeBatch(
    files.filter(({ path }) => isPathWithin(path, directoryPath)).flatMap(buildFileRemoval),
  );
}
