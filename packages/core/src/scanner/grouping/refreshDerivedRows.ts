import { buildForEachChunk, type Database } from '../../database';
import type { SqlStatement } from '../../platform';
import { buildAlbumUpdates } from './albumUpdates';
import { buildArtistUpdates, buildGenreUpdates } from './nameUpdates';
import { refreshStaleKeys, selectStaleKinds, type StaleKeyHandler } from './staleKeyRepository';

/** Regrouping a larger album after each batch of a scan would take quadratic time. */
const LARGE_ALBUM_TRACK_COUNT = 500;
const IS_SMALL_ALBUM = `(SELECT COUNT(*) FROM (
  SELECT 1 FROM tracks WHERE albumKey = staleKey LIMIT ${LARGE_ALBUM_TRACK_COUNT}
)) < ${LARGE_ALBUM_TRACK_COUNT}`;

/** So would counting the spellings of a genre, which most batches add to. */
const IS_NEW_GENRE = 'NOT EXISTS (SELECT 1 FROM genres WHERE genreKey = staleKey)';

/** Another job can save tracks between two batches. It then refreshes their albums itself. */
const ARE_ARTISTS_CURRENT = "NOT EXISTS (SELECT 1 FROM staleKeys WHERE kind = 'artist')";

export const ARTIST_REFRESH: StaleKeyHandler = {
  kind: 'artist',
  keysPerBatch: 200,
  buildUpdates: buildArtistUpdates,
};
const GENRE_REFRESH: StaleKeyHandler = {
  kind: 'genre',
  keysPerBatch: 200,
  buildUpdates: buildGenreUpdates,
};
const ALBUM_REFRESH: StaleKeyHandler = {
  kind: 'album',
  keysPerBatch: 25,
  condition: ARE_ARTISTS_CURRENT,
  buildUpdates: buildAlbumUpdates,
};
const SOURCE_REFRESH: StaleKeyHandler = {
  kind: 'source',
  keysPerBatch: 100,
  buildUpdates: (_, sourceIds) => Promise.resolve(buildSourcePruning(sourceIds)),
};

/** Deletes the directories, and the removed sources, that no longer hold a file. */
function buildSourcePruning(sourceIds: readonly string[]): SqlStatement[] {
  const files = 'SELECT 1 FROM files WHERE files.sourceId = directories.sourceId';
  return [
    ...buildForEachChunk(
      sourceIds,
      (ids) => `DELETE FROM directories WHERE sourceId IN (${ids})
        AND NOT EXISTS (${files} AND directoryPath = directories.path)
        AND NOT EXISTS (${files} AND directories.path = '')
        AND NOT EXISTS (${files} AND directoryPath > directories.path || '/'
          AND directoryPath < directories.path || '0')`,
    ),
    ...buildForEachChunk(
      sourceIds,
      (ids) => `DELETE FROM sources WHERE id IN (${ids}) AND isRemoved
        AND NOT EXISTS (SELECT 1 FROM files WHERE sourceId = sources.id)`,
    ),
  ];
}

async function runHandlers(
  database: Database,
  handlers: readonly StaleKeyHandler[],
): Promise<void> {
  const staleKinds = await selectStaleKinds(database);
  for (const handler of handlers) {
    if (staleKinds.has(handler.kind)) await refreshStaleKeys(database, handler);
  }
}

/** Brings artists, genres, albums and directories up to date with the tracks and files. */
export function refreshDerivedRows(database: Database): Promise<void> {
  return runHandlers(database, [ARTIST_REFRESH, GENRE_REFRESH, ALBUM_REFRESH, SOURCE_REFRESH]);
}

/** The part of `refreshDerivedRows` that is cheap enough to follow each batch of a scan. */
export function refreshDerivedRowsDuringScan(database: Database): Promise<void> {
  return runHandlers(database, [
    ARTIST_REFRESH,
    { ...GENRE_REFRESH, condition: IS_NEW_GENRE },
    { ...ALBUM_REFRESH, condition: `${ARE_ARTISTS_CURRENT} AND ${IS_SMALL_ALBUM}` },
  ]);
}
