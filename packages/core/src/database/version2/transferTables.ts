export const TRANSFER_TABLES = [
  // `path` is set once a transfer has completed, and `contentHash` is the file's hash at that time.
  `CREATE TABLE localCopies (
    id TEXT PRIMARY KEY NOT NULL,
    fileId INTEGER NOT NULL UNIQUE REFERENCES files (id) ON DELETE CASCADE,
    kind TEXT NOT NULL DEFAULT 'download' CHECK (kind IN ('download', 'cache')),
    state TEXT NOT NULL CHECK (state IN ('queued', 'running', 'done', 'failed', 'cancelled')),
    path TEXT,
    bytesDone INTEGER NOT NULL DEFAULT 0,
    bytesTotal INTEGER,
    error TEXT,
    validator TEXT,
    isCellularAllowed INTEGER NOT NULL,
    contentHash TEXT
  )`,
  'CREATE INDEX localCopiesByState ON localCopies (state)',
];
