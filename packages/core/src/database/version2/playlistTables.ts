import { markStale } from './staleKeyTables';

const HAS_UNRESOLVED_ITEMS = `EXISTS (SELECT 1 FROM playlistItems INDEXED BY unresolvedPlaylistItems
  WHERE trackId IS NULL AND stationId IS NULL)`;

/** Records that an unresolved item may name the file `fileId`. */
function buildArrivalTrigger(name: string, event: string, fileId: string): string {
  return `CREATE TRIGGER ${name} AFTER ${event}
    WHEN ${HAS_UNRESOLVED_ITEMS} AND (SELECT isInLibrary FROM files WHERE id = ${fileId})
    BEGIN ${markStale('playlistEntries', `CAST(${fileId} AS TEXT)`)} END`;
}

export const PLAYLIST_TABLES = [
  // A smart playlist has `smartRules`, a `SmartRules` object as JSON, and no items. A playlist is
  // hidden until its file has been saved whole, and while the file that it follows is absent.
  `CREATE TABLE playlists (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    smartRules TEXT,
    isHidden INTEGER NOT NULL DEFAULT 0
  )`,
  // The `entry` columns hold the `ListEntry` that an item was read from. An item with neither a
  // track nor a station is unresolved.
  `CREATE TABLE playlistItems (
    entryId INTEGER PRIMARY KEY AUTOINCREMENT,
    playlistId TEXT NOT NULL REFERENCES playlists (id) ON DELETE CASCADE,
    trackId TEXT REFERENCES tracks (id) ON DELETE CASCADE,
    stationId TEXT REFERENCES stations (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    entryLocation TEXT,
    entryTitle TEXT,
    entryDurationMs INTEGER
  )`,
  'CREATE INDEX playlistItemsByPosition ON playlistItems (playlistId, position, stationId)',
  'CREATE INDEX playlistItemsByTrack ON playlistItems (trackId)',
  'CREATE INDEX playlistItemsByStation ON playlistItems (stationId) WHERE stationId IS NOT NULL',
  `CREATE INDEX unresolvedPlaylistItems ON playlistItems (playlistId)
    WHERE trackId IS NULL AND stationId IS NULL`,
  // One row per M3U or PLS file that a scan has read. `isFollowed` becomes 0 when the user edits or
  // deletes its playlist. A followed file without a playlist is not shown, such as an album's list.
  // An absent row passes to the next new file with its `checksum`, in any source.
  `CREATE TABLE playlistFiles (
    id TEXT PRIMARY KEY NOT NULL,
    sourceId TEXT REFERENCES sources (id) ON DELETE SET NULL,
    path TEXT NOT NULL,
    signature TEXT NOT NULL,
    checksum INTEGER,
    isAbsent INTEGER NOT NULL DEFAULT 0,
    isFollowed INTEGER NOT NULL DEFAULT 1,
    playlistId TEXT UNIQUE REFERENCES playlists (id) ON DELETE SET NULL,
    UNIQUE (sourceId, path)
  )`,
  buildArrivalTrigger('outdateEntriesForNewFile', 'INSERT ON trackFiles', 'NEW.fileId'),
  buildArrivalTrigger(
    'outdateEntriesForChangedFile',
    'UPDATE OF path, isAbsent, isInLibrary ON files',
    'NEW.id',
  ),
  // The file still lists the song, so its entry stays.
  `CREATE TRIGGER unresolveFollowedEntries BEFORE DELETE ON tracks BEGIN
    UPDATE playlistItems SET trackId = NULL WHERE trackId = OLD.id AND EXISTS (
      SELECT 1 FROM playlistFiles WHERE playlistId = playlistItems.playlistId AND isFollowed);
  END`,
];
