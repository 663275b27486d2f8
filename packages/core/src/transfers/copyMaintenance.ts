import { runInBackground } from '../context';
import { selectCopies, updateCopies } from './copies/copyRepository';
import { cancelCopies, deleteCopies } from './copies/removeCopies';
import { verifyCopies } from './copies/verifyCopies';
import type { TransferDependencies } from './running/Transfer';
import type { TransferScheduler } from './running/transferScheduler';

const IS_OUTDATED = "state = 'done' AND localCopies.contentHash != files.contentHash";
const HAS_REMOVED_SERVER = 'sourceId IN (SELECT id FROM sources WHERE isRemoved)';

/** Keeps the copies consistent with the library, and returns the function that does so at launch. */
export function startCopyMaintenance(
  dependencies: TransferDependencies,
  scheduler: TransferScheduler,
): () => Promise<void> {
  const { database, events, servers } = dependencies;

  async function deleteCopiesWhere(sql: string): Promise<void> {
    await deleteCopies(dependencies, await scheduler.stopCopies({ sql }));
  }

  /** An outdated download plays until its replacement is complete. */
  async function replaceOutdatedCopies(): Promise<void> {
    await deleteCopiesWhere(`kind = 'cache' AND ${IS_OUTDATED}`);
    await updateCopies(
      database,
      await selectCopies(database, { sql: IS_OUTDATED }),
      "state = 'queued', bytesDone = 0, isCellularAllowed = 0",
    );
  }

  /** Only the completed downloads of a removed server remain. */
  async function removeOrphans(): Promise<void> {
    await deleteCopiesWhere(
      `${HAS_REMOVED_SERVER} AND (kind = 'cache' OR localCopies.path IS NULL)`,
    );
    const replacements = { sql: `state != 'done' AND ${HAS_REMOVED_SERVER}` };
    await cancelCopies(dependencies, await scheduler.stopCopies(replacements));
  }

  /** The first change also stops the transfers whose row was deleted with its file. */
  async function repairCopies(): Promise<void> {
    await scheduler.applyChange(removeOrphans);
    await scheduler.applyChange(() => verifyCopies(dependencies));
  }

  events.on('tracksReread', () =>
    runInBackground(dependencies, scheduler.applyChange(replaceOutdatedCopies)),
  );
  events.on('itemsDeleted', (itemType) => {
    if (itemType === 'track') runInBackground(dependencies, repairCopies());
  });
  servers.store.subscribe((state, previous) => {
    if (state.servers.length < previous.servers.length)
      runInBackground(dependencies, repairCopies());
  });
  // The app can have been terminated during the scan that found a file changed.
  return () => repairCopies().then(() => scheduler.applyChange(replaceOutdatedCopies));
}
