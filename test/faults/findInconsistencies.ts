import type { SqlDatabase } from '@linnet/core/platform';
import { getThumbnailPath } from '@linnet/core/scanner';
import type { TestDirectory } from '../harness/testDirectory';

const VIOLATION_QUERIES = {
  'broken foreign key': 'PRAGMA foreign_key_check',
  'track without an album': 'SELECT id FROM tracks WHERE albumId IS NULL',
  'track without an artist':
    'SELECT id FROM tracks WHERE artistKey NOT IN (SELECT artistKey FROM artists)',
  'album without a track': 'SELECT id FROM albums WHERE id NOT IN (SELECT albumId FROM tracks)',
  'download that disagrees with its track': `SELECT 1 FROM downloads JOIN tracks ON tracks.id = trackId
    WHERE (state = 'done') != (localCopyPath IS NOT NULL)`,
};

/** Describes each row or stored file that contradicts the rest of the library. */
export async function findInconsistencies(database: SqlDatabase, storage: TestDirectory) {
  const problems: string[] = [];
  for (const [description, sql] of Object.entries(VIOLATION_QUERIES)) {
    if ((await database.query(sql)).length > 0) problems.push(description);
  }

  const tracks = await database.query<Record<string, string | null>>('SELECT * FROM tracks');
  const referencedPaths = tracks
    .flatMap(({ sourceType, documentId, localCopyPath, artworkPath }) => [
      sourceType === 'imported' ? documentId : null,
      localCopyPath,
      artworkPath,
      artworkPath && getThumbnailPath(artworkPath),
    ])
    .filter((path) => path !== null);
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
