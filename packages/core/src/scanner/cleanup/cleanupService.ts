import type { PageRange } from '../../platform';
import { joinPath } from '../../text';
import type { ScanResult } from '../jobs/ScanResult';
import type { LibraryRoot } from '../roots/rootRepository';
import type { RootDependencies } from '../roots/rootScans';
import type { RootService } from '../roots/rootService';
import { deleteMissingTracks } from '../saving/removeFiles';
import {
  countMissingTracks,
  isRootEmptied,
  moveMissingTrackLinks,
  selectMissingFiles,
  selectMissingTrackIds,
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
  /** Gives the favorite, playlists and history of a missing track to its match, and deletes it. */
  moveLinks: (missingId: string, matchId: string) => Promise<void>;
  /** Checks the sources again, and removes only tracks that were missing before and after. */
  removeMissingTracks: (options: { protectOnCleanup: boolean }) => Promise<CleanupResult>;
}

/** Returns what `removeMissingTracks` would report for `counts`. */
export function predictCleanup(
  { missingCount, protectedCount }: MissingTrackCounts,
  protectOnCleanup: boolean,
): CleanupResult {
  const keptCount = protectOnCleanup ? protectedCount : 0;
  return { removedCount: missingCount - keptCount, keptCount };
}

export function createCleanupService(
  dependencies: RootDependencies & { roots: RootService },
): CleanupService {
  const { database, events, folders, getSource, roots, scanner, servers } = dependencies;

  function getSourceName({ sourceId }: LibraryRoot): string {
    const folder = folders.store.getState().folders.find(({ id }) => id === sourceId);
    const server = servers.store.getState().servers.find(({ id }) => id === sourceId);
    return folder?.displayName ?? server?.name ?? '';
  }

  async function checkRoot(root: LibraryRoot): Promise<ScanResult> {
    if (root.sourceType === 'folder') return roots.rescanRoot(root.id);
    return scanner.recheckFiles(getSource(root.sourceId), await selectMissingFiles(database, root));
  }

  async function checkSources(): Promise<CleanupWarnings> {
    const emptyRootNames: string[] = [];
    const uncheckedNamesBySourceId = new Map<string, string>();
    await scanner.rescanImports();
    for (const root of roots.store.getState().roots) {
      const name = getSourceName(root);
      // Each further root of a silent server would wait for the same timeout.
      if (!uncheckedNamesBySourceId.has(root.sourceId) && (await checkRoot(root)).interruption)
        uncheckedNamesBySourceId.set(root.sourceId, name);
      if (await isRootEmptied(database, root))
        emptyRootNames.push(root.path === '' ? name : joinPath(name, root.path));
    }
    return { emptyRootNames, uncheckedSourceNames: [...uncheckedNamesBySourceId.values()] };
  }

  return {
    checkSources,
    countMissingTracks: () => countMissingTracks(database),
    listMissingTracks: (range) => selectMissingTracks(database, range),
    moveLinks: (missingId, matchId) =>
      database
        .runExclusively(async (connection) => {
          if (await moveMissingTrackLinks(connection, missingId, matchId))
            events.emit('tracksMerged', missingId, matchId);
        })
        .then(() => scanner.refreshLibrary()),
    async removeMissingTracks({ protectOnCleanup }) {
      const previewedIds = await selectMissingTrackIds(database);
      await checkSources();
      const removedCount = await deleteMissingTracks(dependencies, previewedIds, protectOnCleanup);
      await scanner.refreshLibrary();
      return { removedCount, keptCount: (await countMissingTracks(database)).missingCount };
    },
  };
}
