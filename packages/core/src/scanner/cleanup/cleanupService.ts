import type { CoreContext } from '../../context';
import { getErrorCode } from '../../errors';
import type { PageRange } from '../../platform';
import { listDirectoryContents, type ServerService } from '../../sources';
import { getParentPath } from '../../text';
import type { FolderService } from '../roots/folderService';
import type { ScannerService } from '../scannerService';
import {
  countMissingTracks,
  selectEmptyRootNames,
  selectMissingPaths,
  selectMissingTracks,
  type MissingTrack,
  type MissingTrackCounts,
} from './cleanupRepository';

export interface CleanupWarnings {
  /** Folders and scan roots whose every file is gone. An unmounted share can list as empty. */
  emptyRootNames: string[];
  /** Folders and servers that could not be checked again. */
  uncheckedSourceNames: string[];
}

export interface CleanupResult {
  removedCount: number;
  keptCount: number;
}

export interface CleanupService {
  /** Rescans the local sources in full, and looks for each missing remote file again. */
  checkSources: () => Promise<CleanupWarnings>;
  countMissingTracks: () => Promise<MissingTrackCounts>;
  listMissingTracks: (range: PageRange) => Promise<MissingTrack[]>;
  removeMissingTracks: (options: { protectOnCleanup: boolean }) => Promise<CleanupResult>;
}

interface CleanupDependencies extends CoreContext {
  folders: FolderService;
  scanner: ScannerService;
  servers: ServerService;
}

/** Returns what `removeMissingTracks` would report for `counts`. */
export function predictCleanup(
  { missingCount, protectedCount }: MissingTrackCounts,
  protectOnCleanup: boolean,
): CleanupResult {
  const keptCount = protectOnCleanup ? protectedCount : 0;
  return { removedCount: missingCount - keptCount, keptCount };
}

export function createCleanupService({
  database,
  folders,
  scanner,
  servers,
}: CleanupDependencies): CleanupService {
  /** Restores the missing tracks whose files are back. Resolves with whether all were checked. */
  async function recheckServer(serverId: string): Promise<boolean> {
    const missingPaths = new Set(await selectMissingPaths(database, serverId));
    for (const directoryPath of new Set([...missingPaths].map(getParentPath))) {
      try {
        const source = servers.getSource(serverId);
        const contents = await listDirectoryContents(source, {
          path: directoryPath,
          documentId: null,
        });
        const trackFiles = contents.trackFiles.filter(({ audio }) => missingPaths.has(audio.path));
        const result = await scanner.scanSelectedFiles(source, {
          directoryPath,
          trackFiles,
          isInLibrary: false,
        });
        if (result.interruption !== null) return false;
      } catch (error) {
        if (getErrorCode(error) !== 'file_not_found') return false;
      }
    }
    return true;
  }

  async function checkSources(): Promise<CleanupWarnings> {
    const uncheckedSourceNames: string[] = [];
    await scanner.rescanImports();
    for (const folder of folders.store.getState().folders) {
      const result = await folders.rescanFolder(folder.id);
      if (result.interruption !== null) uncheckedSourceNames.push(folder.displayName);
    }
    for (const server of servers.store.getState().servers) {
      if (!(await recheckServer(server.id))) uncheckedSourceNames.push(server.name);
    }
    return { emptyRootNames: await selectEmptyRootNames(database), uncheckedSourceNames };
  }

  return {
    checkSources,
    countMissingTracks: () => countMissingTracks(database),
    listMissingTracks: (range) => selectMissingTracks(database, range),
    async removeMissingTracks({ protectOnCleanup }) {
      return {
        removedCount: await scanner.deleteMissingTracks(protectOnCleanup),
        keptCount: (await countMissingTracks(database)).missingCount,
      };
    },
  };
}
