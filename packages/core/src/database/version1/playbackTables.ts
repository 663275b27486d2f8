export const PLAYBACK_TABLES = [
  `CREATE TABLE playEvents (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    itemType TEXT NOT NULL CHECK (itemType IN ('track', 'station')),
    itemId TEXT NOT NULL,
    playedAt TEXT NOT NULL
  )`,
  `CREATE TABLE queueEntries (
    entryId INTEGER PRIMARY KEY,
    position REAL NOT NULL,
    itemType TEXT NOT NULL CHECK (itemType IN ('track', 'station')),
    itemId TEXT NOT NULL
  )`,
];
