import type { Database } from '../../database';
import { resolveWaitingEntries, selectAllItems } from '../../playlists';
import { isAlbumList } from './albumLists';
import { buildFollowingPlaylistDeletion, selectFollowedFile } from './playlistFileRepository';

/**
 * Resolves the entries whose songs have arrived. An album's list that was copied ahead of its last
 * songs is only now recognized as one. Albums must be up to date.
 */
export async function refreshPlaylistEntries(database: Database): Promise<void> {
  for (const playlistId of await resolveWaitingEntries(database)) {
    const file = await selectFollowedFile(database, playlistId);
    if (file && (await isAlbumList(database, file, await selectAllItems(database, playlistId))))
      await database.executeBatch([buildFollowingPlaylistDeletion(file.id)]);
  }
}
