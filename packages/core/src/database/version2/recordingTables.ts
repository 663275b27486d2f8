export const RECORDING_TABLES = [
  `CREATE TABLE chapters (
    fileId INTEGER NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    startMs INTEGER NOT NULL,
    title TEXT NOT NULL,
    PRIMARY KEY (fileId, startMs)
  ) WITHOUT ROWID`,
  `CREATE INDEX resumableTracks ON trackStats (resumePositionMs)
    WHERE resumePositionMs IS NOT NULL`,
];
