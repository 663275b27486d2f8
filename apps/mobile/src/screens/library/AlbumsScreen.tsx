import type { ReactNode } from 'react';
import { AlbumCell } from '../../components/collections/AlbumCell';
import { joinDetails } from '../../components/items/itemLabels';
import { PagedGrid, SkeletonGrid } from '../../components/lists/PagedGrid';
import { useGridLayout } from '../../components/lists/useGridLayout';
import { useCore } from '../../stores/useCore';
import { useLibraryTab } from '../../stores/useLibraryTab';
import { LibraryTabScreen } from './LibraryTabScreen';

export function AlbumsScreen(): ReactNode {
  const { library } = useCore();
  const { coverSize } = useGridLayout();
  const albums = useLibraryTab({
    tab: 'albums',
    topics: ['tracks'],
    countRows: library.countAlbums,
    loadRows: library.listAlbums,
  });
  const showsYear = albums.query.sortOrder === 'year';

  return (
    <LibraryTabScreen title="Albums" state={albums} skeleton={<SkeletonGrid />}>
      {(listProps) => (
        <PagedGrid
          {...listProps}
          renderRow={(album) => (
            <AlbumCell
              album={album}
              size={coverSize}
              subtitle={joinDetails([showsYear && album.year, album.albumArtist])}
            />
          )}
        />
      )}
    </LibraryTabScreen>
  );
}
