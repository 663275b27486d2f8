export const PLAYBACK_TABLES = [
  `CREATE TABLE playEvents (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    trackId TEXT REFERENCES tracks (id) ON DELETE CASCADE,
    stationId TEXT REFERENCES stations (id) ON DELETE CASCADE,
    playedAt TEXT NOT NULL
  )`,
  'CREATE INDEX playEventsByTrack ON playEvents (trackId)',
  'CREATE INDEX playEventsByStation ON playEvents (stationId)',
  // Each page is a JSON array, so that a queue of the whole library takes few rows.
  'CREATE TABLE queuePages (pageKey TEXT PRIMARY KEY NOT NULL, content TEXT NOT NULL)',
  // See `QueueCursor`. The last three columns are JSON arrays.
  `CREATE TABLE queueCursor (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    entryId INTEGER NOT NULL,
    positionMs INTEGER NOT NULL,
    contextTitle TEXT NOT NULL,
    hasEnded INTEGER NOT NULL DEFAULT 0,
    nearbyEntries TEXT NOT NULL,
    pageKeys TEXT NOT NULL,
    originalPageKeys TEXT NOT NULL
  )`,
];
