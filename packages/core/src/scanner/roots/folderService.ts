import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { CoreContext } from '../../context';
import { createLinkedAbortController, LinnetError } from '../../errors';
import type { PickedDirectory, ReadonlyStore } from '../../platform';
import {
  countSourceTracks,
  createFolderSource,
  deleteFolder,
  insertFolder,
  mergeNestedFolder,
  selectFolders,
  SOURCE_ROOT,
  updateFolder,
  type Folder,
  type ScannableSource,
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

export interface MountedFolder extends Folder {
  /** 'disconnected' means that access was revoked, and the user must pick the folder again. */
  status: 'ready' | 'scanning' | 'disconnected';
}

export interface FolderService {
  store: ReadonlyStore<{ folders: MountedFolder[] }>;
  /** Has an entry for each folder that is being scanned. */
  progressStore: ReadonlyStore<Record<string, ScanProgress | undefined>>;
  /** Mounts and scans `directory`. If a mounted folder contains it, that folder is rescanned. */
  addFolder: (directory: PickedDirectory, options?: ScanOptions) => Promise<ScanResult>;
  /** Points the folder to `directory`, keeping its id and tracks. */
  reconnectFolder: (folderId: string, directory: PickedDirectory) => Promise<ScanResult>;
  rescanFolder: (folderId: string, options?: ScanOptions) => Promise<ScanResult>;
  rescanAllFolders: () => Promise<ScanResult[]>;
  cancelScan: (folderId: string) => void;
  removeFolder: (folderId: string) => Promise<void>;
  countTracks: (folderId: string) => Promise<number>;
  /** Throws `file_not_found` when the folder was removed. */
  getSource: (folderId: string) => ScannableSource;
}

export async function createFolderService(
  { database, services }: CoreContext,
  scanner: ScannerService,
): Promise<FolderService> {
  const storedFolders = await selectFolders(database);
  const store = createStore<{ folders: MountedFolder[] }>(() => ({
    folders: storedFolders.map((folder) => ({ ...folder, status: 'ready' })),
  }));
  const progressStore = createStore<Record<string, ScanProgress | undefined>>(() => ({}));
  const runningScans = new Set<{ folderId: string; abortController: AbortController }>();

  function getFolder(folderId: string): MountedFolder {
    const folder = store.getState().folders.find(({ id }) => id === folderId);
    if (!folder) throw new LinnetError('file_not_found', `folderId ${folderId} is not mounted`);
    return folder;
  }

  function findContainingFolder(location: string): MountedFolder | undefined {
    return store.getState().folders.find((folder) => isPathWithin(location, folder.location));
  }

  function setFolderState(folderId: string, changes: Partial<MountedFolder>): void {
    store.setState(({ folders }) => ({
      folders: folders.map((folder) =>
        folder.id === folderId ? { ...folder, ...changes } : folder,
      ),
    }));
  }

  async function saveFolder(folderId: string, changes: Partial<Omit<Folder, 'id'>>): Promise<void> {
    await updateFolder(database, folderId, changes);
    setFolderState(folderId, changes);
  }

  function cancelScan(folderId: string): void {
    for (const scan of runningScans) {
      if (scan.folderId === folderId) scan.abortController.abort();
    }
  }

  function unmountFolder(folderId: string): void {
    cancelScan(folderId);
    store.setState(({ folders }) => ({ folders: folders.filter(({ id }) => id !== folderId) }));
  }

  async function openDirectory(
    directory: PickedDirectory,
  ): Promise<Pick<Folder, 'bookmark' | 'displayName' | 'location'>> {
    const { bookmark, displayName, location } = await services.directoryAccess.openDirectory(
      directory.bookmark,
    );
    return { bookmark, displayName, location };
  }

  async function mergeNestedFolders(parent: Folder): Promise<void> {
    for (const folder of store.getState().folders) {
      if (folder.id === parent.id || !isPathWithin(folder.location, parent.location)) continue;
      unmountFolder(folder.id);
      await scanner.waitUntilIdle(folder.id);
      await mergeNestedFolder(database, parent, folder);
    }
  }

  function getSource(folderId: string): ScannableSource {
    return createFolderSource(services.directoryAccess, getFolder(folderId));
  }

  async function scanFolder(folderId: string, options: ScanOptions): Promise<ScanResult> {
    await saveFolder(folderId, await openDirectory(getFolder(folderId)));
    const result = await scanner.scanTree(getSource(folderId), SOURCE_ROOT, options);
    if (result.interruption === null)
      await saveFolder(folderId, { lastScanAt: new Date().toISOString() });
    return result;
  }

  async function rescanFolder(folderId: string, options: ScanOptions = {}): Promise<ScanResult> {
    const scan = { folderId, abortController: createLinkedAbortController(options.signal) };
    runningScans.add(scan);
    progressStore.setState({ [folderId]: INITIAL_SCAN_PROGRESS });
    setFolderState(folderId, { status: 'scanning' });
    const result = await scanFolder(folderId, {
      ...options,
      signal: scan.abortController.signal,
      onProgress(progress) {
        progressStore.setState({ [folderId]: progress });
        options.onProgress?.(progress);
      },
    }).catch(createInterruptedResult);
    runningScans.delete(scan);
    if ([...runningScans].some((otherScan) => otherScan.folderId === folderId)) return result;
    progressStore.setState({ [folderId]: undefined });
    setFolderState(folderId, {
      status: result.interruption === 'folder_access_revoked' ? 'disconnected' : 'ready',
    });
    return result;
  }

  async function reconnectFolder(
    folderId: string,
    directory: PickedDirectory,
    options?: ScanOptions,
  ): Promise<ScanResult> {
    const opened = await openDirectory(directory);
    const containingFolder = findContainingFolder(opened.location);
    if (containingFolder && containingFolder.id !== folderId) {
      throw new LinnetError(
        'folder_already_added',
        `folder ${containingFolder.id} contains ${opened.location}`,
      );
    }
    await saveFolder(folderId, opened);
    await mergeNestedFolders(getFolder(folderId));
    return rescanFolder(folderId, options);
  }

  async function addFolder(directory: PickedDirectory, options?: ScanOptions): Promise<ScanResult> {
    const opened = await openDirectory(directory);
    const containingFolder = findContainingFolder(opened.location);
    if (containingFolder?.location === opened.location)
      return reconnectFolder(containingFolder.id, directory, options);
    if (containingFolder) return rescanFolder(containingFolder.id, options);

    const folder: Folder = { ...opened, id: createUuid(), lastScanAt: null };
    await insertFolder(database, folder);
    store.setState(({ folders }) => ({ folders: [...folders, { ...folder, status: 'ready' }] }));
    await mergeNestedFolders(folder);
    return rescanFolder(folder.id, options);
  }

  async function rescanAllFolders(): Promise<ScanResult[]> {
    const results: ScanResult[] = [];
    for (const folder of store.getState().folders) results.push(await rescanFolder(folder.id));
    return results;
  }

  async function removeFolder(folderId: string): Promise<void> {
    unmountFolder(folderId);
    await scanner.removeSourceTracks(folderId, SOURCE_ROOT.path);
    await deleteFolder(database, folderId);
  }

  return {
    store,
    progressStore,
    cancelScan,
    addFolder,
    reconnectFolder,
    rescanFolder,
    rescanAllFolders,
    removeFolder,
    getSource,
    countTracks: (folderId) => countSourceTracks(database, folderId),
  };
}
