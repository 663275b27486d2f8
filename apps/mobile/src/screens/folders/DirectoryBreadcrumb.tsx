import type { DirectoryDetail } from '@linnet/core/library';
import { findContainingRoot } from '@linnet/core/scanner';
import { getParentPath } from '@linnet/core/text';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Breadcrumb } from '../../components/ui/Breadcrumb';
import { useReturnOrPush } from '../../navigation/useReturnOrPush';
import { useCore } from '../../stores/useCore';
import { getDirectoryName, SOURCE_ICONS } from './directoryLabels';

/** Returns the ancestors of `path`, from `topPath` down. */
function listAncestorPaths(path: string, topPath: string): string[] {
  if (path === topPath) return [];
  const parentPath = getParentPath(path);
  return [...listAncestorPaths(parentPath, topPath), parentPath];
}

export function DirectoryBreadcrumb({ directory }: { directory: DirectoryDetail }): ReactNode {
  const { sourceId, sourceType, path } = directory;
  const openFolders = useReturnOrPush('Folders');
  const openDirectory = useReturnOrPush('Directory');
  const topPath = useStore(
    useCore().roots.store,
    ({ roots }) => findContainingRoot(roots, sourceId, path)?.path ?? '',
  );
  const ancestors = listAncestorPaths(path, topPath).map((ancestorPath) => ({
    label: getDirectoryName(directory, ancestorPath),
    onPress: () => openDirectory({ sourceId, path: ancestorPath }),
  }));

  return (
    <Breadcrumb
      icon={SOURCE_ICONS[sourceType]}
      ancestors={[{ label: 'Folders', onPress: () => openFolders(undefined) }, ...ancestors]}
      currentLabel={getDirectoryName(directory, path)}
    />
  );
}
