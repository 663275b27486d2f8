export const FILE_TABLES = [
  // Holds each directory with an audio file, and its ancestors.
  `CREATE TABLE directories (
    sourceId TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    path TEXT NOT NULL,
    PRIMARY KEY (sourceId, path)
  ) WITHOUT ROWID`,
  // `contentHash` is null for a file that was listed but has not been read. An imported file's
  // `path` is its picked name, and its `directoryPath` is the id of its import.
  `CREATE TABLE files (
    id INTEGER PRIMARY KEY,
    sourceId TEXT NOT NULL,
    directoryPath TEXT NOT NULL,
    path TEXT NOT NULL,
    documentId TEXT,
    isAbsent INTEGER NOT NULL DEFAULT 0,
    isInLibrary INTEGER NOT NULL DEFAULT 1,
    fileSize INTEGER NOT NULL,
    modifiedAt TEXT NOT NULL,
    contentHash TEXT,
    audioKey TEXT,
    sidecarSignature TEXT,
    parserVersion INTEGER NOT NULL DEFAULT 0,
    format TEXT,
    codec TEXT,
    sampleRate INTEGER,
    bitDepth INTEGER,
    FOREIGN KEY (sourceId, directoryPath) REFERENCES directories (sourceId, path)
  )`,
  // Not unique: an absent file keeps its last path, which another file can occupy.
  'CREATE INDEX filesByLocation ON files (sourceId, directoryPath, path)',
  'CREATE INDEX filesByContentHash ON files (contentHash) WHERE contentHash IS NOT NULL',
  'CREATE INDEX filesByAudioKey ON files (audioKey) WHERE audioKey IS NOT NULL',
  // What each file says about its track, which can differ between the files of one track. An
  // image has one row per track of its CUE sheet, with a `TrackRange`.
  `CREATE TABLE trackFiles (
    trackId TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    fileId INTEGER NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    durationMs INTEGER NOT NULL,
    startSample INTEGER,
    endSample INTEGER,
    tagKey TEXT,
    checksum INTEGER,
    albumTitleKey TEXT,
    albumDirectory TEXT NOT NULL,
    discNo INTEGER,
    trackNo INTEGER,
    trackGainDb REAL,
    trackPeak REAL,
    albumGainDb REAL,
    albumPeak REAL,
    PRIMARY KEY (trackId, fileId)
  )`,
  'CREATE INDEX trackFilesByFile ON trackFiles (fileId, trackId)',
  'CREATE INDEX trackFilesByGain ON trackFiles (trackGainDb) WHERE trackGainDb IS NOT NULL',
  'CREATE INDEX trackFilesByTagKey ON trackFiles (tagKey, durationMs) WHERE tagKey IS NOT NULL',
];
