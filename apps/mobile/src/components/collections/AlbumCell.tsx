import type { Album } from '@linnet/core/library';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { openScreen } from '../../navigation/openScreen';
import { toggleAlbumSelection, useAlbumSelectionStore } from '../../stores/albumSelectionStore';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { radius } from '../../theme/tokens';
import { Artwork } from '../Artwork';
import { DownloadMark } from '../downloads/DownloadMark';
import { CoverCell } from '../lists/CoverCell';
import { openCollectionMenu } from './CollectionMenu';
import { createAlbumCollection } from './createAlbumCollection';

interface AlbumCellProps {
  album: Album;
  size: number;
  subtitle: string | undefined;
}

export function AlbumCell({ album, size, subtitle }: AlbumCellProps): ReactNode {
  const core = useCore();
  const isSelected = useAlbumSelectionStore(({ albumIds }) =>
    albumIds.size > 0 ? albumIds.has(album.id) : undefined,
  );
  const isSelecting = isSelected !== undefined;
  const toggleSelection = (): void => toggleAlbumSelection(album.id);

  async function openMenu(): Promise<void> {
    const detail = await core.library.getAlbum(album.id);
    const extraActions = [{ icon: ListChecks, label: 'Select albums', onPress: toggleSelection }];
    if (detail) openCollectionMenu(core, { ...createAlbumCollection(core, detail), extraActions });
  }

  return (
    <CoverCell
      cover={
        <Artwork
          artworkPath={album.artworkPath}
          name={album.title}
          size={size}
          borderRadius={radius.lg}
        />
      }
      width={size}
      title={album.title}
      subtitle={subtitle}
      marks={<DownloadMark collection={{ type: 'album', id: album.id }} isOnCover />}
      isSelected={isSelected}
      onPress={isSelecting ? toggleSelection : () => openScreen('Album', { albumId: album.id })}
      onLongPress={isSelecting ? toggleSelection : () => void openMenu().catch(showErrorToast)}
    />
  );
}
