export type { Playlist, PlaylistEntry, PlaylistSummary } from './Playlist';
export { definePlaylistList, selectPlaylist } from './playlistRepository';
export { createPlaylistService, type PlaylistService } from './playlistService';
