import { findContainingRoot } from '@linnet/core/scanner';
import type { SourceEntry } from '@linnet/core/sources';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Mark } from '../../../components/items/ItemMarks';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { useCore } from '../../../stores/useCore';
import { useCoreQuery } from '../../../stores/useCoreQuery';
import { EntryArtwork } from './EntryArtwork';
import { useOpenDirectory } from './useOpenDirectory';

interface DirectoryRowProps {
  serverId: string;
  entry: SourceEntry;
}

export function DirectoryRow({ serverId, entry }: DirectoryRowProps): ReactNode {
  const { library, roots } = useCore();
  const openDirectory = useOpenDirectory(serverId);
  const lastScanAt = useStore(
    roots.store,
    ({ roots }) => findContainingRoot(roots, serverId, entry.path)?.lastScanAt,
  );
  // A running scan changes the tracks several times a second, so only its end reloads the cover.
  const { data: artworkPath } = useCoreQuery({
    key: ['remoteDirectoryArtwork', serverId, entry.path, lastScanAt],
    topics: [],
    load: () => library.getDirectoryArtwork(serverId, entry.path),
  });
  return (
    <ListRow
      title={entry.name}
      leading={<EntryArtwork artworkPath={artworkPath} icon={Folder} tone="accent" />}
      trailing={
        <>
          {Boolean(lastScanAt) && <Mark label="In your library" icon={Check} size={16} />}
          <Icon icon={ChevronRight} size={18} color="textTertiary" />
        </>
      }
      onPress={() => openDirectory(entry)}
    />
  );
}
