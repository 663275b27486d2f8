import type { CoreContext } from '../../context';
import { ARTWORK_DIRECTORY, IMPORTS_DIRECTORY } from '../../platform';
import { getThumbnailPath } from '../reading/artworkStorage';
import { selectReferencedPaths } from './trackRemovalRepository';

/**
 * Deletes imported files and covers that no track refers to. A job writes a file before the row that
 * refers to it, so a collection never overlaps a job.
 */
interface OrphanFileCollector {
  runJob: <Result>(job: () => Promise<Result>) => Promise<Result>;
  /** Collects now, or when the last running job ends. */
  requestCollection: () => Promise<void>;
}

export function createOrphanFileCollector({
  database,
  services,
  events,
}: CoreContext): OrphanFileCollector {
  const { fileStorage } = services;
  let runningJobCount = 0;
  let isCollectionRequested = false;
  let collection = Promise.resolve();

  async function deleteOrphanFiles(): Promise<void> {
    const paths = await selectReferencedPaths(database);
    const referencedPaths = new Set([...paths, ...paths.map(getThumbnailPath)]);
    for (const directoryPath of [IMPORTS_DIRECTORY, ARTWORK_DIRECTORY]) {
      const storedPaths = (await fileStorage.listFiles(directoryPath)).map(
        ({ name }) => `${directoryPath}/${name}`,
      );
      // A cover implies its thumbnail, whose name is longer, so the cover is deleted first.
      const orphanPaths = storedPaths
        .filter((path) => !referencedPaths.has(path))
        .sort((left, right) => left.length - right.length);
      for (const path of orphanPaths) await fileStorage.deleteFile(path);
    }
  }

  async function collectIfIdle(): Promise<void> {
    if (runningJobCount > 0 || !isCollectionRequested) return;
    isCollectionRequested = false;
    collection = collection
      .then(deleteOrphanFiles)
      .catch((error: unknown) => events.emit('backgroundFailure', error));
    await collection;
  }

  async function runJob<Result>(job: () => Promise<Result>): Promise<Result> {
    runningJobCount++;
    try {
      await collection;
      return await job();
    } finally {
      runningJobCount--;
      await collectIfIdle();
    }
  }

  function requestCollection(): Promise<void> {
    isCollectionRequested = true;
    return collectIfIdle();
  }

  return { runJob, requestCollection };
}
