import type { TopDirectory } from '@linnet/core/library';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Text } from '../../components/ui/Text';
import { pickFolderImport } from '../../stores/importStore';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { startImport } from '../import/openImportSheet';
import { TopDirectoryCard } from './TopDirectoryCard';

export function FoldersScreen(): ReactNode {
  const core = useCore();
  const { roots } = useStore(core.roots.store);
  const { folders } = useStore(core.folders.store);
  const query = useCoreQuery({
    key: [
      'topDirectories',
      roots.map(({ id }) => id),
      folders.map(({ displayName }) => displayName),
    ],
    topics: ['tracks'],
    load: core.directories.listTopDirectories,
  });
  const addFolder = (): void => startImport(core, pickFolderImport);

  function renderDirectories(directories: TopDirectory[]): ReactNode {
    if (directories.length === 0)
      return (
        <EmptyState
          icon={Folder}
          title="No folders yet"
          message="Add a folder to play its music where it is, without copying it."
        >
          <Button label="Add folder" icon={FolderPlus} variant="filled" onPress={addFolder} />
        </EmptyState>
      );
    return (
      <ScrollContent>
        {directories.map((directory) => (
          <TopDirectoryCard key={directory.rootId ?? directory.sourceId} directory={directory} />
        ))}
        {folders.length > 0 && (
          <Text variant="secondary" color="textSecondary" isCentered>
            Linnet looks for changes each time it opens, and never alters your files.
          </Text>
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      title="Folders"
      actions={
        query.data?.length !== 0 && (
          <IconButton icon={Plus} label="Add folder" onPress={addFolder} />
        )
      }
    >
      <QueryView query={query}>{renderDirectories}</QueryView>
    </Screen>
  );
}
