import { runInBackground, type CoreContext } from '../../context';
import { buildForEachChunk, buildInserts, splitIntoChunks } from '../../database';
import type { SqlDatabase } from '../../platform';
import type { RootService } from '../../scanner';
import type { Prefetcher } from '../cache/prefetcher';
import { IS_KEPT, isOnlyCopy, updateCopies, type LocalCopy } from '../copies/copyRepository';
import { deleteCopies } from '../copies/removeCopies';
import { buildDownloadInserts } from '../downloads/downloadQueue';
import type { TransferScheduler } from '../running/transferScheduler';
import { buildServerTrackSource, hasTracks, selectCollectionFileIds } from './collectionFiles';
import type { KeepRule } from './KeepRule';
import { deleteKeepRules, IS_OBSOLETE_RULE, selectKeepRules } from './keepRuleRepository';

/** A scan changes the library with every batch, so its changes are collected for this long. */
const SCAN_SYNC_DELAY_MS = 10_000;

const IS_UNREFERENCED = `kind = 'download' AND state != 'cancelled' AND NOT isRequested AND NOT ${IS_KEPT}`;

export interface KeepDependencies extends CoreContext {
  scheduler: TransferScheduler;
  prefetcher: Prefetcher;
  roots: RootService;
}

/** Records `fileIds` as members of the rule, and queues those that have no download. */
export async function keepFiles(
  database: SqlDatabase,
  ruleId: number,
  fileIds: readonly number[],
  isCellularAllowed: boolean,
): Promise<void> {
  for (const chunk of splitIntoChunks(fileIds)) {
    const members = chunk.map((fileId) => ({ ruleId, fileId }));
    await database.executeBatch([
      ...buildInserts('keptFiles', members, 'ON CONFLICT DO NOTHING'),
      ...buildDownloadInserts(chunk, { isRequested: false, isCellularAllowed }),
    ]);
  }
}

/**
 * Stops and resolves with the downloads that no rule and no single request wants. One whose file
 * has left the server becomes a single song instead, which only the user deletes.
 */
export async function stopUnwantedDownloads({
  database,
  scheduler,
}: KeepDependencies): Promise<LocalCopy[]> {
  const downloads = await scheduler.stopCopies({ sql: IS_UNREFERENCED });
  await updateCopies(database, downloads.filter(isOnlyCopy), 'isRequested = 1');
  return downloads.filter((download) => !isOnlyCopy(download));
}

/** Only a new member is queued, so a download that the user deleted or cancelled stays so. */
async function addNewMembers(database: SqlDatabase, { id, collection }: KeepRule): Promise<void> {
  const isNew = `NOT EXISTS (SELECT 1 FROM keptFiles WHERE ruleId = ${id} AND keptFiles.fileId = tracks.fileId)`;
  await keepFiles(database, id, await selectCollectionFileIds(database, collection, isNew), false);
}

async function removeFormerMembers(database: SqlDatabase, rule: KeepRule): Promise<void> {
  const { collection } = rule;
  const { sql, parameters } = await buildServerTrackSource(database, collection);
  const rows = await database.query<{ fileId: number }>(
    `SELECT fileId FROM keptFiles WHERE ruleId = ? EXCEPT SELECT fileId ${sql}`,
    [rule.id, ...parameters],
  );
  if (rows.length === 0) return;
  const fileIds = rows.map(({ fileId }) => fileId);
  // A list is emptied by the user. Any other collection is emptied by renaming it on the server,
  // which must not take its songs off the phone.
  const isList = collection.type === 'playlist' || collection.type === 'favorites';
  const isRenamed = !isList && !(await hasTracks(database, collection));
  await database.executeBatch([
    ...buildForEachChunk(
      isRenamed ? fileIds : [],
      (ids) =>
        `UPDATE localCopies SET isRequested = 1 WHERE fileId IN (${ids}) AND kind = 'download'`,
    ),
    ...buildForEachChunk(
      fileIds,
      (ids) => `DELETE FROM keptFiles WHERE ruleId = ${rule.id} AND fileId IN (${ids})`,
    ),
  ]);
}

/** A released download moves to the cache, because it may be playing, or be wanted again by Undo. */
async function releaseFormerMembers(
  dependencies: KeepDependencies,
  rules: KeepRule[],
): Promise<void> {
  const { database, prefetcher } = dependencies;
  for (const rule of rules) await removeFormerMembers(database, rule);
  await deleteKeepRules(database, await selectKeepRules(database, IS_OBSOLETE_RULE));
  const downloads = await stopUnwantedDownloads(dependencies);
  await deleteCopies(
    dependencies,
    downloads.filter(({ state }) => state !== 'done'),
  );
  await updateCopies(
    database,
    downloads.filter(({ state }) => state === 'done'),
    "kind = 'cache'",
  );
  await prefetcher.trimCache();
}

/** Makes the downloads follow the kept collections, and returns the function that does so at launch. */
export function startRuleSync(dependencies: KeepDependencies): () => Promise<void> {
  const { database, events, roots, scheduler } = dependencies;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let isSyncQueued = false;

  const isScanning = (): boolean => Object.values(roots.progressStore.getState()).some(Boolean);

  async function syncRules(): Promise<void> {
    clearTimeout(syncTimer);
    syncTimer = undefined;
    if ((await selectKeepRules(database)).length === 0 || isSyncQueued) return;
    isSyncQueued = true;
    await scheduler.applyChange(async () => {
      isSyncQueued = false;
      const rules = await selectKeepRules(database);
      for (const rule of rules)
        await database.runExclusively((connection) => addNewMembers(connection, rule));
      // Halfway through a scan, a renamed collection has lost only some of its tracks.
      if (!isScanning()) await releaseFormerMembers(dependencies, rules);
    });
  }

  const requestSync = (): void => runInBackground(dependencies, syncRules());
  events.on('dataChanged', (topic) => {
    if (topic !== 'membership') return;
    if (isScanning()) syncTimer ??= setTimeout(requestSync, SCAN_SYNC_DELAY_MS);
    else requestSync();
  });
  roots.progressStore.subscribe(() => {
    if (!isScanning()) requestSync();
  });
  return syncRules;
}
