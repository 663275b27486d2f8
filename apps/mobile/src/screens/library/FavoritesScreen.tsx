import type { Core } from '@linnet/core';
import type { ItemCounts, LibraryItem } from '@linnet/core/items';
import type { Album, ArtistProfile } from '@linnet/core/library';
import Share from 'lucide-react-native/icons/share';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { AlbumRail } from '../../components/collections/AlbumRail';
import { ArtistRail } from '../../components/collections/ArtistRail';
import { SectionTitle } from '../../components/collections/SectionTitle';
import { KeepButton } from '../../components/downloads/KeepButton';
import { UNFAVORITE } from '../../components/items/itemCommands';
import { formatItemCounts } from '../../components/items/itemLabels';
import { ListItemRow } from '../../components/items/ListItemRow';
import { PlayButtons } from '../../components/items/PlayButtons';
import { PagedList } from '../../components/lists/PagedList';
import { exportAsM3u } from '../../components/playlists/exportAsM3u';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRow } from '../../components/ui/SkeletonRows';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { usePagedCollection, type PagedCollection } from '../../stores/usePagedRows';
import { BrowseSongsButton } from './BrowseSongsButton';

interface Favorites extends ItemCounts {
  albums: Album[];
  artists: ArtistProfile[];
}

async function loadFavorites({ items, library }: Core): Promise<Favorites | null> {
  const [counts, albums, artists] = await Promise.all([
    items.countFavorites(),
    library.listFavoriteAlbums(),
    library.listFavoriteArtists(),
  ]);
  const isEmpty = counts.itemCount + albums.length + artists.length === 0;
  return isEmpty ? null : { ...counts, albums, artists };
}

function FavoriteList({
  detail: favorites,
  rows,
}: PagedCollection<Favorites, LibraryItem | null>): ReactNode {
  const { items } = useCore();
  const { albums, artists, itemCount } = favorites;
  const list = { title: 'Favorites', itemCount, loadItems: items.listFavoriteReferences };
  const hasRails = albums.length + artists.length > 0;
  useSelectionSource(list, [UNFAVORITE]);

  const header = (
    <>
      <ArtistRail title="Artists" artists={artists} />
      <AlbumRail title="Albums" albums={albums} />
      {itemCount > 0 && hasRails && (
        <SectionTitle title={favorites.stationCount > 0 ? 'Songs and stations' : 'Songs'} />
      )}
      {itemCount > 0 && <PlayButtons list={list} caption={formatItemCounts(favorites)} />}
    </>
  );
  return (
    <PagedList
      rows={rows}
      header={header}
      renderRow={(item, index) =>
        item ? <ListItemRow list={list} index={index} item={item} /> : <SkeletonRow />
      }
    />
  );
}

export function FavoritesScreen(): ReactNode {
  const core = useCore();
  const query = usePagedCollection({
    key: ['favorites'],
    topics: ['tracks', 'stations'],
    loadDetail: () => loadFavorites(core),
    getRowCount: (favorites) => favorites.itemCount,
    loadRows: (range) => core.items.listFavoriteReferences(range).then(core.items.getItems),
  });
  const exportButton = Boolean(query.data?.detail.itemCount) && (
    <IconButton
      icon={Share}
      label="Export as M3U8"
      onPress={() =>
        exportAsM3u(core, 'Favorites', () => core.playlists.exportFavorites('Favorites'))
      }
    />
  );
  return (
    <Screen
      title="Favorites"
      actions={
        <>
          <KeepButton collection={{ type: 'favorites' }} name="Favorites" />
          {exportButton}
        </>
      }
    >
      <QueryView query={query}>
        {(favorites) =>
          favorites ? (
            <FavoriteList {...favorites} />
          ) : (
            <EmptyState
              icon={Heart}
              title="No favorites yet"
              message="Tap the heart on an album, an artist or the song that is playing."
            >
              <BrowseSongsButton />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
