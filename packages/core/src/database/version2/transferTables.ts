export const TRANSFER_TABLES = [
  // `path` is set once a transfer has completed, and `contentHash` is the file's hash at that time.
  // `isRequested` marks a download that the user asked for by itself.
  `CREATE TABLE localCopies (
    id TEXT PRIMARY KEY NOT NULL,
    fileId INTEGER NOT NULL UNIQUE REFERENCES files (id) ON DELETE CASCADE,
    kind TEXT NOT NULL DEFAULT 'download' CHECK (kind IN ('download', 'cache')),
    state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'done', 'failed', 'cancelled')),
    path TEXT,
    bytesDone INTEGER NOT NULL DEFAULT 0,
    bytesTotal INTEGER,
    error TEXT,
    validator TEXT,
    isRequested INTEGER NOT NULL,
    isCellularAllowed INTEGER NOT NULL DEFAULT 0,
    contentHash TEXT,
    lastUsedAt TEXT
  )`,
  'CREATE INDEX localCopiesInQueueOrder ON localCopies (kind, state, isRequested DESC)',
  // `collectionId` is the id or key of the collection, or the source of a directory.
  `CREATE TABLE keepRules (
    id INTEGER PRIMARY KEY,
    type TEXT NOT NULL,
    collectionId TEXT NOT NULL,
    path TEXT NOT NULL,
    UNIQUE (type, collectionId, path)
  )`,
  // The members of each rule when it was last evaluated.
  `CREATE TABLE keptFiles (
    ruleId INTEGER NOT NULL REFERENCES keepRules (id) ON DELETE CASCADE,
    fileId INTEGER NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    PRIMARY KEY (ruleId, fileId)
  ) WITHOUT ROWID`,
  'CREATE INDEX keptFilesByFile ON keptFiles (fileId)',
  `CREATE TABLE tripAlbums (
    albumId TEXT PRIMARY KEY NOT NULL REFERENCES albums (id) ON DELETE CASCADE,
    ruleId INTEGER NOT NULL REFERENCES keepRules (id) ON DELETE CASCADE
  ) WITHOUT ROWID`,
];
