import type { Core } from '@linnet/core';
import type { DirectoryLocation } from '@linnet/core/library';
import { findContainingRoot } from '@linnet/core/scanner';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { showScanToast } from '../../components/showScanToast';
import type { SheetAction } from '../../components/ui/ActionSheet';
import { showErrorToast } from '../../stores/toasts';
import { requestRootRemoval } from '../servers/dialogs/removalDialogs';
import { requestFolderRemoval, requestFolderRescan } from './folderActions';

function createActions(onRescan: () => void, onRemove: () => void): SheetAction[] {
  return [
    { icon: RefreshCw, label: 'Rescan', onPress: onRescan },
    { icon: Trash, label: 'Remove', isDestructive: true, onPress: onRemove },
  ];
}

/** Returns Rescan and Remove when the directory is a library root, and otherwise no action. */
export function createRootActions(
  core: Core,
  { sourceId, path }: DirectoryLocation,
): SheetAction[] {
  const root = findContainingRoot(core.roots.store.getState().roots, sourceId, path);
  if (root?.path !== path) return [];
  const folder = core.folders.store.getState().folders.find(({ id }) => id === sourceId);
  if (folder)
    return createActions(
      () => requestFolderRescan(core, folder),
      () => requestFolderRemoval(core, folder),
    );
  const server = core.servers.store.getState().servers.find(({ id }) => id === sourceId);
  if (!server || !core.settings.store.getState().premium) return [];
  return createActions(
    () => void core.roots.rescanRoot(root.id).then(showScanToast, showErrorToast),
    () => void requestRootRemoval(core, server, root).catch(showErrorToast),
  );
}
