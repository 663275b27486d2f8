import FileMusic from 'lucide-react-native/icons/file-music';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { pickFileImport, pickFolderImport } from '../../stores/importStore';
import { useCore } from '../../stores/useCore';
import { startImport } from '../import/openImportSheet';

export function NoMusicState(): ReactNode {
  const core = useCore();
  return (
    <EmptyState
      icon={Music}
      title="No music yet"
      message="Bring the music you own. It stays on your phone and plays without a connection."
    >
      <Button
        label="Import files"
        icon={FileMusic}
        variant="filled"
        onPress={() => startImport(core, pickFileImport)}
      />
      <Button
        label="Add folder"
        icon={FolderPlus}
        onPress={() => startImport(core, pickFolderImport)}
      />
    </EmptyState>
  );
}
