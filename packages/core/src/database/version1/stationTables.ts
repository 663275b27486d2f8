export const STATION_TABLES = [
  `CREATE TABLE stations (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    url TEXT NOT NULL,
    urlKey TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('hls', 'http', 'unknown')),
    isFavorite INTEGER NOT NULL DEFAULT 0,
    addedAt TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchKey TEXT NOT NULL
  )`,
];
