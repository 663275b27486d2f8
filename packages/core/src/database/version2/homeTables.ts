/** A query must repeat this condition exactly to use the index `tracksOnDevice`. */
export const IS_LIBRARY_TRACK_ON_DEVICE = `isInLibrary = 1
  AND (sourceType != 'webdav' OR localCopyPath IS NOT NULL OR cachedCopyPath IS NOT NULL)`;

export const HOME_TABLES = [
  // The albums that Rediscover has shown on `dayNumber`. Playing one does not remove it that day.
  `CREATE TABLE rediscoverAlbums (
    albumId TEXT PRIMARY KEY NOT NULL REFERENCES albums (id) ON DELETE CASCADE,
    dayNumber INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE recentSearches (
    id INTEGER PRIMARY KEY,
    textKey TEXT NOT NULL UNIQUE,
    searchText TEXT NOT NULL
  )`,
  `CREATE INDEX composerCredits ON trackCredits (artistKey) WHERE role = 'composer'`,
  `CREATE INDEX tracksOnDevice ON tracks (albumId) WHERE ${IS_LIBRARY_TRACK_ON_DEVICE}`,
];
