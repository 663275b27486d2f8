/** `OR IGNORE` would not do: the statement that fires a trigger overrides its conflict policy. */
export function markStale(kind: string, key: string): string {
  return `INSERT INTO staleKeys SELECT '${kind}', ${key}
    WHERE NOT EXISTS (SELECT 1 FROM staleKeys WHERE kind = '${kind}' AND staleKey = ${key});`;
}

function buildTrigger(name: string, event: string, ...statements: string[]): string {
  return `CREATE TRIGGER ${name} AFTER ${event} BEGIN ${statements.join(' ')} END`;
}

/**
 * `staleKeys` lists the derived data that a write has outdated. It is filled in the transaction of
 * that write, so a terminated process leaves a record of the remaining work.
 */
export const STALE_KEY_TABLES = [
  `CREATE TABLE staleKeys (
    kind TEXT NOT NULL,
    staleKey TEXT NOT NULL,
    PRIMARY KEY (kind, staleKey)
  ) WITHOUT ROWID`,
  buildTrigger('outdateAlbumOfNewTrack', 'INSERT ON tracks', markStale('album', 'NEW.albumKey')),
  buildTrigger(
    'outdateAlbumOfRetaggedTrack',
    'UPDATE OF albumKey ON tracks',
    markStale('album', 'OLD.albumKey'),
    markStale('album', 'NEW.albumKey'),
  ),
  buildTrigger(
    'outdateAlbumOfJoinedTrack',
    'UPDATE OF alternateSourceIds ON tracks WHEN NEW.alternateSourceIds IS NOT NULL',
    markStale('album', 'NEW.albumKey'),
  ),
  buildTrigger(
    'outdateAlbumOfDeletedTrack',
    'DELETE ON tracks',
    markStale('album', 'OLD.albumKey'),
    markStale('artwork', "''"),
  ),
  buildTrigger(
    'outdateReplacedArtwork',
    `UPDATE OF artworkPath, artistImagePath ON tracks
      WHEN (OLD.artworkPath, OLD.artistImagePath) IS NOT (NEW.artworkPath, NEW.artistImagePath)`,
    markStale('album', 'NEW.albumKey'),
    markStale('artwork', "''"),
  ),
  buildTrigger(
    'outdateCreditedArtist',
    'INSERT ON trackCredits',
    markStale('artist', 'NEW.artistKey'),
  ),
  buildTrigger(
    'outdateUncreditedArtist',
    'DELETE ON trackCredits',
    markStale('artist', 'OLD.artistKey'),
  ),
  buildTrigger('outdateAddedGenre', 'INSERT ON trackGenres', markStale('genre', 'NEW.genreKey')),
  buildTrigger('outdateRemovedGenre', 'DELETE ON trackGenres', markStale('genre', 'OLD.genreKey')),
  buildTrigger(
    'outdateSourceOfMovedFile',
    'UPDATE OF sourceId, directoryPath ON files',
    markStale('source', 'OLD.sourceId'),
  ),
  buildTrigger(
    'outdateSourceOfDeletedFile',
    'DELETE ON files',
    markStale('source', 'OLD.sourceId'),
  ),
];
