export type { Playlist, PlaylistEntry, PlaylistSummary } from './Playlist';
export { createPlaylistService, type PlaylistService } from './playlistService';
