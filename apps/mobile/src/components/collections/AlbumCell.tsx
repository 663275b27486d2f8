import type { Album } from '@linnet/core/library';
import type { ReactNode } from 'react';
import { openScreen } from '../../navigation/openScreen';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { radius } from '../../theme/tokens';
import { Artwork } from '../Artwork';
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

  async function openMenu(): Promise<void> {
    const detail = await core.library.getAlbum(album.id);
    if (detail) openCollectionMenu(core, createAlbumCollection(core, detail));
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
      onPress={() => openScreen('Album', { albumId: album.id })}
      onLongPress={() => void openMenu().catch(showErrorToast)}
    />
  );
}
