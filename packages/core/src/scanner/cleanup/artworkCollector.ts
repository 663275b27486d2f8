import type { CoreContext } from '../../context';
import { buildForEachChunk } from '../../database';
import { ARTWORK_DIRECTORY } from '../../platform';
import { buildStaleKeyDeletion, selectStaleKinds } from '../grouping/staleKeyRepository';
import { getThumbnailPath } from '../reading/artworkStorage';

export type RunWithoutCollection = <Result>(task: () => Promise<Result>) => Promise<Result>;

async function deleteUnusedArtwork({
  database,
  events,
  services: { fileStorage },
}: CoreContext): Promise<void> {
  if (!(await selectStaleKinds(database)).has('artwork')) return;

  const rows = await database.query<{ path: string }>(
    `SELECT artworkPath AS path FROM tracks WHERE path IS NOT NULL
    UNION SELECT artistImagePath FROM tracks WHERE artistImagePath IS NOT NULL`,
  );
  const usedPaths = new Set(rows.flatMap(({ path }) => [path, getThumbnailPath(path)]));
  // A cover implies its thumbnail, whose name is longer, so the cover is deleted first.
  const unusedPaths = (await fileStorage.listFiles(ARTWORK_DIRECTORY))
    .map(({ name }) => `${ARTWORK_DIRECTORY}/${name}`)
    .filter((path) => !usedPaths.has(path))
    .sort((first, second) => first.length - second.length);
  for (const path of unusedPaths) await fileStorage.deleteFile(path);
  if (unusedPaths.length > 0) events.emit('dataChanged', 'storage');
  await database.executeBatch([
    ...buildForEachChunk(
      unusedPaths,
      (paths) => `DELETE FROM coverColors WHERE artworkPath IN (${paths})`,
    ),
    buildStaleKeyDeletion('artwork', ['']),
  ]);
}

/**
 * Deletes the images that no track refers to, once the last running task has ended. A task writes
 * an image before the row that refers to it, so a collection never overlaps one.
 */
export function createArtworkCollector(context: CoreContext): RunWithoutCollection {
  let runningTaskCount = 0;
  let collection = Promise.resolve();

  return async function runWithoutCollection(task) {
    runningTaskCount++;
    try {
      await collection;
      return await task();
    } finally {
      if (--runningTaskCount === 0) {
        collection = deleteUnusedArtwork(context).catch((error: unknown) =>
          context.events.emit('backgroundFailure', error),
        );
        await collection;
      }
    }
  };
}
