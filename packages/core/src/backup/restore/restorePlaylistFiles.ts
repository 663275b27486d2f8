// A playlist file is known by its checksum. A scan passes an absent row to the next file that has it.

import { v4 as createUuid } from 'uuid';
import { buildInsert, buildUpdate } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { buildPlaylistInsert } from '../../playlists';
import { buildFollowingPlaylistDeletion, type StoredPlaylistFile } from '../../scanner';
import { groupByKey } from '../../scheduling';
import type { BackupPlaylistFile } from '../format/Backup';

function selectFilesWithChecksum(
  database: SqlDatabase,
  checksum: number,
): Promise<StoredPlaylistFile[]> {
  return database.query(
    'SELECT * FROM playlistFiles WHERE checksum = ? ORDER BY isFollowed, playlistId IS NULL',
    [checksum],
  );
}

function buildAbsentFileInsert(
  { path, checksum }: BackupPlaylistFile,
  playlistId: string | null,
): SqlStatement {
  return buildInsert('playlistFiles', {
    id: createUuid(),
    path,
    checksum,
    signature: '',
    isAbsent: true,
    isFollowed: playlistId !== null,
    playlistId,
  });
}

/** Keeps the files of edited and deleted playlists from appearing as playlists again. */
export async function restoreUnfollowedFiles(
  connection: SqlDatabase,
  files: readonly BackupPlaylistFile[],
): Promise<void> {
  for (const [checksum, equalFiles] of groupByKey(files, (file) => file.checksum)) {
    const storedFiles = await selectFilesWithChecksum(connection, checksum);
    const statements = equalFiles.flatMap((file, index) => {
      const storedFile = storedFiles[index];
      if (!storedFile) return buildAbsentFileInsert(file, null);
      return [
        buildFollowingPlaylistDeletion(storedFile.id),
        buildUpdate('playlistFiles', storedFile.id, { isFollowed: false }),
      ];
    });
    await connection.executeBatch(statements);
  }
}

/** Resolves with the id of the playlist that follows `file`, which is hidden until the file is found. */
export async function reserveFilePlaylist(
  connection: SqlDatabase,
  file: BackupPlaylistFile & { name: string },
): Promise<string> {
  const storedFiles = await selectFilesWithChecksum(connection, file.checksum);
  const storedId = storedFiles.find(({ playlistId }) => playlistId !== null)?.playlistId;
  if (storedId) return storedId;

  const playlistId = createUuid();
  await connection.executeBatch([
    buildPlaylistInsert(playlistId, file.name, { isHidden: true }),
    buildAbsentFileInsert(file, playlistId),
  ]);
  return playlistId;
}
