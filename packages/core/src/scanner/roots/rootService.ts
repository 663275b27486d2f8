import { v4 as createUuid } from 'uuid';
import { LinnetError } from '../../errors';
import type { PickedDirectory, SqlDatabase } from '../../platform';
import { assertPremium } from '../../premium';
import {
  createFolderSource,
  groupByParent,
  listDeletedDirectoriesAsEmpty,
  selectSampleFiles,
  SOURCE_ROOT,
  type Folder,
  type OpenedFolder,
  type SourceLocation,
} from '../../sources';
import { isPathWithin } from '../../text';
import type { ScanOptions, ScanResult } from '../jobs/ScanResult';
import {
  buildRootDeletion,
  countRemovableMissingTracks,
  insertRoot,
  moveNestedFolderFiles,
  selectRoots,
} from './rootRepository';
import {
  createRootRegistry,
  findContainingRoot,
  type RootDependencies,
  type RootScanOptions,
  type RootScans,
} from './rootScans';

const SAMPLED_FILE_COUNT = 20;

/** Adds, scans and removes mounted folders and server directories. */
export interface RootService extends RootScans {
  /** Both functions replace the roots within the directory. Within a root, they only scan it. */
  addFolder: (directory: PickedDirectory, options?: ScanOptions) => Promise<ScanResult>;
  addServerDirectory: (
    serverId: string,
    directory: SourceLocation,
    options?: RootScanOptions,
  ) => Promise<ScanResult>;
  /** Saves a root from a backup. Its scan starts by itself once the server is usable. */
  restoreServerRoot: (serverId: string, directory: SourceLocation) => Promise<void>;
  /** Resolves with whether at least half of a sample of the folder's files are in `directory`. */
  hasFolderFiles: (folderId: string, directory: PickedDirectory) => Promise<boolean>;
  /** Points the folder to `directory`, keeping its id and tracks. */
  reconnectFolder: (folderId: string, directory: PickedDirectory) => Promise<ScanResult>;
  /** Resolves with the number of missing tracks that removing the directory would delete. */
  countMissingTracks: (sourceId: string, path: string) => Promise<number>;
  /** Both functions keep downloaded tracks, and keep favorites and playlist tracks as missing. */
  removeRoot: (rootId: string) => Promise<void>;
  removeServer: (serverId: string) => Promise<void>;
}

export async function createRootService(dependencies: RootDependencies): Promise<RootService> {
  const { database, folders, scanner, servers, services } = dependencies;
  const { getRoot, reloadRoots, ...scans } = await createRootRegistry(dependencies);
  const { cancelScan, rescanRoot } = scans;

  function findContainingFolder({ location }: OpenedFolder): Folder | undefined {
    return folders.store
      .getState()
      .folders.find((folder) => isPathWithin(location, folder.location));
  }

  async function mountFolder(opened: OpenedFolder, folderId?: string): Promise<string> {
    const parent = { ...opened, id: await folders.mountFolder(opened, folderId) };
    for (const folder of folders.store.getState().folders) {
      if (folder.id === parent.id || !isPathWithin(folder.location, parent.location)) continue;
      cancelScan(folder.id);
      await scanner.waitUntilIdle(folder.id);
      await database.runExclusively((connection) =>
        moveNestedFolderFiles(connection, folder, parent),
      );
      await folders.unmountFolder(folder.id);
    }
    await reloadRoots();
    return parent.id;
  }

  async function saveServerRoot(
    connection: SqlDatabase,
    sourceId: string,
    { path, documentId }: SourceLocation,
  ): Promise<string> {
    const roots = await selectRoots(connection);
    const containingRoot = findContainingRoot(roots, sourceId, path);
    if (containingRoot) return containingRoot.id;

    const id = createUuid();
    const nestedRoots = roots.filter(
      (root) => root.sourceId === sourceId && isPathWithin(root.path, path),
    );
    await insertRoot(
      connection,
      { id, sourceId, path, documentId },
      nestedRoots.map((root) => root.id),
    );
    return id;
  }

  return {
    ...scans,
    countMissingTracks: (sourceId, path) => countRemovableMissingTracks(database, sourceId, path),
    async addFolder(directory, options) {
      const opened = await folders.openDirectory(directory);
      const folder = findContainingFolder(opened);
      const isSubdirectory = folder !== undefined && folder.location !== opened.location;
      return rescanRoot(
        isSubdirectory ? folder.id : await mountFolder(opened, folder?.id),
        options,
      );
    },

    async addServerDirectory(serverId, directory, options) {
      assertPremium(dependencies);
      const rootId = await database.runExclusively((connection) =>
        saveServerRoot(connection, serverId, directory),
      );
      await reloadRoots();
      const { path, lastScanAt } = getRoot(rootId);
      const isSubdirectory = lastScanAt !== null && path !== directory.path;
      return rescanRoot(rootId, {
        ...options,
        subdirectory: isSubdirectory ? directory : undefined,
      });
    },

    async restoreServerRoot(serverId, directory) {
      await database.runExclusively((connection) =>
        saveServerRoot(connection, serverId, directory),
      );
      await reloadRoots();
    },

    async hasFolderFiles(folderId, directory) {
      const folder = { ...(await folders.openDirectory(directory)), id: folderId };
      const source = listDeletedDirectoriesAsEmpty(
        createFolderSource(services.directoryAccess, folder),
      );
      const sample = await selectSampleFiles(database, folderId, SAMPLED_FILE_COUNT);
      let foundCount = 0;
      for (const { directory: parent, files } of groupByParent(source, sample)) {
        const listedPaths = new Set((await source.listDirectory(parent)).map(({ path }) => path));
        foundCount += files.filter(({ path }) => listedPaths.has(path)).length;
      }
      return 2 * foundCount >= sample.length;
    },

    async reconnectFolder(folderId, directory) {
      const opened = await folders.openDirectory(directory);
      const folder = findContainingFolder(opened);
      if (folder && folder.id !== folderId)
        throw new LinnetError(
          'folder_already_added',
          `folder ${folder.id} contains ${opened.location}`,
        );
      return rescanRoot(await mountFolder(opened, folderId));
    },

    async removeRoot(rootId) {
      const { sourceId, sourceType, path } = getRoot(rootId);
      cancelScan(rootId);
      await scanner.removeDirectory(sourceId, path);
      if (sourceType === 'folder') await folders.unmountFolder(sourceId);
      else await database.executeBatch([buildRootDeletion(rootId)]);
      await reloadRoots();
    },

    async removeServer(serverId) {
      for (const root of scans.store.getState().roots) {
        if (root.sourceId === serverId) cancelScan(root.id);
      }
      await scanner.removeDirectory(serverId, SOURCE_ROOT.path);
      await servers.deleteServer(serverId);
      await reloadRoots();
    },
  };
}
