import type { CoreContext } from '../CoreContext';

export interface PlaylistService {
  deletePlaylist: (playlistId: string) => Promise<void>;
}

export function createPlaylistService({ database, events }: CoreContext): PlaylistService {
  return {
    async deletePlaylist(playlistId) {
      await database.executeBatch([
        { sql: 'DELETE FROM playlists WHERE id = ?', parameters: [playlistId] },
      ]);
      events.emit('dataChanged', 'playlists');
    },
  };
}
