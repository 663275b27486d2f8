import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Text } from '../../components/ui/Text';
import { pickFolderImport } from '../../stores/importStore';
import { useCore } from '../../stores/useCore';
import { startImport } from '../import/openImportSheet';
import { FolderCard } from './FolderCard';

export function FoldersScreen(): ReactNode {
  const core = useCore();
  const { folders } = useStore(core.folders.store);
  const addFolder = (): void => startImport(core, pickFolderImport);

  if (folders.length === 0) {
    return (
      <Screen title="Folders">
        <EmptyState
          icon={Folder}
          title="No folders yet"
          message="Add a folder to play its music where it is, without copying it."
        >
          <Button label="Add folder" icon={FolderPlus} variant="filled" onPress={addFolder} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Folders"
      actions={<IconButton icon={Plus} label="Add folder" onPress={addFolder} />}
    >
      <ScrollContent>
        {folders.map((folder) => (
          <FolderCard key={folder.id} folder={folder} />
        ))}
        <Text variant="secondary" color="textSecondary" isCentered>
          Linnet looks for changes each time it opens, and never alters your files.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
