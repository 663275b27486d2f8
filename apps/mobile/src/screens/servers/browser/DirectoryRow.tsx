import type { SourceEntry } from '@linnet/core/scanner/LibrarySource';
import { findContainingRoot } from '@linnet/core/webdav/scanRootService';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Mark } from '../../../components/items/ItemMarks';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { useCore } from '../../../stores/useCore';
import { sizes } from '../../../theme/tokens';
import { useOpenDirectory } from './useOpenDirectory';

interface DirectoryRowProps {
  serverId: string;
  entry: SourceEntry;
}

export function DirectoryRow({ serverId, entry }: DirectoryRowProps): ReactNode {
  const openDirectory = useOpenDirectory(serverId);
  const isInLibrary = useStore(
    useCore().servers.scanRoots.store,
    ({ roots }) => findContainingRoot(roots, serverId, entry.path) !== undefined,
  );
  return (
    <ListRow
      title={entry.name}
      leading={<IconTile icon={Folder} size={sizes.rowArtwork} />}
      trailing={
        <>
          {isInLibrary && <Mark label="In your library" icon={Check} size={16} />}
          <Icon icon={ChevronRight} size={18} color="textTertiary" />
        </>
      }
      onPress={() => openDirectory(entry)}
    />
  );
}
