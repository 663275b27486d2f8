export const DOWNLOAD_TABLES = [
  // `contentHash` is the track's hash when its file was downloaded.
  `CREATE TABLE downloads (
    id TEXT PRIMARY KEY NOT NULL,
    trackId TEXT NOT NULL UNIQUE REFERENCES tracks (id) ON DELETE CASCADE ON UPDATE CASCADE,
    state TEXT NOT NULL CHECK (state IN ('queued', 'running', 'done', 'failed', 'cancelled')),
    bytesDone INTEGER NOT NULL DEFAULT 0,
    bytesTotal INTEGER,
    error TEXT,
    validator TEXT,
    isCellularAllowed INTEGER NOT NULL,
    contentHash TEXT
  )`,
  'CREATE INDEX downloadsByState ON downloads (state)',
];
