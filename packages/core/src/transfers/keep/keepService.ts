import { buildForEachChunk, buildInserts } from '../../database';
import type { SqlStatement } from '../../platform';
import { assertPremium } from '../../premium';
import { selectCopies } from '../copies/copyRepository';
import { deleteCopies } from '../copies/removeCopies';
import type { DownloadSummary } from '../downloads/Download';
import { summarizeCopies } from '../downloads/downloadService';
import { selectCollectionFileIds } from './collectionFiles';
import {
  getCollectionColumns,
  getCollectionKey,
  type CollectionProgress,
  type KeepableCollection,
  type ListedKeepRule,
} from './KeepRule';
import {
  deleteKeepRules,
  findKeepRules,
  selectAlbumFractions,
  selectCollectionProgress,
  selectListedKeepRules,
} from './keepRuleRepository';
import { keepFiles, stopUnwantedDownloads, type KeepDependencies } from './ruleSync';

export interface CollectionStatus extends CollectionProgress {
  isKept: boolean;
}

export interface RemovalSummary extends DownloadSummary {
  /** Downloads that stay, because another collection keeps them. */
  sharedCount: number;
}

export interface KeepService {
  /**
   * Downloads every server track of `collections` that has no download, and from then on each track
   * that joins one of them, on Wi-Fi.
   */
  keepCollections: (
    collections: readonly KeepableCollection[],
    options?: { isCellularAllowed: boolean },
  ) => Promise<void>;
  /** Ends the rule, and deletes the downloads that only it wanted. It deletes no only copy. */
  releaseCollection: (collection: KeepableCollection) => Promise<void>;
  /** Ends the rules, and deletes each download of `collections` that no other collection keeps. */
  removeDownloads: (collections: readonly KeepableCollection[]) => Promise<void>;
  summarizeRemoval: (collections: readonly KeepableCollection[]) => Promise<RemovalSummary>;
  getStatus: (collection: KeepableCollection) => Promise<CollectionStatus>;
  listRules: () => Promise<ListedKeepRule[]>;
  /**
   * Maps the `getCollectionKey` of each kept collection, and of each album with a download, to the
   * share of it that is on the phone.
   */
  getDownloadedFractions: () => Promise<Map<string, number>>;
}

export function createKeepService(dependencies: KeepDependencies): KeepService {
  const { database, scheduler } = dependencies;

  const keepCollections: KeepService['keepCollections'] = async (collections, options) => {
    assertPremium(dependencies);
    const rows = collections.map((collection) => ({ ...getCollectionColumns(collection) }));
    await database.executeBatch(buildInserts('keepRules', rows, 'ON CONFLICT DO NOTHING'));
    for (const { id, collection } of await findKeepRules(database, collections)) {
      await database.runExclusively(async (connection) => {
        const fileIds = await selectCollectionFileIds(connection, collection);
        await keepFiles(connection, id, fileIds, options?.isCellularAllowed ?? false);
      });
    }
  };

  /** Returns conditions for the collections' downloads that other rules keep, or do not keep. */
  async function buildDownloadConditions(
    collections: readonly KeepableCollection[],
    { isShared }: { isShared: boolean },
  ): Promise<SqlStatement[]> {
    const ruleIds = (await findKeepRules(database, collections)).map(({ id }) => id);
    const fileIds = await Promise.all(
      collections.map((collection) => selectCollectionFileIds(database, collection)),
    );
    return buildForEachChunk(
      [...new Set(fileIds.flat())],
      (ids) => `+kind = 'download' AND fileId IN (${ids}) AND ${isShared ? '' : 'NOT'} EXISTS (
        SELECT 1 FROM keptFiles WHERE keptFiles.fileId = files.id AND ruleId NOT IN (${ruleIds.join()}))`,
    );
  }

  async function summarizeDownloads(conditions: SqlStatement[]): Promise<DownloadSummary> {
    const chunks = await Promise.all(conditions.map((chunk) => selectCopies(database, chunk)));
    return summarizeCopies(chunks.flat());
  }

  return {
    keepCollections: (collections, options) =>
      scheduler.applyChange(() => keepCollections(collections, options)),

    releaseCollection: (collection) =>
      scheduler.applyChange(async () => {
        await deleteKeepRules(database, await findKeepRules(database, [collection]));
        await deleteCopies(dependencies, await stopUnwantedDownloads(dependencies));
      }),

    removeDownloads: (collections) =>
      scheduler.applyChange(async () => {
        const conditions = await buildDownloadConditions(collections, { isShared: false });
        const downloads = await Promise.all(conditions.map(scheduler.stopCopies));
        await deleteCopies(dependencies, downloads.flat());
        await deleteKeepRules(database, await findKeepRules(database, collections));
      }),

    async summarizeRemoval(collections) {
      const own = await buildDownloadConditions(collections, { isShared: false });
      const shared = await buildDownloadConditions(collections, { isShared: true });
      const { copyCount, unfinishedCount } = await summarizeDownloads(shared);
      return { ...(await summarizeDownloads(own)), sharedCount: copyCount + unfinishedCount };
    },

    getStatus: async (collection) => ({
      ...(await selectCollectionProgress(database, collection)),
      isKept: (await findKeepRules(database, [collection])).length > 0,
    }),

    listRules: () => selectListedKeepRules(database),

    async getDownloadedFractions() {
      const fractions = new Map<string, number>();
      for (const { collection, downloadedCount, trackCount } of await selectListedKeepRules(
        database,
      ))
        fractions.set(getCollectionKey(collection), trackCount ? downloadedCount / trackCount : 1);
      for (const { albumId, fraction } of await selectAlbumFractions(database))
        fractions.set(getCollectionKey({ type: 'album', id: albumId }), fraction);
      return fractions;
    },
  };
}
