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
    itemType TEXT NOT NULL CHECK (itemType IN ('track', 'station')),
    itemId TEXT NOT NULL,
    position INTEGER NOT NULL
  )`,
  'CREATE INDEX playlistItemsByPosition ON playlistItems (playlistId, position, itemType)',
  'CREATE INDEX playlistItemsByItem ON playlistItems (itemId)',
];
