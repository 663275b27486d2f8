import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { CoreContext } from '../../context';
import { LinnetError } from '../../errors';
import type { PickedDirectory, ReadonlyStore } from '../../platform';
import type { LibrarySource } from '../LibrarySource';
import { deleteFolder, selectFolders, upsertFolder, type Folder } from './folderRepository';
import { createFolderSource } from './folderSource';

export interface MountedFolder extends Folder {
  /** True when access was revoked, and the user must pick the folder again. */
  isDisconnected: boolean;
}

export type OpenedFolder = Omit<Folder, 'id'>;

/** Holds the access to each mounted folder. `RootService` adds, scans and removes them. */
export interface FolderService {
  store: ReadonlyStore<{ folders: MountedFolder[] }>;
  openDirectory: (directory: PickedDirectory) => Promise<OpenedFolder>;
  /** Points `folderId`, or a new folder, to `opened`. Resolves with the folder's id. */
  mountFolder: (opened: OpenedFolder, folderId?: string) => Promise<string>;
  /** Opens the folder again, which renews a stale bookmark. */
  renewAccess: (folderId: string) => Promise<void>;
  markDisconnected: (folderId: string) => void;
  unmountFolder: (folderId: string) => Promise<void>;
  /** Throws `source_removed` when the folder was removed. */
  getSource: (folderId: string) => LibrarySource;
}

export async function createFolderService({
  database,
  services: { directoryAccess },
}: CoreContext): Promise<FolderService> {
  const storedFolders = await selectFolders(database);
  const store = createStore(() => ({
    folders: storedFolders.map((folder) => ({ ...folder, isDisconnected: false })),
  }));

  function findFolder(folderId: string): MountedFolder | undefined {
    return store.getState().folders.find(({ id }) => id === folderId);
  }

  function getFolder(folderId: string): MountedFolder {
    const folder = findFolder(folderId);
    if (!folder) throw new LinnetError('source_removed', `folderId ${folderId} is not mounted`);
    return folder;
  }

  function updateFolderState(folderId: string, changes: Partial<MountedFolder>): void {
    store.setState(({ folders }) => ({
      folders: folders.map((folder) =>
        folder.id === folderId ? { ...folder, ...changes } : folder,
      ),
    }));
  }

  async function openDirectory(directory: PickedDirectory): Promise<OpenedFolder> {
    const { bookmark, displayName, location } = await directoryAccess.openDirectory(
      directory.bookmark,
    );
    return { bookmark, displayName, location };
  }

  async function mountFolder(opened: OpenedFolder, id: string = createUuid()): Promise<string> {
    const folder = { ...opened, id, isDisconnected: false };
    const mountedFolder = findFolder(id);
    if (shallow(folder, mountedFolder)) return id;

    await upsertFolder(database, folder);
    if (mountedFolder) updateFolderState(id, folder);
    else store.setState(({ folders }) => ({ folders: [...folders, folder] }));
    return id;
  }

  return {
    store,
    openDirectory,
    mountFolder,
    async renewAccess(folderId) {
      const opened = await openDirectory(getFolder(folderId));
      if (findFolder(folderId)) await mountFolder(opened, folderId);
    },
    markDisconnected: (folderId) => updateFolderState(folderId, { isDisconnected: true }),
    async unmountFolder(folderId) {
      await deleteFolder(database, folderId);
      store.setState(({ folders }) => ({ folders: folders.filter(({ id }) => id !== folderId) }));
    },
    getSource: (folderId) => createFolderSource(directoryAccess, getFolder(folderId)),
  };
}
