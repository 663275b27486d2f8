import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { CoreContext } from '../../context';
import { LinnetError } from '../../errors';
import type { ReadonlyStore } from '../../platform';
import { assertPremium } from '../../premium';
import {
  deleteScanRoot,
  insertScanRoot,
  selectScanRoots,
  updateLastScanTime,
  type ScannableSource,
  type SourceLocation,
} from '../../sources';
import { isPathWithin } from '../../text';
import { INITIAL_SCAN_PROGRESS, type ScanProgress, type ScanResult } from '../jobs/ScanResult';
import type { ScannerService } from '../scannerService';
import { createAbortableSource } from './abortableSource';
import { listDeletedRootAsEmpty } from './deletedRoot';
import type { ScanRoot } from './ScanRoot';

export interface ScanRootState extends ScanRoot {
  /** Null unless a scan is running or queued. */
  progress: ScanProgress | null;
}

/** A scan outlives the screen that started it, and is observed through `store`. */
export interface ScanRootService {
  store: ReadonlyStore<{ roots: ScanRootState[] }>;
  /**
   * Adds and scans `directory`, which replaces the roots that it contains. If a root already
   * contains it, that root is rescanned.
   */
  addRoot: (serverId: string, directory: SourceLocation) => Promise<ScanResult>;
  /** Reads only new and changed files. Joins the root's scan if one is running. */
  rescanRoot: (rootId: string) => Promise<ScanResult>;
  cancelScan: (rootId: string) => void;
  /** Keeps downloaded tracks, and keeps favorites and playlist tracks as missing. */
  removeRoot: (rootId: string) => Promise<void>;
  /** Cancels the scans of a server that is being deleted, and drops its roots from `store`. */
  discardServerRoots: (serverId: string) => void;
}

export function findContainingRoot(
  roots: readonly ScanRootState[],
  serverId: string,
  path: string,
): ScanRootState | undefined {
  return roots.find((root) => root.serverId === serverId && isPathWithin(path, root.path));
}

function createIdleState(root: ScanRoot): ScanRootState {
  return { ...root, progress: null };
}

export async function createScanRootService(
  context: CoreContext & { scanner: ScannerService },
  getSource: (serverId: string) => ScannableSource,
): Promise<ScanRootService> {
  const { database, scanner, services } = context;
  const storedRoots = await selectScanRoots(database);
  const store = createStore(() => ({ roots: storedRoots.map(createIdleState) }));
  const runningScans = new Map<
    string,
    { abortController: AbortController; result: Promise<ScanResult> }
  >();
  const runSerially = pLimit(1);

  function getRoot(rootId: string): ScanRoot {
    const root = store.getState().roots.find(({ id }) => id === rootId);
    if (!root) throw new LinnetError('file_not_found', `rootId ${rootId} does not exist`);
    return root;
  }

  function setRootState(rootId: string, changes: Partial<ScanRootState>): void {
    store.setState(({ roots }) => ({
      roots: roots.map((root) => (root.id === rootId ? { ...root, ...changes } : root)),
    }));
  }

  function cancelScan(rootId: string): void {
    runningScans.get(rootId)?.abortController.abort();
  }

  function getRootIdsWithin(serverId: string, path: string): string[] {
    const { roots } = store.getState();
    return roots
      .filter((root) => root.serverId === serverId && isPathWithin(root.path, path))
      .map(({ id }) => id);
  }

  function discardRoots(rootIds: readonly string[]): void {
    rootIds.forEach(cancelScan);
    store.setState(({ roots }) => ({ roots: roots.filter(({ id }) => !rootIds.includes(id)) }));
  }

  async function scanRoot(root: ScanRoot, signal: AbortSignal): Promise<ScanResult> {
    const source = listDeletedRootAsEmpty(
      createAbortableSource(getSource(root.serverId), signal),
      root,
    );
    const endBackgroundTask = services.backgroundTasks.beginTask('server-scan');
    setRootState(root.id, { progress: INITIAL_SCAN_PROGRESS });
    const result = await scanner.scanTree(source, root, {
      signal,
      onProgress: (progress) => setRootState(root.id, { progress }),
    });
    endBackgroundTask();
    runningScans.delete(root.id);

    const finishedAt = new Date().toISOString();
    const isComplete = result.interruption === null;
    const lastScanAt = isComplete ? finishedAt : root.lastScanAt;
    setRootState(root.id, { progress: null, lastScanAt });
    if (isComplete) await updateLastScanTime(database, root.id, finishedAt);
    return result;
  }

  async function rescanRoot(rootId: string): Promise<ScanResult> {
    const runningScan = runningScans.get(rootId);
    if (runningScan) return runningScan.result;
    const abortController = new AbortController();
    const result = scanRoot(getRoot(rootId), abortController.signal);
    runningScans.set(rootId, { abortController, result });
    return result;
  }

  /** Resolves with the id of the root that contains the directory afterwards. */
  async function saveRoot(serverId: string, { path, documentId }: SourceLocation): Promise<string> {
    const containingRoot = findContainingRoot(store.getState().roots, serverId, path);
    if (containingRoot) return containingRoot.id;

    const root: ScanRoot = { id: createUuid(), serverId, path, documentId, lastScanAt: null };
    const nestedRootIds = getRootIdsWithin(serverId, path);
    await insertScanRoot(database, root, nestedRootIds);
    discardRoots(nestedRootIds);
    store.setState(({ roots }) => ({ roots: [...roots, createIdleState(root)] }));
    return root.id;
  }

  return {
    store,
    rescanRoot,
    cancelScan,
    discardServerRoots: (serverId) => discardRoots(getRootIdsWithin(serverId, '')),
    async addRoot(serverId, directory) {
      assertPremium(context);
      return rescanRoot(await runSerially(saveRoot, serverId, directory));
    },
    async removeRoot(rootId) {
      const { serverId, path } = getRoot(rootId);
      cancelScan(rootId);
      await scanner.removeSourceTracks(serverId, path);
      await deleteScanRoot(database, rootId);
      discardRoots([rootId]);
    },
  };
}
