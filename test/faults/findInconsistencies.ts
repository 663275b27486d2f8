import type { SqlDatabase } from '@linnet/core/platform';
import { getThumbnailPath } from '@linnet/core/scanner';
import type { TestDirectory } from '../harness/testDirectory';

const VIOLATION_QUERIES = {
  'broken foreign key': 'PRAGMA foreign_key_check',
  'track without an album': 'SELECT id FROM tracks WHERE albumId IS NULL',
  'track without an artist':
    'SELECT id FROM tracks WHERE artistKey NOT IN (SELECT artistKey FROM artists)',
  'album without a track': 'SELECT id FROM albums WHERE id NOT IN (SELECT albumId FROM tracks)',
  'track without a file':
    'SELECT id FROM tracks WHERE (id, fileId) NOT IN (SELECT trackId, fileId FROM trackFiles)',
  'read file without a track':
    'SELECT id FROM files WHERE contentHash IS NOT NULL AND id NOT IN (SELECT fileId FROM trackFiles)',
  'two files of one source in a track':
    'SELECT 1 FROM trackLocations GROUP BY trackId, sourceId HAVING COUNT(*) > 1',
  'derived data that is still stale': 'SELECT 1 FROM staleKeys',
  'download whose state disagrees with its path':
    "SELECT 1 FROM localCopies WHERE (state = 'done') != (path IS NOT NULL)",
};

/** Describes each row or stored file that contradicts the rest of the library. */
export async function findInconsistencies(database: SqlDatabase, storage: TestDirectory) {
  const problems: string[] = [];
  for (const [description, sql] of Object.entries(VIOLATION_QUERIES)) {
    if ((await database.query(sql)).length > 0) problems.push(description);
  }

  const selectPaths = async (sql: string) =>
    (await database.query<{ path: string }>(sql)).map(({ path }) => path).filter(Boolean);
  const artworkPaths = await selectPaths(
    'SELECT artworkPath AS path FROM tracks UNION SELECT artistImagePath FROM tracks',
  );
  const audioPaths = await selectPaths(
    "SELECT path FROM localCopies UNION SELECT documentId FROM files WHERE sourceId = 'imported'",
  );
  const referencedPaths = [...audioPaths, ...artworkPaths, ...artworkPaths.map(getThumbnailPath)];
  const storedPaths = storage
    .listNames('')
    .flatMap((directory) => storage.listNames(directory).map((name) => `${directory}/${name}`));
  return [
    ...problems,
    ...storedPaths
      .filter((path) => !referencedPaths.includes(path))
      .map((path) => `orphan file ${path}`),
    ...referencedPaths
      .filter((path) => !storedPaths.includes(path))
      .map((path) => `absent file ${path}`),
  ];
}
