export const LIBRARY_TABLES = [
  // Also holds composers. `artistKey` is the id, and `name` the most common spelling.
  `CREATE TABLE artists (
    artistKey TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    isFavorite INTEGER NOT NULL DEFAULT 0,
    playCount INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE genres (
    genreKey TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchKey TEXT NOT NULL
  )`,
  `CREATE TABLE albums (
    id TEXT PRIMARY KEY NOT NULL,
    albumKey TEXT NOT NULL,
    title TEXT NOT NULL,
    albumArtist TEXT NOT NULL,
    artistKey TEXT NOT NULL,
    year INTEGER,
    artworkPath TEXT,
    artistImagePath TEXT,
    isFavorite INTEGER NOT NULL DEFAULT 0,
    playCount INTEGER NOT NULL DEFAULT 0,
    addedAt TEXT NOT NULL,
    titleSortKey TEXT NOT NULL,
    artistSortKey TEXT NOT NULL,
    searchKey TEXT NOT NULL
  )`,
  'CREATE INDEX albumsByKey ON albums (albumKey)',
  'CREATE INDEX albumsByArtist ON albums (artistKey, id)',
  // Triggers copy the columns from `fileId` to `durationMs` from the track's preferred file.
  `CREATE TABLE tracks (
    id TEXT PRIMARY KEY NOT NULL,
    isFavorite INTEGER NOT NULL DEFAULT 0,
    fileId INTEGER NOT NULL,
    isInLibrary INTEGER NOT NULL,
    missing INTEGER NOT NULL DEFAULT 0,
    sourceType TEXT NOT NULL,
    sourceId TEXT,
    alternateSourceIds TEXT,
    localCopyPath TEXT,
    cachedCopyPath TEXT,
    format TEXT NOT NULL,
    fileSize INTEGER NOT NULL,
    durationMs INTEGER NOT NULL,
    title TEXT NOT NULL,
    artist TEXT NOT NULL,
    artistKey TEXT NOT NULL,
    albumId TEXT REFERENCES albums (id) ON DELETE SET NULL,
    albumTitle TEXT NOT NULL,
    trackNo INTEGER,
    trackSide TEXT,
    discNo INTEGER,
    artworkPath TEXT,
    artistImagePath TEXT,
    albumKey TEXT NOT NULL,
    albumArtist TEXT,
    albumArtistKey TEXT,
    albumSort TEXT,
    isCompilation INTEGER NOT NULL,
    year INTEGER,
    genre TEXT,
    composer TEXT,
    work TEXT,
    movement TEXT,
    addedAt TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    searchSignature INTEGER NOT NULL,
    titleSortKey TEXT NOT NULL,
    artistSortKey TEXT NOT NULL,
    playSortKey INTEGER NOT NULL DEFAULT 0,
    albumOrderKey TEXT NOT NULL
  )`,
  'CREATE INDEX tracksByAlbumKey ON tracks (albumKey)',
  'CREATE INDEX missingTracks ON tracks (missing) WHERE missing = 1',
  // Regrouping deletes an album whose tracks have all joined another one.
  `CREATE TRIGGER inheritAlbumFavorite AFTER UPDATE OF albumId ON tracks
    WHEN (SELECT isFavorite FROM albums WHERE id = OLD.albumId)
      AND NOT EXISTS (SELECT 1 FROM tracks WHERE albumId = OLD.albumId)
    BEGIN UPDATE albums SET isFavorite = 1 WHERE id = NEW.albumId; END`,
  // The credit with role 'artist' and position 0 is `tracks.artistKey`.
  `CREATE TABLE trackCredits (
    trackId TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    role TEXT NOT NULL CHECK (role IN ('artist', 'albumArtist', 'composer')),
    position INTEGER NOT NULL,
    artistKey TEXT NOT NULL,
    name TEXT NOT NULL,
    sortName TEXT,
    PRIMARY KEY (trackId, role, position)
  ) WITHOUT ROWID`,
  'CREATE INDEX creditsByArtist ON trackCredits (artistKey, name)',
  'CREATE INDEX creditSortNames ON trackCredits (artistKey, sortName) WHERE sortName IS NOT NULL',
  `CREATE INDEX guestCredits ON trackCredits (artistKey) WHERE role = 'artist' AND position > 0`,
  `CREATE TABLE trackGenres (
    trackId TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    genreKey TEXT NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (trackId, position)
  ) WITHOUT ROWID`,
  'CREATE INDEX trackGenresByGenre ON trackGenres (genreKey, name)',
  // Lyrics have their own table so that list queries never read them.
  `CREATE TABLE trackLyrics (
    trackId TEXT PRIMARY KEY NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    lyricsText TEXT NOT NULL,
    lyricsTimed INTEGER NOT NULL
  )`,
  `CREATE TABLE trackStats (
    trackId TEXT PRIMARY KEY NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    playCount INTEGER NOT NULL DEFAULT 0,
    lastPlayedAt TEXT,
    resumePositionMs INTEGER
  ) WITHOUT ROWID`,
];
