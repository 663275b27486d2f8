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
];
