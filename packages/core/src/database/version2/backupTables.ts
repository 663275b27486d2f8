/** A condition on `tracks`: the track came from a backup, and no scan has found its file yet. */
export const IS_WAITING =
  'EXISTS (SELECT 1 FROM awaitedSources WHERE awaitedSources.id = tracks.sourceId)';

export const BACKUP_TABLES = [
  // Marks a removed source that stands in for a source of a backup. Its own type is always 'folder',
  // so that nothing downloads or deletes its files.
  `CREATE TABLE awaitedSources (
    id TEXT PRIMARY KEY NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    awaitedType TEXT NOT NULL,
    serverId TEXT REFERENCES servers (id) ON DELETE SET NULL
  )`,
];
