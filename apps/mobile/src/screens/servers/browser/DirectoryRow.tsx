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
import { useIsScanningRoot } from '../../../stores/useIsScanning';
import { EntryArtwork } from './EntryArtwork';
import { useOpenDirectory } from './useOpenDirectory';

interface DirectoryRowProps {
  serverId: string;
  entry: SourceEntry;
}

export function DirectoryRow({ serverId, entry }: DirectoryRowProps): ReactNode {
  const { library, remoteBrowser, roots } = useCore();
  const openDirectory = useOpenDirectory(serverId);
  const lastScanAt = useStore(
    roots.store,
    ({ roots }) => findContainingRoot(roots, serverId, entry.path)?.lastScanAt,
  );
  const isScanning = useIsScanningRoot((root) => root.sourceId === serverId);
  // A running scan changes the tracks several times a second, so only its start and end reload the row.
  const { data } = useCoreQuery({
    key: ['remoteDirectoryRow', serverId, entry.path, lastScanAt, isScanning],
    topics: [],
    load: async () => ({
      artworkPath: await library.getDirectoryArtwork(serverId, entry.path),
      isInLibrary:
        Boolean(lastScanAt) && (await remoteBrowser.hasLibraryTracks(serverId, entry.path)),
    }),
  });
  return (
    <ListRow
      title={entry.name}
      leading={<EntryArtwork artworkPath={data?.artworkPath} icon={Folder} tone="accent" />}
      trailing={
        <>
          {data?.isInLibrary && <Mark label="In your library" icon={Check} size={16} />}
          <Icon icon={ChevronRight} size={18} color="textTertiary" />
        </>
      }
      onPress={() => openDirectory(entry)}
    />
  );
}
