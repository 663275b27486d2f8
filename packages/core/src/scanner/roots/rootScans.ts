import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreContext } from '../../context';
import { createLinkedAbortController, LinnetError, type ErrorCode } from '../../errors';
import type { ReadonlyStore } from '../../platform';
import {
  createAbortableSource,
  type FolderService,
  type GetSource,
  type ServerService,
  type SourceLocation,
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
import { selectRoots, updateRoot, type LibraryRoot } from './rootRepository';
import { scanServerDirectory } from './serverScan';

export interface RootDependencies extends CoreContext {
  folders: FolderService;
  getSource: GetSource;
  scanner: ScannerService;
  servers: ServerService;
}

/** The scan stays pending after these, and continues once the user has resolved them. */
const RESUMABLE_INTERRUPTIONS: readonly (ErrorCode | null)[] = [
  'auth_failed',
  'certificate_changed',
  'premium_required',
];

export interface RootScanOptions extends ScanOptions {
  /** By default, only a rescan that starts on mobile data may use it. */
  allowsMobileData?: boolean;
  /** Limits a server's scan to this part of the root. */
  subdirectory?: SourceLocation;
}

interface RunningScan {
  rootId: string;
  abortController: AbortController;
  approvalStore: StoreApi<boolean>;
}

/** A scan outlives the screen that started it, and is observed through the stores. */
export interface RootScans {
  store: ReadonlyStore<{ roots: LibraryRoot[] }>;
  /** Has an entry for each root whose scan is running or queued. */
  progressStore: ReadonlyStore<Partial<Record<string, ScanProgress>>>;
  /** Reads only new and changed files. A server's scan waits out outages and mobile data. */
  rescanRoot: (rootId: string, options?: RootScanOptions) => Promise<ScanResult>;
  rescanFolders: () => Promise<ScanResult[]>;
  /** Returns the roots of usable servers that are not being scanned. */
  listIdleServerRoots: () => LibraryRoot[];
  /** Lets the running scans continue on mobile data. */
  allowMobileData: () => void;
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

export async function createRootRegistry(dependencies: RootDependencies): Promise<RootRegistry> {
  const { database, folders, getSource, log, network, scanner, servers, services, settings } =
    dependencies;
  const store = createStore<{ roots: LibraryRoot[] }>(() => ({ roots: [] }));
  const progressStore = createStore<Partial<Record<string, ScanProgress>>>(() => ({}));
  /** The folder scan times of this process by root id, including those that were not stored. */
  const scanTimes = new Map<string, string>();
  const runningScans = new Set<RunningScan>();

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

  async function scanFolder(
    root: LibraryRoot,
    options: ScanOptions & { signal: AbortSignal },
  ): Promise<ScanResult> {
    await folders.renewAccess(root.sourceId);
    const result = await scanner.scanTree(
      createAbortableSource(getSource(root.sourceId), options.signal),
      root,
      options,
    );
    if (result.interruption === null) {
      const lastScanAt = new Date().toISOString();
      // Each launch scans the folders again, and writes nothing when they are unchanged.
      if (root.lastScanAt === null || hasChanges(result))
        await updateRoot(database, root.id, { lastScanAt });
      scanTimes.set(root.id, lastScanAt);
      await reloadRoots();
    }
    return result;
  }

  async function scanServerRoot(
    root: LibraryRoot,
    { approvalStore }: RunningScan,
    { allowsMobileData, subdirectory, ...options }: RootScanOptions & { signal: AbortSignal },
  ): Promise<ScanResult> {
    const { id, sourceId, lastScanAt } = root;
    approvalStore.setState(
      allowsMobileData ?? (lastScanAt !== null && network.getState().isCellular),
    );
    await updateRoot(database, id, { isScanPending: 1 });
    const directory = { ...(subdirectory ?? root), sourceId };
    const result = await scanServerDirectory(dependencies, directory, {
      ...options,
      approvalStore,
    });
    const isComplete = result.interruption === null && !subdirectory;
    await updateRoot(database, id, {
      isScanPending: Number(RESUMABLE_INTERRUPTIONS.includes(result.interruption)),
      ...(isComplete && { lastScanAt: new Date().toISOString() }),
    });
    await reloadRoots();
    return result;
  }

  async function scanRoot(
    scan: RunningScan,
    options: RootScanOptions & { signal: AbortSignal },
  ): Promise<ScanResult> {
    const root = getRoot(scan.rootId);
    return root.sourceType === 'folder'
      ? scanFolder(root, options)
      : scanServerRoot(root, scan, options);
  }

  async function rescanRoot(rootId: string, options: RootScanOptions = {}): Promise<ScanResult> {
    const scan = {
      rootId,
      abortController: createLinkedAbortController(options.signal),
      approvalStore: createStore(() => false),
    };
    const endBackgroundTask = services.backgroundTasks.beginTask('scan');
    runningScans.add(scan);
    progressStore.setState((state) => ({ [rootId]: state[rootId] ?? INITIAL_SCAN_PROGRESS }));

    const result = await scanRoot(scan, {
      ...options,
      signal: scan.abortController.signal,
      onProgress(progress) {
        progressStore.setState({ [rootId]: progress });
        options.onProgress?.(progress);
      },
    }).catch(createInterruptedResult);

    endBackgroundTask();
    if (result.interruption !== null && result.interruption !== 'cancelled')
      log.recordEvent(`A scan stopped with ${result.interruption}`);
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

  function listIdleServerRoots(): LibraryRoot[] {
    if (!settings.store.getState().premium || !network.getState().isConnected) return [];
    return servers.store
      .getState()
      .servers.filter(({ status }) => status === 'ok')
      .flatMap(({ id }) => store.getState().roots.filter(({ sourceId }) => sourceId === id))
      .filter(({ id }) => !progressStore.getState()[id]);
  }

  function allowMobileData(): void {
    for (const { approvalStore } of runningScans) approvalStore.setState(true);
  }

  await reloadRoots();
  return {
    store,
    progressStore,
    getRoot,
    reloadRoots,
    rescanRoot,
    rescanFolders,
    listIdleServerRoots,
    allowMobileData,
    cancelScan,
  };
}
