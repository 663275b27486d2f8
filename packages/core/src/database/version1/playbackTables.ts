export const PLAYBACK_TABLES = [
  `CREATE TABLE playEvents (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    itemType TEXT NOT NULL CHECK (itemType IN ('track', 'station')),
    itemId TEXT NOT NULL,
    playedAt TEXT NOT NULL
  )`,
  // Both positions are sparse sort keys: of the playing order, and of the order before shuffling.
  `CREATE TABLE queueEntries (
    entryId INTEGER PRIMARY KEY,
    position INTEGER NOT NULL,
    originalPosition INTEGER NOT NULL DEFAULT 0,
    itemType TEXT NOT NULL CHECK (itemType IN ('track', 'station')),
    itemId TEXT NOT NULL
  )`,
  'CREATE INDEX queueEntriesByPosition ON queueEntries (position)',
  'CREATE INDEX queueEntriesByOriginalPosition ON queueEntries (originalPosition)',
  'CREATE INDEX queueEntriesByItem ON queueEntries (itemId)',
  `CREATE TABLE queueCursor (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    entryId INTEGER NOT NULL,
    positionMs INTEGER NOT NULL,
    contextTitle TEXT NOT NULL
  )`,
];
