import type { LibraryItem } from '@linnet/core/items';
import type { Album, ArtistDetail } from '@linnet/core/library';
import { useRoute } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Collection } from '../../components/collections/Collection';
import { CollectionHero } from '../../components/collections/CollectionHero';
import { CollectionQueryView } from '../../components/collections/CollectionQueryView';
import { CollectionTitleBar } from '../../components/collections/CollectionTitleBar';
import { joinDetails } from '../../components/items/itemLabels';
import { ListItemRow } from '../../components/items/ListItemRow';
import { LIST_WINDOW_PROPS } from '../../components/lists/listWindow';
import { PagedList } from '../../components/lists/PagedList';
import { SkeletonRow } from '../../components/ui/SkeletonRows';
import { Text } from '../../components/ui/Text';
import { formatTotalDuration } from '../../messages/formatValues';
import type { RouteOf } from '../../navigation/routes';
import { useSelectionSource } from '../../stores/selectionStore';
import { useCore } from '../../stores/useCore';
import { usePagedCollection, type PagedCollection } from '../../stores/usePagedRows';
import { radius, spacing } from '../../theme/tokens';
import { AlbumCell } from './AlbumCell';
import { ArtistArtwork } from './ArtistArtwork';
import { formatArtistCounts } from './formatArtistCounts';

/** Leaves part of the next cover visible on every phone, which shows that the list scrolls. */
const ALBUM_COVER_SIZE = 128;

function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="title" style={styles.sectionTitle}>
      {title}
    </Text>
  );
}

interface AlbumCarouselProps {
  title: string;
  albums: Album[];
  getSubtitle: (album: Album) => string | undefined;
}

function AlbumCarousel({ title, albums, getSubtitle }: AlbumCarouselProps): ReactNode {
  if (albums.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <FlatList
        {...LIST_WINDOW_PROPS}
        horizontal
        data={albums}
        renderItem={({ item }) => (
          <AlbumCell album={item} size={ALBUM_COVER_SIZE} subtitle={getSubtitle(item)} />
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.carousel}
      />
    </>
  );
}

function ArtistContent({
  detail: artist,
  rows,
}: PagedCollection<ArtistDetail, LibraryItem | null>): ReactNode {
  const { library } = useCore();
  const scrollOffset = useSharedValue(0);
  const collection: Collection = {
    list: {
      title: artist.name,
      itemCount: artist.trackCount,
      loadItems: (range) => library.listArtistReferences(artist.artistKey, range),
    },
    subtitle: formatArtistCounts(artist),
    backdropPath: artist.artworkPath,
    renderArtwork: (size) => <ArtistArtwork artist={artist} size={size} />,
    extraActions: [],
  };
  useSelectionSource(collection.list);

  function renderRow(item: LibraryItem | null, index: number): ReactNode {
    if (item?.itemType !== 'track') return <SkeletonRow />;
    const { track } = item;
    const subtitle = joinDetails([
      track.artistKey !== artist.artistKey && track.artist,
      track.albumTitle,
    ]);
    return <ListItemRow list={collection.list} index={index} item={item} subtitle={subtitle} />;
  }

  const header = (
    <>
      <CollectionHero
        collection={collection}
        coverRadius={radius.pill}
        details={joinDetails([
          collection.subtitle,
          artist.durationMs > 0 && formatTotalDuration(artist.durationMs),
        ])}
      />
      <AlbumCarousel
        title="Albums"
        albums={artist.albums}
        getSubtitle={(album) => album.year?.toString()}
      />
      <AlbumCarousel
        title="Appears on"
        albums={artist.guestAlbums}
        getSubtitle={(album) => album.albumArtist}
      />
      <SectionTitle title="Songs" />
    </>
  );
  return (
    <>
      <CollectionTitleBar
        collection={collection}
        remoteCount={artist.remoteCount}
        scrollOffset={scrollOffset}
      />
      <PagedList
        rows={rows}
        header={header}
        renderRow={renderRow}
        onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
      />
    </>
  );
}

export function ArtistScreen(): ReactNode {
  const { artistKey } = useRoute<RouteOf<'Artist'>>().params;
  const { items, library } = useCore();
  const query = usePagedCollection({
    key: ['artist', artistKey],
    topics: ['tracks'],
    loadDetail: () => library.getArtist(artistKey),
    getRowCount: (artist) => artist.trackCount,
    loadRows: (range) => library.listArtistReferences(artistKey, range).then(items.getItems),
  });
  return (
    <CollectionQueryView query={query} kind="Artist" icon={UserRound}>
      {(artist) => <ArtistContent {...artist} />}
    </CollectionQueryView>
  );
}

const styles = StyleSheet.create({
  sectionTitle: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  carousel: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
});
