export const DOWNLOAD_TABLES = [
  `CREATE TABLE downloads (
    id TEXT PRIMARY KEY NOT NULL,
    trackId TEXT NOT NULL UNIQUE REFERENCES tracks (id) ON DELETE CASCADE ON UPDATE CASCADE,
    state TEXT NOT NULL CHECK (state IN ('queued', 'running', 'done', 'failed', 'cancelled')),
    bytesDone INTEGER NOT NULL DEFAULT 0,
    bytesTotal INTEGER,
    error TEXT
  )`,
];
