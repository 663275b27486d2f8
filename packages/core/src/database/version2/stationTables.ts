export const STATION_TABLES = [
  // `isPlaylist` is 1 when the probe found a playlist, which `kind` cannot express: the content
  // type of a PLS file is an audio type, so its kind is 'http'.
  `CREATE TABLE stations (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    url TEXT NOT NULL,
    urlKey TEXT NOT NULL UNIQUE,
    passwordRef TEXT,
    kind TEXT NOT NULL CHECK (kind IN ('hls', 'http', 'unknown')),
    isPlaylist INTEGER NOT NULL DEFAULT 0,
    isFavorite INTEGER NOT NULL DEFAULT 0,
    addedAt TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchKey TEXT NOT NULL
  )`,
  'CREATE INDEX stationsInListOrder ON stations (isFavorite DESC, sortKey)',
  'CREATE INDEX stationsByPasswordRef ON stations (passwordRef) WHERE passwordRef IS NOT NULL',
];
