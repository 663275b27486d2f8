import { createStore } from 'zustand/vanilla';
import type { CoreContext } from '../../context';
import { createLinkedAbortController, LinnetError } from '../../errors';
import type { ReadonlyStore } from '../../platform';
import {
  createAbortableSource,
  type FolderService,
  type GetSource,
  type ServerService,
} from '../../sources';
import { isPathWithin } from '../../text';
import {
  createInterruptedResult,
  INITIAL_SCAN_PROGRESS,
  type ScanOptions,
  type ScanProgress,
  type ScanResult,
} from '../jobs/ScanResult';
import type { ScannerService } from '../scannerService';
import { selectRoots, updateLastScanTime, type LibraryRoot } from './rootRepository';

export interface RootDependencies extends CoreContext {
  folders: FolderService;
  getSource: GetSource;
  scanner: ScannerService;
  servers: ServerService;
}

/** A scan outlives the screen that started it, and is observed through the stores. */
export interface RootScans {
  store: ReadonlyStore<{ roots: LibraryRoot[] }>;
  /** Has an entry for each root whose scan is running or queued. */
  progressStore: ReadonlyStore<Partial<Record<string, ScanProgress>>>;
  /** Reads only new and changed files. */
  rescanRoot: (rootId: string, options?: ScanOptions) => Promise<ScanResult>;
  rescanFolders: () => Promise<ScanResult[]>;
  cancelScan: (rootId: string) => void;
}

export interface RootRegistry extends RootScans {
  /** Throws `source_removed` for an unknown `rootId`. */
  getRoot: (rootId: string) => LibraryRoot;
  /** Reads the roots again after a write, and cancels the scans of those that are gone. */
  reloadRoots: () => Promise<void>;
}

export function findContainingRoot(
  roots: readonly LibraryRoot[],
  sourceId: string | null,
  path: string,
): LibraryRoot | undefined {
  return roots.find((root) => root.sourceId === sourceId && isPathWithin(path, root.path));
}

function hasChanges({ addedCount, updatedCount, missingCount }: ScanResult): boolean {
  return addedCount + updatedCount + missingCount > 0;
}

export async function createRootRegistry({
  database,
  folders,
  getSource,
  scanner,
  services,
}: RootDependencies): Promise<RootRegistry> {
  const store = createStore<{ roots: LibraryRoot[] }>(() => ({ roots: [] }));
  const progressStore = createStore<Partial<Record<string, ScanProgress>>>(() => ({}));
  /** The scan times of this process by root id, including those that were not stored. */
  const scanTimes = new Map<string, string>();
  const runningScans = new Set<{ rootId: string; abortController: AbortController }>();

  function getRoot(rootId: string): LibraryRoot {
    const root = store.getState().roots.find(({ id }) => id === rootId);
    if (!root) throw new LinnetError('source_removed', `rootId ${rootId} does not exist`);
    return root;
  }

  function cancelScan(rootId: string): void {
    for (const scan of runningScans) {
      if (scan.rootId === rootId) scan.abortController.abort();
    }
  }

  async function reloadRoots(): Promise<void> {
    const roots = (await selectRoots(database)).map((root) => ({
      ...root,
      lastScanAt: scanTimes.get(root.id) ?? root.lastScanAt,
    }));
    store.setState({ roots });
    for (const { rootId } of runningScans) {
      if (!roots.some(({ id }) => id === rootId)) cancelScan(rootId);
    }
  }

  async function scanRoot(
    rootId: string,
    options: ScanOptions & { signal: AbortSignal },
  ): Promise<ScanResult> {
    const root = getRoot(rootId);
    if (root.sourceType === 'folder') await folders.renewAccess(root.sourceId);
    const result = await scanner.scanTree(
      createAbortableSource(getSource(root.sourceId), options.signal),
      root,
      options,
    );
    if (result.interruption === null) {
      const lastScanAt = new Date().toISOString();
      // Each launch scans the folders again, and writes nothing when they are unchanged.
      if (root.sourceType !== 'folder' || root.lastScanAt === null || hasChanges(result))
        await updateLastScanTime(database, rootId, lastScanAt);
      scanTimes.set(rootId, lastScanAt);
      await reloadRoots();
    }
    return result;
  }

  async function rescanRoot(rootId: string, options: ScanOptions = {}): Promise<ScanResult> {
    const scan = { rootId, abortController: createLinkedAbortController(options.signal) };
    const endBackgroundTask = services.backgroundTasks.beginTask('scan');
    runningScans.add(scan);
    progressStore.setState((state) => ({ [rootId]: state[rootId] ?? INITIAL_SCAN_PROGRESS }));

    const result = await scanRoot(rootId, {
      ...options,
      signal: scan.abortController.signal,
      onProgress(progress) {
        progressStore.setState({ [rootId]: progress });
        options.onProgress?.(progress);
      },
    }).catch(createInterruptedResult);

    endBackgroundTask();
    runningScans.delete(scan);
    if (result.interruption === 'folder_access_revoked') folders.markDisconnected(rootId);
    if (![...runningScans].some((other) => other.rootId === rootId))
      progressStore.setState({ [rootId]: undefined });
    return result;
  }

  async function rescanFolders(): Promise<ScanResult[]> {
    const results: ScanResult[] = [];
    for (const { id } of folders.store.getState().folders) results.push(await rescanRoot(id));
    return results;
  }

  await reloadRoots();
  return { store, progressStore, getRoot, reloadRoots, rescanRoot, rescanFolders, cancelScan };
}
