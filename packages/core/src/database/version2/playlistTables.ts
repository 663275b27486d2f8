export const PLAYLIST_TABLES = [
  `CREATE TABLE playlists (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchKey TEXT NOT NULL
  )`,
  `CREATE TABLE playlistItems (
    entryId INTEGER PRIMARY KEY AUTOINCREMENT,
    playlistId TEXT NOT NULL REFERENCES playlists (id) ON DELETE CASCADE,
    trackId TEXT REFERENCES tracks (id) ON DELETE CASCADE,
    stationId TEXT REFERENCES stations (id) ON DELETE CASCADE,
    position INTEGER NOT NULL
  )`,
  'CREATE INDEX playlistItemsByPosition ON playlistItems (playlistId, position, stationId)',
  'CREATE INDEX playlistItemsByTrack ON playlistItems (trackId)',
  'CREATE INDEX playlistItemsByStation ON playlistItems (stationId) WHERE stationId IS NOT NULL',
];
