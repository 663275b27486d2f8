export const PLAYBACK_TABLES = [
  `CREATE TABLE playEvents (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    trackId TEXT REFERENCES tracks (id) ON DELETE CASCADE,
    stationId TEXT REFERENCES stations (id) ON DELETE CASCADE,
    playedAt TEXT NOT NULL
  )`,
  'CREATE INDEX playEventsByTrack ON playEvents (trackId)',
  'CREATE INDEX playEventsByStation ON playEvents (stationId)',
  // Both positions are sparse sort keys: of the playing order, and of the order before shuffling.
  `CREATE TABLE queueEntries (
    entryId INTEGER PRIMARY KEY,
    position INTEGER NOT NULL,
    originalPosition INTEGER NOT NULL DEFAULT 0,
    trackId TEXT REFERENCES tracks (id) ON DELETE CASCADE,
    stationId TEXT REFERENCES stations (id) ON DELETE CASCADE
  )`,
  'CREATE INDEX queueEntriesByPosition ON queueEntries (position)',
  'CREATE INDEX queueEntriesByOriginalPosition ON queueEntries (originalPosition)',
  'CREATE INDEX queueEntriesByTrack ON queueEntries (trackId)',
  'CREATE INDEX queueEntriesByStation ON queueEntries (stationId) WHERE stationId IS NOT NULL',
  `CREATE TABLE queueCursor (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    entryId INTEGER NOT NULL,
    positionMs INTEGER NOT NULL,
    contextTitle TEXT NOT NULL
  )`,
];
